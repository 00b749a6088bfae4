import type { Insertable, Selectable } from 'kysely';

import type { Tables } from '../platform/database/tables';
import { newId } from '../platform/ids';
import type { Tx } from '../platform/transaction';

type ClosedAuction = Selectable<Tables['listings']>;

function winningOrder(auction: ClosedAuction, now: Date): Insertable<Tables['orders']> | null {
  if (auction.high_bidder_id === null || auction.high_bid === null) return null;
  const offered = auction.delivery_options;
  return {
    id: newId(),
    listing_id: auction.id,
    buyer_id: auction.high_bidder_id,
    seller_id: auction.seller_id,
    thread_id: newId(),
    origin: 'win',
    title: auction.title,
    photo_url: auction.photo_urls[0] ?? null,
    qty: 1,
    unit_price: auction.high_bid,
    currency: auction.currency,
    delivery: offered.includes('pickup') ? 'pickup' : (offered[0] ?? 'pickup'),
    status: 'placed',
    created_at: now,
    updated_at: now,
  };
}

/** Gives each winner an order and its thread. Skips an auction that has no winner, or has its order already. */
export async function placeWinningOrders(tx: Tx, auctions: readonly ClosedAuction[]): Promise<void> {
  const orders = auctions.flatMap((auction) => winningOrder(auction, tx.now) ?? []);
  if (orders.length === 0) return;
  const placed = await tx.db
    .insertInto('orders')
    .values(orders)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'thread_id', 'buyer_id', 'seller_id'])
    .execute();
  if (placed.length === 0) return;
  await tx.db
    .insertInto('threads')
    .values(placed.map((order) => ({ id: order.thread_id, order_id: order.id, created_at: tx.now })))
    .execute();
  for (const userId of new Set(placed.flatMap((order) => [order.buyer_id, order.seller_id]))) {
    if (userId !== null) tx.emit({ type: 'data.changed', userId, topics: ['orders'] });
  }
}
