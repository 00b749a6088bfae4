import { orderEndpoints as endpoints } from '@social-commerce/domain/orders/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { reviewEndpoints } from '@social-commerce/domain/reviews/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { award, listGoods, orderAt, reload, stockOf, tryMove } from '../../testing/orders';
import { DAY } from '../platform/clock';
import { newId } from '../platform/ids';

const server = await startTestServer();
afterAll(() => server.stop());

const ADDRESS = '12 Bay Street, Bridgetown';
const pair = () => Promise.all([server.member(), server.member()]);

function choose(member: Member, { id }: { id: string }, delivery: string, shippingAddress?: string) {
  return member.attempt(endpoints.changeDelivery, { params: { id }, body: { delivery, shippingAddress } });
}

async function cancelledWins(member: Member, { id }: { id: string }) {
  const { buyerRecord, sellerRecord } = await member.call(reviewEndpoints.ofOrder, { params: { id } });
  return { buyer: buyerRecord.cancelledWins, seller: sellerRecord.cancelledWins };
}

test('closing twice gives one order, on pickup, whose delivery the winner can change until it is accepted', async () => {
  const [seller, buyer] = await pair();
  const { id } = await listAuction(seller, { deliveryOptions: ['shipping', 'pickup'] });
  await award(server, id, buyer);
  const order = await award(server, id, buyer);
  expect((await seller.call(endpoints.list, { query: { role: 'seller' } })).items).toMatchObject([
    { id: order.id, unitPrice: '105.50', qty: 1, delivery: 'pickup', status: 'placed', origin: 'win' },
  ]);

  expect((await choose(seller, order, 'shipping', ADDRESS)).status).toBe(403);
  expect((await choose(buyer, order, 'shipping')).error.fields).toHaveProperty('shippingAddress');
  expect((await choose(buyer, order, 'local_delivery', ADDRESS)).error.fields).toHaveProperty('delivery');
  await choose(buyer, order, 'shipping', ADDRESS);
  expect(await reload(seller, order)).toMatchObject({ delivery: 'shipping', shippingAddress: ADDRESS });
  expect((await choose(buyer, order, 'pickup')).body.shippingAddress).toBeNull();

  await tryMove(seller, order.id, 'accepted');
  expect(await stockOf(seller, id)).toEqual({ quantity: 0, status: 'ended' });
  expect((await choose(buyer, order, 'shipping', ADDRESS)).status).toBe(409);
  await tryMove(seller, order.id, 'cancelled', 'no-show');
  expect(await stockOf(seller, id)).toEqual({ quantity: 1, status: 'ended' });
});

test("a win without pickup can't be accepted until it has an address, and a teen can't give one", async () => {
  const [[seller, buyer], teen] = await Promise.all([pair(), server.teen()]);
  const order = await award(server, (await listAuction(seller, { deliveryOptions: ['shipping'] })).id, buyer);
  expect(order).toMatchObject({ delivery: 'shipping', awaitsAddress: true });
  expect((await tryMove(seller, order.id, 'accepted')).error.code).toBe('address_missing');
  await choose(buyer, order, 'shipping', ADDRESS);
  expect((await tryMove(seller, order.id, 'accepted')).status).toBe(200);

  const lot = await listAuction(seller, { deliveryOptions: ['shipping', 'pickup'] });
  const teens = await award(server, lot.id, teen);
  expect(teens.deliveryChoices).toEqual(['pickup']);
  expect((await choose(teen, teens, 'shipping', ADDRESS)).error.code).toBe('pickup_only');
});

test('a cancelled win counts against whoever cancelled, blocked or let it lapse', async () => {
  const [seller, buyer] = await pair();
  const win = async (changes?: object) => award(server, (await listAuction(seller, changes)).id, buyer);
  const ordinary = await orderAt('cancelled', buyer, seller, (await listGoods(seller)).id);
  expect(await cancelledWins(seller, ordinary)).toEqual({ buyer: 0, seller: 0 });

  await tryMove(buyer, (await win()).id, 'cancelled');
  expect(await cancelledWins(seller, ordinary)).toEqual({ buyer: 1, seller: 0 });
  await tryMove(seller, (await win()).id, 'cancelled');
  expect(await cancelledWins(seller, ordinary)).toEqual({ buyer: 1, seller: 1 });

  await Promise.all([win(), win(), win({ deliveryOptions: ['shipping'] })]);
  server.clock.advance(14 * DAY);
  await server.runJobs();
  expect(await cancelledWins(seller, ordinary)).toEqual({ buyer: 2, seller: 3 });

  await seller.call(peopleEndpoints.block, { params: { id: buyer.id } });
  expect(await win()).toMatchObject({ status: 'cancelled', movedBy: 'seller' });
  expect(await cancelledWins(seller, ordinary)).toEqual({ buyer: 2, seller: 4 });
});

test("one buyer's yard-sale wins stay together across pages, and move all at once or not at all", async () => {
  const [[seller, buyer], other] = await Promise.all([pair(), server.member()]);
  const yardSaleId = newId();
  const lot = async (winner: Member) =>
    (await award(server, (await listAuction(seller)).id, winner, yardSaleId)).id;
  const first = await lot(buyer);
  const others = await lot(other);
  const second = await lot(buyer);
  const single = (await orderAt('placed', buyer, seller, (await listGoods(seller)).id)).id;
  const third = await lot(buyer);

  async function bundles() {
    const found: string[][] = [];
    let cursor: string | undefined;
    do {
      const page = await seller.call(endpoints.bundles, { query: { role: 'seller', limit: 1, cursor } });
      found.push(...page.items.map((bundle) => bundle.orders.map((order) => order.id)));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return found;
  }
  const move = async (member: Member, orderIds: string[], status: string) =>
    (await member.attempt(endpoints.moveBundle, { body: { orderIds, status } })).status;
  expect(await bundles()).toEqual([[single], [others], [first, second, third]]);

  expect(await move(buyer, [first, others], 'cancelled')).toBe(404);
  await tryMove(buyer, second, 'cancelled');
  expect(await move(seller, [first, second, third], 'accepted')).toBe(409);
  expect((await reload(buyer, { id: first })).status).toBe('placed');

  expect(await move(seller, [first, third, third], 'accepted')).toBe(204);
  expect(await bundles()).toEqual([[single], [second], [others], [first, third]]);
  expect((await reload(buyer, { id: third })).status).toBe('accepted');
  const notices = await server.db
    .selectFrom('notifications')
    .select('body')
    .where('user_id', '=', buyer.id)
    .execute();
  expect(notices).toEqual([{ body: 'Mahogany chair and 1 more' }]);
});

test("one address covers a buyer's waiting lots from a yard sale, where the seller ships them", async () => {
  const [[seller, buyer], other] = await Promise.all([pair(), server.member()]);
  const yardSaleId = newId();
  const lot = async (winner: Member, deliveryOptions = ['pickup', 'shipping']) =>
    award(server, (await listAuction(seller, { deliveryOptions })).id, winner, yardSaleId);
  const lots = await Promise.all([lot(buyer), lot(buyer), lot(buyer), lot(buyer, ['pickup']), lot(other)]);
  await tryMove(seller, lots[2].id, 'accepted');
  await choose(buyer, lots[0], 'shipping', ADDRESS);
  const after = await Promise.all(lots.map((order) => reload(seller, order)));
  expect(after.map((order) => order.shippingAddress)).toEqual([ADDRESS, ADDRESS, null, null, null]);
});
