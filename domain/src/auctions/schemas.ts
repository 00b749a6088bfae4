import { z } from 'zod';

import { idSchema, timestampSchema } from '../api/fields';
import { listingStatusSchema } from '../listings/kinds';
import { amountSchema } from '../money/amount';

/** An auction's live state, the same for everyone. A higher `version` is newer. */
export const publicAuctionSchema = z.object({
  status: listingStatusSchema,
  highBid: amountSchema.nullable(),
  minimumBid: amountSchema,
  bidCount: z.int(),
  auctionEndsAt: timestampSchema,
  /** Null when the seller set none, and from the first bid on. */
  buyNowPrice: amountSchema.nullable(),
  /** Under review: it takes no bids and does not close. */
  paused: z.boolean(),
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
