import { foldBids } from '@social-commerce/domain/auctions/fold';
import { BREATHING_SPACE_MS } from '@social-commerce/domain/auctions/limits';

import { notify } from '../notifications/notify';
import { after } from '../platform/clock';
import type { Tx } from '../platform/transaction';
import { leadColumns } from './judge';
import { lotNotice, priceOf, refreshBidders } from './notices';
import { changeAuction, loadBids, standingBids, type Auction } from './queries';

/** Folds a locked auction's remaining bids again, after some were removed, and leaves rivals time to answer. */
export async function refold(tx: Tx, auction: Auction): Promise<Auction> {
  const bids = await loadBids(tx.db, auction.id);
  const lead = foldBids(auction.start_bid, standingBids(bids));
  // A paused auction's clock stands still.
  const earliestEnd = after(auction.paused_at ?? tx.now, BREATHING_SPACE_MS);
  const refolded = await changeAuction(tx, auction.id, {
    ...leadColumns(lead),
    auction_ends_at: earliestEnd > auction.auction_ends_at ? earliestEnd : auction.auction_ends_at,
  });
  if (lead && lead.leaderId !== auction.high_bidder_id) {
    const body = `A higher bid on ${auction.title} was removed. You lead at ${priceOf(auction, lead.price)}`;
    await notify(tx, [lotNotice(auction, lead.leaderId, 'auction_lead', 'You now lead', body)]);
  }
  refreshBidders(
    tx,
    bids.map((bid) => bid.bidder_id),
  );
  return refolded;
}
