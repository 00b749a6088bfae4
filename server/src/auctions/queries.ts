import type { AcceptedBid } from '@social-commerce/domain/auctions/fold';
import type { FrameOf } from '@social-commerce/domain/socket/frames';
import { sql, type Selectable, type SelectQueryBuilder, type UpdateObject } from 'kysely';

import { listingVisible } from '../access/listings';
import type { Viewer } from '../access/viewer';
import { PREPARED } from '../platform/database/prepared';
import type { Db, Tables } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { refreshBidders } from './notices';
import { presentPublicAuction, type AuctionRow } from './present';

export type Auction = Selectable<Tables['listings']> & AuctionRow;
export type BidRow = Tables['bids'];

export function selectAuctions(db: Db): SelectQueryBuilder<Tables, 'listings', Auction> {
  // A check on the table guarantees that an auction has a starting bid and an end time.
  return db
    .selectFrom('listings')
    .selectAll('listings')
    .where(sql<boolean>`listings.type = 'auction'`)
    .$castTo<Auction>();
}

export function loadAuction(db: Db, viewer: Viewer, id: string): Promise<Auction> {
  return selectAuctions(db)
    .where('listings.id', '=', id)
    .where(listingVisible(viewer))
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow(() => notFound('auction'));
}

/** Every change to an auction or its bids is made under this lock. */
export function lockAuction(tx: Tx, id: string): Promise<Auction | undefined> {
  return selectAuctions(tx.db).where('listings.id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

/** Access is checked after the wait for the lock, so it sees a block that was made meanwhile. */
export async function lockVisibleAuction(tx: Tx, viewer: Viewer, id: string): Promise<Auction> {
  await lockAuction(tx, id);
  return loadAuction(tx.db, viewer, id);
}

export function stateFrame(auction: AuctionRow & { id: string }): FrameOf<'auction.bid'> {
  return { type: 'auction.bid', listingId: auction.id, ...presentPublicAuction(auction) };
}

/** Changes a locked auction under a new version, and tells its watchers. */
export async function changeAuction(
  tx: Tx,
  id: string,
  changes: UpdateObject<Tables, 'listings'>,
): Promise<Auction> {
  const auction = await tx.db
    .updateTable('listings')
    .set({ ...changes, version: sql`version + 1` })
    .where('id', '=', id)
    .returningAll()
    .$castTo<Auction>()
    .executeTakeFirstOrThrow();
  tx.emit(stateFrame(auction));
  tx.emit({ type: 'data.changed', userId: auction.seller_id, topics: ['listings'] });
  // Their devices hold a reminder of an end that may have moved or gone.
  const watchers = await tx.db
    .selectFrom('watchlist')
    .select('user_id')
    .where('listing_id', '=', id)
    .execute();
  refreshBidders(
    tx,
    watchers.map((row) => row.user_id),
  );
  return auction;
}

/** Oldest first, removed ones included. */
export function loadBids(db: Db, listingId: string): Promise<BidRow[]> {
  return db
    .selectFrom('bids')
    .selectAll()
    .where('listing_id', '=', listingId)
    .orderBy('position')
    .modifyEnd(PREPARED)
    .execute();
}

export function acceptedBid({ bidder_id, kind, amount, was_leading }: BidRow): AcceptedBid {
  return { bidderId: bidder_id, kind, amount, wasLeading: was_leading };
}

export function standingBids(rows: readonly BidRow[]): AcceptedBid[] {
  return rows.filter((row) => row.removed === null).map(acceptedBid);
}
