import { minimumBid, nextBid } from '@social-commerce/domain/auctions/increment';
import type { AuctionFields, PublicAuction } from '@social-commerce/domain/auctions/schemas';
import { toAmount, toOptionalAmount, type Cents } from '@social-commerce/domain/money/amount';
import type { Selectable } from 'kysely';

import type { Tables } from '../platform/database/tables';

type ListingColumns = Selectable<Tables['listings']>;

/** The columns of `listings` that hold an auction's live state. */
export interface AuctionRow extends Pick<
  ListingColumns,
  | 'seller_id'
  | 'status'
  | 'hidden'
  | 'buy_now_price'
  | 'high_bid'
  | 'high_bidder_id'
  | 'high_ceiling'
  | 'bid_count'
  | 'cancel_reason'
  | 'version'
> {
  start_bid: Cents;
  auction_ends_at: Date;
}

export function presentPublicAuction(row: AuctionRow): PublicAuction {
  return {
    status: row.status,
    highBid: toOptionalAmount(row.high_bid),
    minimumBid: toAmount(minimumBid(row.start_bid, row.high_bid)),
    bidCount: row.bid_count,
    auctionEndsAt: row.auction_ends_at.toISOString(),
    buyNowPrice: row.high_bid === null ? toOptionalAmount(row.buy_now_price) : null,
    paused: row.hidden,
    ...(row.cancel_reason !== null && { cancelReason: row.cancel_reason }),
    version: row.version,
  };
}

export function presentAuctionFields(row: AuctionRow, viewerId: string): AuctionFields {
  const leading = row.high_bidder_id === viewerId;
  return {
    ...presentPublicAuction(row),
    highBidderId: leading || row.seller_id === viewerId ? row.high_bidder_id : null,
    viewer: { leading, maxAmount: leading ? toOptionalAmount(row.high_ceiling) : null },
  };
}

/** A stored bid, whose time is text when the row came as JSON. */
export type BidAnswer = Omit<Tables['bids'], 'ends_at_after' | 'created_at'> & {
  ends_at_after: Date | string;
};

/** Made from the bid's row alone, so a repeat of the request gets the very same answer. */
export function presentBidAnswer(bid: BidAnswer): AuctionFields {
  const leading = bid.ceiling_after !== null;
  return {
    status: 'active',
    highBid: toAmount(bid.price_after),
    minimumBid: toAmount(nextBid(bid.price_after)),
    bidCount: bid.count_after,
    auctionEndsAt: new Date(bid.ends_at_after).toISOString(),
    buyNowPrice: null,
    paused: false,
    version: bid.version_after,
    highBidderId: leading ? bid.bidder_id : null,
    viewer: { leading, maxAmount: toOptionalAmount(bid.ceiling_after) },
  };
}
