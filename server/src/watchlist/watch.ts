import { listingVisible } from '../access/listings';
import type { Viewer } from '../access/viewer';
import { conflict, forbidden, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';

export async function addToWatchlist(tx: Tx, viewer: Viewer, listingId: string): Promise<void> {
  const auction = await tx.db
    .selectFrom('listings')
    .select(['seller_id', 'status'])
    .where('id', '=', listingId)
    .where('type', '=', 'auction')
    .where(listingVisible(viewer))
    .executeTakeFirstOrThrow(() => notFound('auction'));
  if (auction.seller_id === viewer.id) throw forbidden('own_listing', 'Your own auctions are in My store.');
  if (auction.status !== 'active') throw conflict('auction_ended', 'This auction has ended.');
  await tx.db
    .insertInto('watchlist')
    .values({ user_id: viewer.id, listing_id: listingId, created_at: tx.now })
    .onConflict((clash) => clash.doNothing())
    .execute();
  tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['auctions'] });
}

export async function removeFromWatchlist(tx: Tx, viewer: Viewer, listingId: string): Promise<void> {
  await tx.db
    .deleteFrom('watchlist')
    .where('user_id', '=', viewer.id)
    .where('listing_id', '=', listingId)
    .execute();
  tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['auctions'] });
}
