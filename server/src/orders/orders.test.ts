import { orderEndpoints as endpoints } from '@social-commerce/domain/orders/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { transact } from '../platform/transaction';
import { placeWinningOrders } from './place';

const server = await startTestServer();
afterAll(() => server.stop());

async function award(listingId: string, winner: Member | null) {
  await transact(server.context, async (tx) => {
    const rows = await tx.db
      .updateTable('listings')
      .set({ status: 'ended', high_bid: 10_550, high_bidder_id: winner?.id ?? null })
      .where('id', '=', listingId)
      .returningAll()
      .execute();
    await placeWinningOrders(tx, rows);
  });
}

async function ordersOf(member: Member, query: object) {
  return (await member.attempt(endpoints.list, { query })).body.items;
}

test('closing twice gives one order with one thread, seen only by its two parties', async () => {
  const [seller, buyer, stranger] = await Promise.all([server.member(), server.member(), server.member()]);
  const { id } = await listAuction(seller, { deliveryOptions: ['shipping', 'pickup'] });
  const sockets = await Promise.all([seller.socket(), buyer.socket()]);
  await award(id, buyer);
  await award(id, buyer);
  for (const socket of sockets) expect((await socket.next('changed')).topics).toContain('orders');

  const orders = await ordersOf(buyer, { role: 'buyer' });
  expect(orders).toMatchObject([
    {
      listingId: id,
      unitPrice: '105.50',
      qty: 1,
      delivery: 'pickup',
      status: 'placed',
      shippingAddress: null,
    },
  ]);
  const order = orders[0]!;
  expect(
    await server.db.selectFrom('threads').select('id').where('order_id', '=', order.id).execute(),
  ).toEqual([{ id: order.threadId }]);
  expect(await ordersOf(seller, { role: 'seller', status: 'placed' })).toMatchObject([{ id: order.id }]);
  expect(await ordersOf(seller, { role: 'seller', status: 'completed' })).toEqual([]);
  expect(await ordersOf(seller, { role: 'buyer' })).toEqual([]);
  const params = { id: order.id };
  expect(await buyer.call(endpoints.get, { params })).toEqual(order);
  expect((await stranger.attempt(endpoints.get, { params })).status).toBe(404);
});

test('without pickup the order takes what the seller offers, and without a winner there is none', async () => {
  const [seller, buyer] = await Promise.all([server.member(), server.member()]);
  await award((await listAuction(seller, { deliveryOptions: ['shipping'] })).id, buyer);
  await award((await listAuction(seller)).id, null);
  expect(await ordersOf(seller, { role: 'seller' })).toMatchObject([{ delivery: 'shipping' }]);
});

test("a teen's order has no shipping address field", async () => {
  const [seller, teen] = await Promise.all([server.member(), server.teen()]);
  await award((await listAuction(seller)).id, teen);
  const [order] = await ordersOf(teen, { role: 'buyer' });
  expect(order).not.toHaveProperty('shippingAddress');
  expect(await teen.call(endpoints.get, { params: { id: order!.id } })).not.toHaveProperty('shippingAddress');
});
