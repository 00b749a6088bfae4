import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import type { Order } from '@social-commerce/domain/orders/schemas';
import type { OrderStatus } from '@social-commerce/domain/orders/steps';

import { placeWinningOrders } from '../src/orders/place';
import { transact } from '../src/platform/transaction';
import type { TestServer } from './harness';
import type { Member } from './member';
import { listItem } from './selling';

export const SHOP_PIN = { lat: 13.097512, lng: -59.616734, label: 'Cheapside Market' };

/** Opens the seller's store and lists one lamp for pickup at 45.00, unless `changes` say otherwise. */
export function listGoods(seller: Member, changes: object = {}) {
  return listItem(seller, { title: 'Brass lamp', price: '45', location: SHOP_PIN, ...changes });
}

export function tryOrder(buyer: Member, listingId: string, changes: object = {}) {
  return buyer.attempt(orderEndpoints.place, { body: { listingId, delivery: 'pickup', ...changes } });
}

export function tryMove(member: Member, id: string, status: string, reason?: string) {
  return member.attempt(orderEndpoints.move, { params: { id }, body: { status, reason } });
}

/** A new order that its parties have taken as far as `status`. */
export async function orderAt(status: OrderStatus, buyer: Member, seller: Member, listingId: string) {
  let order = await buyer.call(orderEndpoints.place, { body: { listingId, delivery: 'pickup' } });
  const course =
    status === 'cancelled' ? [status] : (['accepted', 'ready', 'delivered', 'completed'] as const);
  for (const next of course) {
    if (order.status === status) break;
    const mover = next === 'completed' ? buyer : seller;
    order = await mover.call(orderEndpoints.move, { params: { id: order.id }, body: { status: next } });
  }
  return order;
}

/** Ends an auction at 105.50 without waiting for it, and gives the winner's order. */
export async function award(server: TestServer, listingId: string, winner: Member, yardSaleId?: string) {
  await transact(server.context, async (tx) => {
    const closed = await tx.db
      .updateTable('listings')
      .set({ status: 'ended', high_bid: 10_550, high_bidder_id: winner.id, yard_sale_id: yardSaleId })
      .where('id', '=', listingId)
      .returningAll()
      .execute();
    await placeWinningOrders(tx, closed);
  });
  const { items } = await winner.call(orderEndpoints.list, { query: { role: 'buyer', limit: 50 } });
  return items.find((order) => order.listingId === listingId) as Order;
}

export function reload(member: Member, { id }: { id: string }) {
  return member.call(orderEndpoints.get, { params: { id } });
}

export async function stockOf(seller: Member, id: string) {
  const { quantity, status } = await seller.call(listingEndpoints.get, { params: { id } });
  return { quantity, status };
}

/** The titles of a member's notifications about one order. */
export async function noticesAbout(server: TestServer, member: Member, { id }: { id: string }) {
  const rows = await server.db
    .selectFrom('notifications')
    .select('title')
    .where('user_id', '=', member.id)
    .where('target_id', '=', id)
    .orderBy('created_at')
    .execute();
  return rows.map((row) => row.title);
}
