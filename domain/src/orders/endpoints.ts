import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { clientIdSchema, idParams, idSchema, requiredText } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import {
  bundleSchema,
  deliveryChoiceSchema,
  helpRequestSchema,
  MAX_NOTE_LENGTH,
  MAX_REASON_LENGTH,
  moveSchema,
  newOrderSchema,
  orderSchema,
} from './schemas';
import { orderStatusSchema, partySchema } from './steps';

const listQuerySchema = pageQuerySchema.extend({ role: partySchema, status: orderStatusSchema.optional() });

const BUNDLE_PROBLEM = 'Move 1 to 50 orders at a time.';

export const orderEndpoints = {
  place: {
    method: 'POST',
    path: '/orders',
    summary: 'Order, offer a trade, request a free item, or buy an auction now',
    body: newOrderSchema,
    response: orderSchema,
    status: 201,
  },
  list: {
    method: 'GET',
    path: '/orders',
    summary: 'Your orders as buyer or seller, newest first',
    query: listQuerySchema,
    response: pageOf(orderSchema),
  },
  get: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'One of your orders',
    params: idParams,
    response: orderSchema,
  },
  move: {
    method: 'POST',
    path: '/orders/:id/status',
    summary: 'Move an order to another status',
    params: idParams,
    body: moveSchema,
    response: orderSchema,
  },
  changeDelivery: {
    method: 'PUT',
    path: '/orders/:id/delivery',
    summary: 'Choose how an auction lot reaches you, until the seller accepts',
    params: idParams,
    body: deliveryChoiceSchema,
    response: orderSchema,
  },
  bundles: {
    method: 'GET',
    path: '/order-bundles',
    summary: "Your orders, with one buyer's wins from one yard sale together",
    query: listQuerySchema,
    response: pageOf(bundleSchema),
  },
  moveBundle: {
    method: 'POST',
    path: '/order-bundles/status',
    summary: 'Move several orders to one status: all of them, or none',
    body: moveSchema.extend({
      orderIds: z.array(idSchema, BUNDLE_PROBLEM).min(1, BUNDLE_PROBLEM).max(50, BUNDLE_PROBLEM),
    }),
  },
  askForHelp: {
    method: 'POST',
    path: '/orders/:id/help',
    summary: 'Ask a moderator to settle a ready order, or dispute a no-show',
    params: idParams,
    body: z.object({
      message: requiredText(MAX_NOTE_LENGTH, 'Tell the moderator what happened.'),
      clientId: clientIdSchema,
    }),
    response: orderSchema,
    status: 201,
  },
  helpQueue: {
    method: 'GET',
    path: '/moderation/order-help',
    summary: 'Open requests about orders, oldest first',
    query: pageQuerySchema,
    response: pageOf(helpRequestSchema),
  },
  settleHelp: {
    method: 'POST',
    path: '/moderation/order-help/:id/settle',
    summary: 'Answer a request without moving its order, and clear a disputed no-show if it was wrong',
    params: idParams,
    body: z.object({
      reason: requiredText(MAX_REASON_LENGTH, 'Give the reason for your decision.'),
      clearNoShow: z.boolean().default(false),
    }),
  },
} as const satisfies Record<string, Endpoint>;
