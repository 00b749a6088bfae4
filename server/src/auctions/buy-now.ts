import type { Cents } from '@social-commerce/domain/money/amount';

import type { Viewer } from '../access/viewer';
import { conflict } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { auctionEnded, buyerRefusal } from './judge';
import { refreshBidders } from './notices';
import { changeAuction, lockVisibleAuction, type Auction } from './queries';

/** Ends the auction in the viewer's favour. The caller places the order in the same transaction. */
export async function takeBuyNow(
  tx: Tx,
  viewer: Viewer,
  listingId: string,
): Promise<{ listing: Auction; price: Cents }> {
  const auction = await lockVisibleAuction(tx, viewer, listingId);
  const refusal = buyerRefusal(auction, viewer, 'buy');
  if (refusal) throw refusal;
  if (auction.status !== 'active' || auction.auction_ends_at <= tx.now) throw auctionEnded();
  const price = auction.buy_now_price;
  if (price === null) throw conflict('no_buy_now', 'This auction has no buy-now price. Place a bid instead.');
  if (auction.high_bid !== null) {
    throw conflict('no_buy_now', 'Someone has bid, so buy now is gone. Place a bid instead.');
  }
  const listing = await changeAuction(tx, listingId, {
    status: 'ended',
    auction_ends_at: tx.now,
    high_bid: price,
    high_bidder_id: viewer.id,
    high_ceiling: price,
  });
  refreshBidders(tx, [viewer.id]);
  return { listing, price };
}
