import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { idSchema, timestampSchema } from '../api/fields';
import { listingStatusSchema } from '../listings/kinds';
import { amountSchema } from '../money/amount';

/** An auction's live state, the same for everyone. A higher `version` is newer. */
export const publicAuctionSchema = z.object({
  status: listingStatusSchema,
  /** After buy now, the price paid. */
  highBid: amountSchema.nullable(),
  minimumBid: amountSchema,
  bidCount: z.int(),
  auctionEndsAt: timestampSchema,
  /** Null when the seller set none, and while any bid stands. */
  buyNowPrice: amountSchema.nullable(),
  /** Under review: it takes no bids and does not close. */
  paused: z.boolean(),
  /** Present once the auction is cancelled. It is then `ended`, with no bids and no winner. */
  cancelReason: z.string().optional(),
  version: z.int(),
});
export type PublicAuction = z.output<typeof publicAuctionSchema>;

/** The live state as one member may see it. */
export const auctionFieldsSchema = publicAuctionSchema.extend({
  /** Only for the seller and the leader. */
  highBidderId: idSchema.nullable(),
  viewer: z.object({ leading: z.boolean(), maxAmount: amountSchema.nullable() }),
});
export type AuctionFields = z.output<typeof auctionFieldsSchema>;

/** One row of the public history. */
export const bidSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  /** Only for the seller and that bidder, as is `bidder`. */
  bidderId: idSchema.nullable(),
  bidder: memberSummarySchema.nullable(),
  /** Shown as "Bidder 2". Bidders are numbered by their first bid. */
  bidderNumber: z.int(),
  /** Never above `price`, so it gives no maximum away. */
  amount: amountSchema,
  /** The auction's price after this bid. Above `amount` when the leader's maximum answered at once. */
  price: amountSchema,
  withdrawn: z.boolean(),
  createdAt: timestampSchema,
});
export type HistoryBid = z.output<typeof bidSchema>;

/** The asking member's own part in an auction. */
export const ownBiddingSchema = z.object({
  auction: auctionFieldsSchema,
  /** Whether the bid with the given `clientId` was accepted. */
  placed: z.boolean(),
  /** Their latest bid, while it can be withdrawn. */
  withdrawable: z.object({ amount: amountSchema, until: timestampSchema }).nullable(),
});
export type OwnBidding = z.output<typeof ownBiddingSchema>;

/** An offer of the lot to the next bidder. Only that bidder and the seller see it. */
export const secondChanceSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  title: z.string(),
  photoUrl: z.string().nullable(),
  bidder: memberSummarySchema,
  price: amountSchema,
  currency: z.string(),
  status: z.enum(['open', 'accepted', 'declined', 'lapsed']),
  /** Set once accepted. */
  orderId: idSchema.nullable(),
  expiresAt: timestampSchema,
  createdAt: timestampSchema,
});
export type SecondChance = z.output<typeof secondChanceSchema>;

export const secondChanceOptionsSchema = z.object({
  /** For the seller, the latest offer. For anyone else, the offer made to them. */
  offer: secondChanceSchema.nullable(),
  /** For the seller, whenever an offer can be made now: who would get it, and at what price. */
  next: z.object({ bidder: memberSummarySchema, price: amountSchema }).nullable(),
});
export type SecondChanceOptions = z.output<typeof secondChanceOptionsSchema>;
