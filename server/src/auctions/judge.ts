import { judgeBid } from '@social-commerce/domain/auctions/bidding';
import type { BidKind, Lead } from '@social-commerce/domain/auctions/fold';
import { toAmount, type Cents } from '@social-commerce/domain/money/amount';
import { PICKUP_ONLY_MESSAGE } from '@social-commerce/domain/orders/terms';

import type { Viewer } from '../access/viewer';
import { conflict, forbidden, invalid, type Failure } from '../platform/http/failure';
import { newId } from '../platform/ids';
import { priceOf } from './notices';
import type { Auction, BidRow } from './queries';

export interface BidRequest {
  bidder: Viewer;
  listingId: string;
  kind: BidKind;
  amount: Cents;
  clientId: string | undefined;
  /** Time spent waiting for a commit does not make a bid late. */
  receivedAt: Date;
}

/** All of a listing that a bid needs. Its description and photos would only slow the read. */
export const BIDDING_COLUMNS = [
  'id',
  'seller_id',
  'title',
  'currency',
  'delivery_options',
  'status',
  'hidden',
  'start_bid',
  'buy_now_price',
  'auction_ends_at',
  'high_bid',
  'high_bidder_id',
  'high_ceiling',
  'bid_count',
  'last_bid_position',
  'cancel_reason',
  'version',
] as const;
export type LiveAuction = Pick<Auction, (typeof BIDDING_COLUMNS)[number]>;

export function auctionEnded(): Failure {
  return conflict('auction_ended', 'This auction has ended.');
}

/** Why this member can't buy the lot, whatever they offer. */
export function buyerRefusal(auction: LiveAuction, buyer: Viewer, action: 'bid on' | 'buy'): Failure | null {
  if (auction.seller_id === buyer.id)
    return forbidden('own_listing', `You can't ${action} your own auction.`);
  if (buyer.abilities.useDelivery || auction.delivery_options.includes('pickup')) return null;
  return forbidden('pickup_only', PICKUP_ONLY_MESSAGE);
}

function leadOf({ high_bidder_id, high_bid, high_ceiling, bid_count }: LiveAuction): Lead | null {
  if (high_bid === null) return null;
  // A leader whose account was purged leaves a price with nobody behind it.
  return {
    leaderId: high_bidder_id ?? '',
    price: high_bid,
    ceiling: high_ceiling ?? high_bid,
    bidCount: bid_count,
  };
}

export function leadColumns(
  lead: Lead | null,
): Pick<Auction, 'high_bid' | 'high_bidder_id' | 'high_ceiling' | 'bid_count'> {
  return {
    high_bid: lead?.price ?? null,
    high_bidder_id: lead?.leaderId ?? null,
    high_ceiling: lead?.ceiling ?? null,
    bid_count: lead?.bidCount ?? 0,
  };
}

/** The auction after this bid and the row to store, or the refusal. */
export function applyBid(
  auction: LiveAuction,
  request: BidRequest,
): { after: LiveAuction; row: BidRow } | Failure {
  const { bidder, kind, amount, receivedAt } = request;
  const refusal = buyerRefusal(auction, bidder, 'bid on');
  if (refusal) return refusal;
  if (auction.status !== 'active') return auctionEnded();
  const verdict = judgeBid(
    { startBid: auction.start_bid, lead: leadOf(auction), endsAtMs: auction.auction_ends_at.getTime() },
    { bidderId: bidder.id, kind, amount },
    receivedAt.getTime(),
  );
  if (verdict.outcome === 'ended') return auctionEnded();
  if (verdict.outcome === 'below_own_price') {
    return invalid('maxAmount', `Your maximum can't be below the price, ${priceOf(auction, verdict.price)}.`);
  }
  if (verdict.outcome === 'too_low') {
    const cause = auction.high_bid === null ? 'The starting bid is' : 'Outbid, the new minimum is';
    const minimum = toAmount(verdict.minimum);
    return conflict('outbid', `${cause} ${priceOf(auction, verdict.minimum)}`, { minimum });
  }
  const { lead } = verdict;
  const after: LiveAuction = {
    ...auction,
    ...leadColumns(lead),
    auction_ends_at: new Date(verdict.endsAtMs),
    last_bid_position: auction.last_bid_position + 1,
    // A new version would tell rivals that the leader changed their maximum.
    version: auction.version + (lead.bidCount === auction.bid_count ? 0 : 1),
  };
  const row: BidRow = {
    id: newId(),
    listing_id: auction.id,
    bidder_id: bidder.id,
    position: after.last_bid_position,
    kind,
    amount,
    was_leading: verdict.bid.wasLeading,
    slip: verdict.slip,
    removed: null,
    client_id: request.clientId ?? null,
    price_after: lead.price,
    ceiling_after: lead.leaderId === bidder.id ? lead.ceiling : null,
    count_after: lead.bidCount,
    version_after: after.version,
    ends_at_after: after.auction_ends_at,
    created_at: receivedAt,
  };
  return { after, row };
}
