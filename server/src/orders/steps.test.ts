import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints as endpoints } from '@social-commerce/domain/orders/endpoints';
import { orderStatusSchema } from '@social-commerce/domain/orders/steps';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { reviewEndpoints } from '@social-commerce/domain/reviews/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import {
  listGoods,
  noticesAbout,
  orderAt,
  reload,
  SHOP_PIN,
  stockOf,
  tryMove,
  tryOrder,
} from '../../testing/orders';
import { DAY, MINUTE } from '../platform/clock';
import { transact } from '../platform/transaction';
import { cancelOpenOrdersOf } from './cancel';

const server = await startTestServer();
afterAll(() => server.stop());
const [seller, buyer, stranger, moderator] = await Promise.all([
  server.member(),
  server.member(),
  server.member(),
  server.moderator(),
]);

async function wait(spanMs: number) {
  server.clock.advance(spanMs);
  await server.runJobs();
}

test('of every move by every person, only those in the rules succeed', async () => {
  const { id } = await listGoods(seller, { quantity: 100 });
  const allowed: string[] = [];
  const refusals = new Map<string, number>();
  for (const from of orderStatusSchema.options) {
    let order = await orderAt(from, buyer, seller, id);
    for (const [who, member] of Object.entries({ buyer, seller, moderator, stranger })) {
      for (const to of orderStatusSchema.options) {
        const { status } = await tryMove(member, order.id, to, 'A reason');
        if (status === 200) {
          allowed.push(`${who}: ${from} > ${to}`);
          order = await orderAt(from, buyer, seller, id);
        } else refusals.set(`${who}: ${from} > ${to}`, status);
      }
    }
  }
  expect(allowed).toEqual([
    'buyer: placed > cancelled',
    'seller: placed > accepted',
    'seller: placed > cancelled',
    'seller: accepted > ready',
    'seller: accepted > cancelled',
    'seller: ready > delivered',
    'seller: ready > cancelled',
    'moderator: ready > completed',
    'moderator: ready > cancelled',
    'buyer: delivered > completed',
  ]);
  expect(Object.fromEntries(refusals)).toMatchObject({
    'buyer: placed > accepted': 403,
    'seller: delivered > completed': 403,
    'moderator: ready > delivered': 403,
    'buyer: accepted > cancelled': 409,
    'seller: placed > ready': 409,
    'seller: cancelled > accepted': 409,
    'moderator: placed > cancelled': 404,
    'stranger: ready > cancelled': 404,
  });
});

test('accepting takes stock and shows the pin; cancelling, with a reason, undoes both', async () => {
  const { id } = await listGoods(seller, { quantity: 2 });
  const { body: order } = await tryOrder(buyer, id, { qty: 2 });
  const pins = async () => [
    (await reload(buyer, order)).location?.lat,
    (await buyer.call(listingEndpoints.get, { params: { id } })).location?.lat,
  ];
  expect(await pins()).toEqual([13.098, 13.098]);

  await tryMove(seller, order.id, 'accepted');
  expect(await stockOf(seller, id)).toEqual({ quantity: 0, status: 'sold_out' });
  expect(await pins()).toEqual([SHOP_PIN.lat, SHOP_PIN.lat]);
  expect(await noticesAbout(server, buyer, order)).toEqual(['Your order was accepted']);

  expect((await tryMove(seller, order.id, 'cancelled', ' ')).error.fields).toHaveProperty('reason');
  const { body: cancelled } = await tryMove(seller, order.id, 'cancelled', 'It broke');
  expect(cancelled).toMatchObject({ movedBy: 'seller', reason: 'It broke', noShow: false });
  expect(cancelled.timeline.map((entry) => entry.status)).toEqual(['placed', 'accepted', 'cancelled']);
  expect(await stockOf(seller, id)).toEqual({ quantity: 2, status: 'active' });
  expect(await pins()).toEqual([undefined, 13.098]);
});

test('an order knows that its listing was removed, and stock changes never bring that back', async () => {
  const { id } = await listGoods(seller);
  const order = await orderAt('placed', buyer, seller, id);
  expect(order.listingRemoved).toBe(false);
  await server.db.updateTable('listings').set({ status: 'removed' }).where('id', '=', id).execute();
  for (const status of ['accepted', 'cancelled']) {
    expect((await tryMove(seller, order.id, status, 'Gone')).body).toMatchObject({
      status,
      listingRemoved: true,
    });
    expect((await buyer.attempt(listingEndpoints.get, { params: { id } })).status).toBe(404);
  }
});

test('acceptances at the same moment never oversell', async () => {
  for (const quantity of [1, 3]) {
    const { id } = await listGoods(seller, { quantity });
    const orders = await Promise.all(Array.from({ length: 8 }, () => orderAt('placed', buyer, seller, id)));
    const outcomes = await Promise.all(orders.map((order) => tryMove(seller, order.id, 'accepted')));
    expect(outcomes.filter(({ status }) => status === 200)).toHaveLength(quantity);
    expect(outcomes.filter(({ error }) => error?.code === 'out_of_stock')).toHaveLength(8 - quantity);
    expect(await stockOf(seller, id)).toEqual({ quantity: 0, status: 'sold_out' });
  }
});

test('racing moves on one order have one winner, and stock follows it', async () => {
  const { id } = await listGoods(seller, { quantity: 10 });
  const orders = await Promise.all(Array.from({ length: 10 }, () => orderAt('placed', buyer, seller, id)));
  const winners = (races: Promise<{ status: number }>[]) =>
    Promise.all(races).then((outcomes) => outcomes.filter(({ status }) => status === 200).length);
  const first = orders.map((order) =>
    winners([
      tryMove(seller, order.id, 'accepted'),
      tryMove(buyer, order.id, 'cancelled'),
      tryMove(seller, order.id, 'accepted'),
    ]),
  );
  expect(await Promise.all(first)).toEqual(orders.map(() => 1));
  await Promise.all(
    [...orders, ...orders].map((order) => tryMove(seller, order.id, 'cancelled', 'Closing down')),
  );
  expect(await stockOf(seller, id)).toEqual({ quantity: 10, status: 'active' });
});

test('the timer completes after 7 days, warns at 12, cancels at 14, and only reminds about a ready order', async () => {
  const { id } = await listGoods(seller, { quantity: 4 });
  const at = (status: 'placed' | 'accepted' | 'ready' | 'delivered') => orderAt(status, buyer, seller, id);
  const [placed, accepted, ready, delivered, revived] = await Promise.all([
    at('placed'),
    at('accepted'),
    at('ready'),
    at('delivered'),
    at('placed'),
  ]);
  const statuses = () =>
    Promise.all(
      [placed, accepted, ready, delivered, revived].map(async (order) => (await reload(buyer, order)).status),
    );
  const warning = 'This order will be cancelled in 2 days unless it moves on';

  await wait(7 * DAY - MINUTE);
  expect((await reload(buyer, delivered)).status).toBe('delivered');
  await wait(MINUTE);
  expect(await reload(buyer, delivered)).toMatchObject({ status: 'completed', movedBy: 'timer' });
  await wait(5 * DAY - MINUTE);
  expect(await noticesAbout(server, buyer, placed)).toEqual([]);
  await wait(MINUTE);
  for (const member of [buyer, seller]) {
    for (const order of [placed, accepted])
      expect(await noticesAbout(server, member, order)).toEqual([warning]);
  }

  await server.db.deleteFrom('notifications').execute();
  await tryMove(seller, revived.id, 'accepted');
  await wait(2 * DAY - MINUTE);
  expect(await noticesAbout(server, buyer, placed)).toEqual([]);
  expect(await statuses()).toEqual(['placed', 'accepted', 'ready', 'completed', 'accepted']);
  await wait(MINUTE);
  await server.runJobs();
  expect(await statuses()).toEqual(['cancelled', 'cancelled', 'ready', 'completed', 'accepted']);
  expect(await stockOf(seller, id)).toEqual({ quantity: 1, status: 'active' });
  expect(await noticesAbout(server, seller, ready)).toEqual(['Handed over? Mark the order as delivered']);
  expect(await noticesAbout(server, buyer, ready)).toEqual([]);

  await wait(10 * DAY);
  expect(await noticesAbout(server, buyer, revived)).toEqual([warning]);
});

test("a moderator settles a ready order at either side's request, and sees no exact pin", async () => {
  const { id } = await listGoods(seller);
  const order = await orderAt('accepted', buyer, seller, id);
  const ask = (member = buyer) =>
    member.attempt(endpoints.askForHelp, {
      params: { id: order.id },
      body: { message: 'No answer for days' },
    });
  expect((await ask()).status).toBe(409);
  await tryMove(seller, order.id, 'ready');
  expect((await tryMove(moderator, order.id, 'cancelled')).error.fields).toHaveProperty('reason');
  expect((await ask(stranger)).status).toBe(404);
  expect((await ask()).body.help).toBe('open');
  expect((await ask()).error.code).toBe('already_asked');
  expect((await reload(seller, order)).help).toBeNull();

  expect((await buyer.attempt(endpoints.helpQueue)).status).toBe(403);
  expect((await moderator.call(endpoints.helpQueue, { query: {} })).items).toMatchObject([
    {
      kind: 'stuck',
      askedBy: { id: buyer.id },
      order: { id: order.id, location: { lat: 13.098 }, canChat: false },
    },
  ]);
  expect((await tryMove(moderator, order.id, 'cancelled')).body.movedBy).toBe('moderator');
  expect(await stockOf(seller, id)).toEqual({ quantity: 1, status: 'active' });
  expect((await moderator.call(endpoints.helpQueue, { query: {} })).items).toEqual([]);
  expect((await reload(buyer, order)).help).toBe('settled');

  const own = await orderAt('ready', moderator, seller, id);
  expect((await tryMove(moderator, own.id, 'completed', 'It is mine')).status).toBe(409);
});

test("a no-show goes on the buyer's record until a moderator clears it", async () => {
  const { id } = await listGoods(seller);
  const declined = await orderAt('placed', stranger, seller, id);
  expect((await tryMove(seller, declined.id, 'cancelled', 'no_show')).body.noShow).toBe(false);
  const order = await orderAt('ready', stranger, seller, id);
  const params = { id: order.id };
  const noShows = async () => (await seller.call(reviewEndpoints.ofOrder, { params })).buyerRecord.noShows;
  expect((await tryMove(seller, order.id, 'cancelled', 'no_show')).body.reason).toBe("Buyer didn't show");
  expect(await noShows()).toBe(1);

  const body = { message: 'I waited an hour' };
  expect((await seller.attempt(endpoints.askForHelp, { params, body })).status).toBe(409);
  await stranger.call(endpoints.askForHelp, { params, body });
  const { items } = await moderator.call(endpoints.helpQueue, { query: {} });
  expect(items).toMatchObject([{ kind: 'no_show', ...body }]);
  const settling = { params: { id: items[0]?.id }, body: { reason: 'The chat agrees', clearNoShow: true } };
  expect((await moderator.attempt(endpoints.settleHelp, settling)).status).toBe(204);
  expect((await moderator.attempt(endpoints.settleHelp, settling)).status).toBe(409);
  expect(await noShows()).toBe(0);
});

test('a block cancels placed orders either way round, and the others go on without chat', async () => {
  const [ann, ben] = await Promise.all([server.member(), server.member()]);
  const [anns, bens] = await Promise.all([listGoods(ann, { quantity: 5 }), listGoods(ben)]);
  const sold = await orderAt('placed', ben, ann, anns.id);
  const bought = await orderAt('placed', ann, ben, bens.id);
  const agreed = await orderAt('accepted', ben, ann, anns.id);
  const unrelated = await orderAt('placed', buyer, ann, anns.id);
  await ann.call(peopleEndpoints.block, { params: { id: ben.id } });

  expect(await reload(ben, sold)).toMatchObject({ status: 'cancelled', movedBy: 'seller', reason: null });
  expect(await reload(ben, bought)).toMatchObject({ status: 'cancelled', movedBy: 'buyer' });
  expect((await reload(ann, unrelated)).status).toBe('placed');
  expect((await tryOrder(ben, anns.id)).status).toBe(404);
  expect((await tryMove(ann, agreed.id, 'ready')).status).toBe(200);
  expect(await reload(ben, agreed)).toMatchObject({ status: 'ready', canChat: false, locationIsExact: true });
  expect(await noticesAbout(server, ben, agreed)).toEqual(['Ready to pick up']);
});

test("a suspension cancels what has not changed hands, and a deleted member's words leave the order", async () => {
  const leaver = await server.member();
  const { id } = await listGoods(seller, { quantity: 3, deliveryOptions: ['pickup', 'shipping'] });
  const terms = { delivery: 'shipping', shippingAddress: '12 Bay Street', note: 'Ring twice' };
  const { body: placed } = await tryOrder(leaver, id, terms);
  const ready = await orderAt('ready', leaver, seller, id);
  const delivered = await orderAt('delivered', leaver, seller, id);
  await transact(server.context, (tx) => cancelOpenOrdersOf(tx, leaver.id));
  const orders = await Promise.all([placed, ready, delivered].map((order) => reload(seller, order)));
  expect(orders.map((order) => order.status)).toEqual(['cancelled', 'cancelled', 'delivered']);
  expect((await stockOf(seller, id)).quantity).toBe(2);

  await server.db.updateTable('users').set({ status: 'deleting' }).where('id', '=', leaver.id).execute();
  expect(await reload(seller, placed)).toMatchObject({
    buyer: null,
    note: null,
    shippingAddress: null,
    unitPrice: '45.00',
  });
});

test('a moderator never reads an address, and an order that slipped past a block cannot be accepted', async () => {
  const member = await server.member();
  const { id } = await listGoods(seller, { quantity: 2, deliveryOptions: ['pickup', 'shipping'] });
  const { body: posted } = await tryOrder(member, id, {
    delivery: 'shipping',
    shippingAddress: '12 Bay Street',
  });
  for (const status of ['accepted', 'ready']) await tryMove(seller, posted.id, status);
  expect(await reload(moderator, posted)).toMatchObject({ status: 'ready', shippingAddress: null });

  const slipped = await orderAt('placed', member, seller, id);
  const block = { blocker_id: member.id, blocked_id: seller.id, created_at: server.clock.now() };
  await server.db.insertInto('blocks').values(block).execute();
  expect((await tryMove(seller, slipped.id, 'accepted')).status).toBe(409);
});
