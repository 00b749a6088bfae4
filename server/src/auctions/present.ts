import { minimumBid } from '@social-commerce/domain/auctions/increment';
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
