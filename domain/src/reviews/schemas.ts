import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { idSchema, timestampSchema } from '../api/fields';

export const REVIEW_DAYS = 14;
export const MAX_REVIEW_LENGTH = 300;

const recordSchema = z.object({
  /** The mean of the reviews that show, to one decimal. Null without any. */
  rating: z.number().nullable(),
  reviewCount: z.int(),
  /** Auction orders that this member cancelled, or ended with a block. */
  cancelledWins: z.int(),
});

/** Public. */
export const sellerRecordSchema = recordSchema.extend({ completedSales: z.int() });
export type SellerRecord = z.output<typeof sellerRecordSchema>;

/** Shown to the buyer and to those whom they order from. */
export const buyerRecordSchema = recordSchema.extend({ completedOrders: z.int(), noShows: z.int() });
export type BuyerRecord = z.output<typeof buyerRecordSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  author: memberSummarySchema,
  stars: z.int(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type Review = z.output<typeof reviewSchema>;

export const orderReviewsSchema = z.object({
  mine: reviewSchema.nullable(),
  /** Null until both have written or the time for reviews ends. */
  theirs: reviewSchema.nullable(),
  buyerRecord: buyerRecordSchema,
  sellerRecord: sellerRecordSchema,
});
export type OrderReviews = z.output<typeof orderReviewsSchema>;
