import { judgeBid } from '@social-commerce/domain/auctions/bidding';
import { formatMoney, toAmount, type Cents } from '@social-commerce/domain/money/amount';

import type { Viewer } from '../access/viewer';
import { conflict, forbidden, type Failure } from '../platform/http/failure';
import type { Auction } from './queries';

export interface Bid {
  bidder: Viewer;
  listingId: string;
  amount: Cents;
  clientId: string | undefined;
  /** Time spent waiting for a commit does not make a bid late. */
  receivedAt: Date;
}

function ended(): Failure {
  return conflict('auction_ended', 'This auction has ended.');
}

/** The auction after this bid, or the refusal. */
export function applyBid(auction: Auction, { bidder, amount, receivedAt }: Bid): Auction | Failure {
  if (auction.seller_id === bidder.id) return forbidden('own_listing', "You can't bid on your own auction.");
  if (!bidder.abilities.useDelivery && !auction.delivery_options.includes('pickup')) {
    return forbidden('pickup_only', 'Members under 18 can only bid on items that offer pickup.');
  }
  if (auction.status !== 'active') return ended();
  const verdict = judgeBid(
    { startBid: auction.start_bid, price: auction.high_bid, endsAtMs: auction.auction_ends_at.getTime() },
    amount,
    receivedAt.getTime(),
  );
  if (verdict.outcome === 'ended') return ended();
  if (verdict.outcome === 'too_low') {
    const minimum = toAmount(verdict.minimum);
    const cause = auction.high_bid === null ? 'The starting bid is' : 'Outbid, the new minimum is';
    return conflict('outbid', `${cause} ${formatMoney(minimum, auction.currency)}`, { minimum });
  }
  return {
    ...auction,
    high_bid: verdict.state.price,
    high_bidder_id: bidder.id,
    high_ceiling: amount,
    auction_ends_at: new Date(verdict.state.endsAtMs),
    bid_count: auction.bid_count + 1,
    version: auction.version + 1,
  };
}
