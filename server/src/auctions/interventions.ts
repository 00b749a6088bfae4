import { BREATHING_SPACE_MS, mayCancel } from '@social-commerce/domain/auctions/limits';
import { sql } from 'kysely';

import type { Condition } from '../access/members';
import type { Viewer } from '../access/viewer';
import { notify } from '../notifications/notify';
import { after } from '../platform/clock';
import { conflict, forbidden } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { auctionEnded, leadColumns } from './judge';
import { lotNotice, refreshBidders } from './notices';
import { changeAuction, lockAuction, lockVisibleAuction, selectAuctions, type Auction } from './queries';
import { refold } from './refold';

/** Voids a member's bids in every live auction, or in those whose `listings` row meets `only`. */
export async function removeBidsOf(tx: Tx, userId: string, only: Condition = sql`true`): Promise<void> {
  const standing = tx.db.selectFrom('bids').where('bidder_id', '=', userId).where('removed', 'is', null);
  const auctions = await selectAuctions(tx.db)
    .where('listings.status', '=', 'active')
    .where('listings.id', 'in', standing.select('listing_id'))
    .where(only)
    .orderBy('listings.id')
    .forNoKeyUpdate()
    .execute();
  for (const auction of auctions) {
    await tx.db
      .updateTable('bids')
      .set({ removed: 'voided' })
      .where('listing_id', '=', auction.id)
      .where('bidder_id', '=', userId)
      .where('removed', 'is', null)
      .execute();
    await refold(tx, auction);
  }
}

/** Hides an auction, which stops its bids and its clock. */
export async function pauseAuction(tx: Tx, id: string): Promise<void> {
  const auction = await lockAuction(tx, id);
  if (auction) await changeAuction(tx, id, { hidden: true, paused_at: auction.paused_at ?? tx.now });
}

/** Shows a hidden auction again. A live one gets back the time that it had left, and at least an hour. */
export async function resumeAuction(tx: Tx, id: string): Promise<void> {
  const auction = await lockAuction(tx, id);
  if (!auction || !(auction.hidden || auction.paused_at)) return;
  const leftMs = auction.auction_ends_at.getTime() - (auction.paused_at ?? tx.now).getTime();
  await changeAuction(tx, id, {
    hidden: false,
    paused_at: null,
    ...(auction.status === 'active' && {
      auction_ends_at: after(tx.now, Math.max(leftMs, BREATHING_SPACE_MS)),
    }),
  });
}

async function cancel(tx: Tx, auction: Auction, reason: string): Promise<Auction> {
  const voided = await tx.db
    .updateTable('bids')
    .set({ removed: 'voided' })
    .where('listing_id', '=', auction.id)
    .where('removed', 'is', null)
    .returning('bidder_id')
    .execute();
  const bidderIds = [...new Set(voided.map((bid) => bid.bidder_id))];
  const body = `${auction.title}: ${reason}`;
  await notify(
    tx,
    bidderIds.map((id) => lotNotice(auction, id, 'auction_cancelled', 'Auction cancelled', body)),
  );
  refreshBidders(tx, bidderIds);
  return changeAuction(tx, auction.id, {
    ...leadColumns(null),
    status: 'ended',
    auction_ends_at: tx.now,
    cancel_reason: reason,
  });
}

/** Ends a live auction without a winner, whatever time is left, and tells its bidders why. */
export async function cancelAuction(tx: Tx, id: string, reason: string): Promise<void> {
  const auction = await lockAuction(tx, id);
  if (auction?.status === 'active') await cancel(tx, auction, reason);
}

/** The seller's own cancelling, which is refused near the end so that it can't serve as a reserve price. */
export async function cancelOwnAuction(tx: Tx, viewer: Viewer, id: string, reason: string): Promise<Auction> {
  const auction = await lockVisibleAuction(tx, viewer, id);
  if (auction.seller_id !== viewer.id)
    throw forbidden('not_seller', 'Only the seller can cancel an auction.');
  if (auction.cancel_reason !== null) return auction;
  const leftMs = auction.auction_ends_at.getTime() - (auction.paused_at ?? tx.now).getTime();
  if (auction.status !== 'active' || leftMs <= 0) throw auctionEnded();
  if (!mayCancel(auction.bid_count, leftMs)) {
    throw conflict('too_late_to_cancel', "An auction with bids can't be cancelled in its last 12 hours.");
  }
  return cancel(tx, auction, reason);
}

/** After an edit or a removal: watchers get the new state, unless the change took the listing out of their sight. */
export async function announceAuction(tx: Tx, id: string): Promise<void> {
  if (!(await lockAuction(tx, id))) return;
  tx.emit({ type: 'auction.edited', listingId: id });
  await changeAuction(tx, id, {});
}
