import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { clientIdSchema, idSchema, plainText, timestampSchema } from '../api/fields';
import { deliverySchema } from '../listings/kinds';
import { pinSchema } from '../listings/pin';
import { amountSchema } from '../money/amount';
import { actorSchema, orderStatusSchema } from './steps';

export const MAX_NOTE_LENGTH = 1000;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_REASON_LENGTH = 300;

/** The listing and either party are null once their account is deleted. */
export const orderSchema = z.object({
  id: idSchema,
  listingId: idSchema.nullable(),
  /** The listing was taken down, so it no longer opens. */
  listingRemoved: z.boolean(),
  buyerId: idSchema.nullable(),
  sellerId: idSchema.nullable(),
  buyer: memberSummarySchema.nullable(),
  seller: memberSummarySchema.nullable(),
  origin: z.enum(['order', 'win', 'buy_now', 'second_chance']),
  isTrade: z.boolean(),
  yardSaleId: idSchema.nullable(),
  title: z.string(),
  photoUrl: z.string().nullable(),
  qty: z.int(),
  unitPrice: amountSchema,
  currency: z.string(),
  delivery: deliverySchema,
  /** What the buyer can switch to now. Empty unless this is an auction's order that is not yet accepted. */
  deliveryChoices: z.array(deliverySchema),
  /** Absent for a member under 18. */
  shippingAddress: z.string().nullish(),
  /** It can't be accepted until the buyer gives an address. */
  awaitsAddress: z.boolean(),
  /** Others took the stock first, so it can't be accepted until there is more. */
  awaitsStock: z.boolean(),
  /** A teen can't accept while their listing is flagged. Only they are told, so that it marks nobody out. */
  awaitsCheck: z.boolean(),
  /** Where to collect it: the public pin at first, and the seller's own once accepted. */
  location: pinSchema.nullable(),
  locationIsExact: z.boolean(),
  note: z.string().nullable(),
  status: orderStatusSchema,
  timeline: z.array(z.object({ status: orderStatusSchema, at: timestampSchema })),
  /** Who set the present status, and why. */
  movedBy: actorSchema.nullable(),
  reason: z.string().nullable(),
  noShow: z.boolean(),
  /** When the order moves by itself if nobody acts. */
  dueAt: timestampSchema.nullable(),
  /** The viewer's own latest request to a moderator about this order. */
  help: z.enum(['open', 'settled']).nullable(),
  /** Set while the viewer can still write a review. */
  reviewBy: timestampSchema.nullable(),
  threadId: idSchema,
  canChat: z.boolean(),
  createdAt: timestampSchema,
  /** The last change of status. */
  updatedAt: timestampSchema,
});
export type Order = z.output<typeof orderSchema>;

/** One order, or one buyer's wins from one yard sale that share a status. */
export const bundleSchema = z.object({ id: idSchema, orders: z.array(orderSchema) });
export type Bundle = z.output<typeof bundleSchema>;

export const deliveryChoiceSchema = z.object({
  delivery: deliverySchema,
  shippingAddress: plainText(MAX_ADDRESS_LENGTH).nullish(),
});
export type DeliveryChoice = z.output<typeof deliveryChoiceSchema>;

const QUANTITY_PROBLEM = 'Order a whole number, 1 or more.';

export const newOrderSchema = deliveryChoiceSchema.extend({
  listingId: idSchema,
  qty: z.int(QUANTITY_PROBLEM).min(1, QUANTITY_PROBLEM).default(1),
  note: plainText(MAX_NOTE_LENGTH).nullish(),
  /** The price that the buyer saw. The order is refused if the seller has changed it since. */
  expectedPrice: amountSchema.optional(),
  clientId: clientIdSchema,
});
export type NewOrder = z.output<typeof newOrderSchema>;

export const moveSchema = z.object({
  status: orderStatusSchema,
  reason: plainText(MAX_REASON_LENGTH).nullish(),
});
export type Move = z.output<typeof moveSchema>;

/** A party's request that a moderator settle a ready order, or a buyer's dispute of a no-show. */
export const helpRequestSchema = z.object({
  id: idSchema,
  kind: z.enum(['stuck', 'no_show']),
  askedBy: memberSummarySchema,
  message: z.string(),
  order: orderSchema,
  createdAt: timestampSchema,
});
export type HelpRequest = z.output<typeof helpRequestSchema>;
