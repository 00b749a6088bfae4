import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { idSchema, timestampSchema } from '../api/fields';
import { auctionFieldsSchema } from '../auctions/schemas';
import { amountSchema } from '../money/amount';
import { sellerRecordSchema } from '../reviews/schemas';
import { categorySchema, deliverySchema, listingStatusSchema } from './kinds';
import { pinSchema } from './pin';

/** Left out of the lists that buyers browse, so that those stay light. */
const detailFields = z.object({
  storeLogoUrl: z.string().nullable(),
  sellerRecord: sellerRecordSchema,
  /** The seller's dated notes, oldest first. */
  notes: z.array(z.object({ id: idSchema, text: z.string(), createdAt: timestampSchema })),
  /** For its seller: its text names adult or banned goods, so teens don't see it. */
  flagged: z.boolean(),
  /** For its seller: an ended auction that found no buyer, and has not been relisted. */
  canRelist: z.boolean(),
  relistedAsId: idSchema.nullable(),
  /** The viewer's newest order for it that is neither completed nor cancelled. */
  openOrderId: idSchema.nullable(),
});

const commonFields = z.object({
  ...detailFields.partial().shape,
  id: idSchema,
  storeId: idSchema,
  storeName: z.string(),
  seller: memberSummarySchema,
  title: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  category: categorySchema,
  currency: z.string(),
  /** Sale listings only. */
  price: amountSchema.nullable(),
  quantity: z.int(),
  status: listingStatusSchema,
  deliveryOptions: z.array(deliverySchema),
  location: pinSchema.nullable(),
  /** Whether `location` is the seller's own pin rather than the public one. */
  locationIsExact: z.boolean(),
  /** Hidden by reports or a moderator. */
  underReview: z.boolean(),
  createdAt: timestampSchema,
});

export const auctionListingSchema = commonFields.extend({
  type: z.literal('auction'),
  startBid: amountSchema,
  auctionDays: z.int(),
  viewerHasBid: z.boolean(),
  yardSaleId: idSchema.nullable(),
  ...auctionFieldsSchema.shape,
});
export type AuctionListing = z.output<typeof auctionListingSchema>;

export const listingSchema = z.discriminatedUnion('type', [
  commonFields.extend({ type: z.enum(['sale', 'trade', 'free']) }),
  auctionListingSchema,
]);
export type Listing = z.output<typeof listingSchema>;
