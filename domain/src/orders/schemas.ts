import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { idSchema, timestampSchema } from '../api/fields';
import { deliverySchema } from '../listings/kinds';
import { amountSchema } from '../money/amount';

export const orderStatusSchema = z.enum(
  ['placed', 'accepted', 'ready', 'delivered', 'completed', 'cancelled'],
  'This is not an order status.',
);
export type OrderStatus = z.output<typeof orderStatusSchema>;

/** The listing and either party are null once their account is deleted. */
export const orderSchema = z.object({
  id: idSchema,
  listingId: idSchema.nullable(),
  buyerId: idSchema.nullable(),
  sellerId: idSchema.nullable(),
  buyer: memberSummarySchema.nullable(),
  seller: memberSummarySchema.nullable(),
  title: z.string(),
  photoUrl: z.string().nullable(),
  qty: z.int(),
  unitPrice: amountSchema,
  currency: z.string(),
  delivery: deliverySchema,
  /** Absent for a member under 18. */
  shippingAddress: z.string().nullish(),
  note: z.string().nullable(),
  status: orderStatusSchema,
  threadId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Order = z.output<typeof orderSchema>;
