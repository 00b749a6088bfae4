import type { SecondChance } from '@social-commerce/domain/auctions/schemas';
import type { Order } from '@social-commerce/domain/orders/schemas';

import type { Viewer } from '../access/viewer';
import { notify } from '../notifications/notify';
import { placeAuctionOrder } from '../orders/place';
import { loadOrder } from '../orders/queries';
import { createOnce } from '../platform/create-once';
import { conflict, forbidden, type Failure } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { lotNotice, refreshBidders } from './notices';
import { lockVisibleAuction, type Auction } from './queries';
import { loadOffer, presentOffer, statusOf, type OfferRow } from './second-chance-queries';

const MAX_LAPSED_A_RUN = 1000;

/** Under the auction's lock, so that an answer can't cross another answer or the seller's next offer. */
async function lockOwnOffer(
  tx: Tx,
  viewer: Viewer,
  id: string,
): Promise<{ auction: Auction; offer: OfferRow }> {
  const { listing_id, bidder_id } = await loadOffer(tx.db, viewer, id);
  if (bidder_id !== viewer.id) throw forbidden('not_bidder', 'Only the bidder can answer this offer.');
  const auction = await lockVisibleAuction(tx, viewer, listing_id);
  await tx.db.selectFrom('second_chances').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return { auction, offer: await loadOffer(tx.db, viewer, id) };
}

function closed(status: SecondChance['status']): Failure {
  return conflict(
    'offer_closed',
    status === 'lapsed' ? 'This offer has lapsed.' : `You already ${status} this offer.`,
  );
}

export async function acceptSecondChance(
  tx: Tx,
  viewer: Viewer,
  id: string,
  clientId: string | undefined,
): Promise<Order> {
  const request = { userId: viewer.id, route: `second-chances/${id}/accept`, clientId };
  const orderId = await createOnce(tx, request, async (newOrderId) => {
    const { auction, offer } = await lockOwnOffer(tx, viewer, id);
    const status = statusOf(offer, tx.now);
    if (status !== 'open') throw closed(status);
    const purchase = { id: newOrderId, listing: auction, buyerId: viewer.id, price: offer.price };
    await placeAuctionOrder(tx, { ...purchase, origin: 'second_chance' });
    await tx.db
      .updateTable('second_chances')
      .set({ answer: 'accepted', order_id: newOrderId })
      .where('id', '=', id)
      .execute();
    refreshBidders(tx, [viewer.id, auction.seller_id]);
  });
  return loadOrder(tx.db, viewer, orderId, tx.now);
}

export async function declineSecondChance(tx: Tx, viewer: Viewer, id: string): Promise<SecondChance> {
  const { auction, offer } = await lockOwnOffer(tx, viewer, id);
  const status = statusOf(offer, tx.now);
  if (status === 'open') {
    await tx.db.updateTable('second_chances').set({ answer: 'declined' }).where('id', '=', id).execute();
    const title = 'Your second chance was declined';
    await notify(tx, [lotNotice(auction, auction.seller_id, 'second_chance', title, auction.title)]);
    refreshBidders(tx, [viewer.id, auction.seller_id]);
  } else if (status !== 'declined') {
    throw closed(status);
  }
  return presentOffer({ ...offer, answer: 'declined' }, tx.now);
}

/** Records the offers whose time ran out, and tells their sellers. */
export async function lapseSecondChances(tx: Tx): Promise<void> {
  const due = tx.db
    .selectFrom('second_chances')
    .select('id')
    .where('answer', 'is', null)
    .where('expires_at', '<=', tx.now)
    .limit(MAX_LAPSED_A_RUN)
    .forNoKeyUpdate()
    .skipLocked();
  const lapsed = await tx.db
    .updateTable('second_chances')
    .set({ answer: 'lapsed' })
    .from('listings')
    .whereRef('listings.id', '=', 'second_chances.listing_id')
    .where('second_chances.id', 'in', due)
    .returning(['listings.id', 'listings.title', 'listings.currency', 'listings.seller_id', 'bidder_id'])
    .execute();
  const title = 'Your second chance lapsed';
  await notify(
    tx,
    lapsed.map((lot) => lotNotice(lot, lot.seller_id, 'second_chance', title, lot.title)),
  );
  refreshBidders(
    tx,
    lapsed.flatMap((lot) => [lot.seller_id, lot.bidder_id]),
  );
}
