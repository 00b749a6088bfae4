import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { exactText, idParams } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import {
  billSchema,
  newPromotionSchema,
  promotionReviewSchema,
  promotionSchema,
  promotionStatusSchema,
  queuedPromotionSchema,
  quoteSchema,
  resultsSchema,
  targetSchema,
} from './schemas';

export const promotionEndpoints = {
  quote: {
    method: 'GET',
    path: '/promotion-quote',
    summary: 'The card and the prices for something of yours, or why it cannot be promoted',
    query: targetSchema,
    response: quoteSchema,
  },
  create: {
    method: 'POST',
    path: '/promotions',
    summary: 'Submit your own public post, reel, listing or store for promotion',
    body: newPromotionSchema,
    response: promotionSchema,
    status: 201,
  },
  mine: {
    method: 'GET',
    path: '/promotions',
    summary: 'Your promotions, newest first',
    query: pageQuerySchema.extend({ status: promotionStatusSchema.optional() }),
    response: pageOf(promotionSchema),
  },
  get: {
    method: 'GET',
    path: '/promotions/:id',
    summary: 'One of your promotions',
    params: idParams,
    response: promotionSchema,
  },
  results: {
    method: 'GET',
    path: '/promotions/:id/results',
    summary: 'What one of your promotions brought, in all and by day',
    params: idParams,
    response: resultsSchema,
  },
  stop: {
    method: 'POST',
    path: '/promotions/:id/stop',
    summary: 'Withdraw your pending promotion, or stop an active one early',
    params: idParams,
    response: promotionSchema,
  },
  hide: {
    method: 'PUT',
    path: '/promotions/:id/hide',
    summary: 'Never be shown this ad again',
    params: idParams,
  },
  unhide: {
    method: 'DELETE',
    path: '/promotions/:id/hide',
    summary: 'Undo hiding an ad',
    params: idParams,
  },
  recordEvent: {
    method: 'POST',
    path: '/promotion-events',
    summary: 'Count a view or a tap of a card that you were served. A repeat counts nothing',
    body: z.object({ viewToken: exactText(200), type: z.enum(['view', 'tap'], 'Send view or tap.') }),
  },
  queue: {
    method: 'GET',
    path: '/moderation/promotions',
    summary: 'The promotions that wait for review, oldest first',
    query: pageQuerySchema,
    response: pageOf(queuedPromotionSchema),
  },
  review: {
    method: 'POST',
    path: '/moderation/promotions/:id/review',
    summary: "Approve another member's promotion, or reject it with a reason",
    params: idParams,
    body: promotionReviewSchema,
    response: promotionSchema,
  },
  billing: {
    method: 'GET',
    path: '/moderation/billing',
    summary: 'Approved promotions with their days run and amount, latest approval first',
    query: pageQuerySchema,
    response: pageOf(billSchema),
  },
  billingCsv: {
    method: 'GET',
    path: '/moderation/billing.csv',
    summary: 'The whole billing list, as text/csv',
    response: z.string(),
  },
} as const satisfies Record<string, Endpoint>;
