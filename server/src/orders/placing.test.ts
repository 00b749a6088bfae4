import { orderEndpoints as endpoints } from '@social-commerce/domain/orders/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import { listGoods, noticesAbout, reload, stockOf, tryMove, tryOrder } from '../../testing/orders';

const server = await startTestServer();
afterAll(() => server.stop());
const [seller, buyer, stranger, teen] = await Promise.all([
  server.member(),
  server.member(),
  server.member(),
  server.teen(),
]);

const ADDRESS = '12 Bay Street, Bridgetown';
const EVERY_WAY = { deliveryOptions: ['pickup', 'local_delivery', 'shipping'] };

async function refusal(...[member, id, changes]: Parameters<typeof tryOrder>) {
  const { status, error } = await tryOrder(member, id, changes);
  return [status, error?.code, ...Object.keys(error?.fields ?? {})];
}

test('an order copies its listing, has a thread, tells the seller and takes no stock yet', async () => {
  const { url } = await seller.upload();
  const { id } = await listGoods(seller, { ...EVERY_WAY, quantity: 5, photoUrls: [url] });
  const socket = await seller.socket();
  const terms = { qty: 2, delivery: 'shipping', shippingAddress: ` ${ADDRESS} `, note: 'Wrap it well' };
  const { status, body: order } = await tryOrder(buyer, id, terms);

  const copied = { title: 'Brass lamp', photoUrl: url, unitPrice: '45.00', currency: 'BBD' };
  expect(status).toBe(201);
  expect(order).toMatchObject({
    ...terms,
    ...copied,
    shippingAddress: ADDRESS,
    status: 'placed',
    canChat: true,
  });
  expect((await socket.next('changed')).topics).toContain('orders');
  expect(await noticesAbout(server, seller, order)).toEqual(['New order']);
  expect(await stockOf(seller, id)).toEqual({ quantity: 5, status: 'active' });
  const threads = await server.db
    .selectFrom('threads')
    .select('id')
    .where('order_id', '=', order.id)
    .execute();
  expect(threads).toEqual([{ id: order.threadId }]);

  await server.db
    .updateTable('listings')
    .set({ title: 'Tin lamp', price: 9900 })
    .where('id', '=', id)
    .execute();
  expect(await reload(seller, order)).toMatchObject({ ...copied, shippingAddress: ADDRESS });
  expect((await stranger.attempt(endpoints.get, { params: { id: order.id } })).status).toBe(404);
  const listed = async (query: object) => (await seller.attempt(endpoints.list, { query })).body.items;
  expect(await listed({ role: 'seller', status: 'placed' })).toMatchObject([{ id: order.id }]);
  expect(await listed({ role: 'seller', status: 'ready' })).toEqual([]);
  expect(await listed({ role: 'buyer' })).toEqual([]);
});

test('free and trade orders cost nothing, and a trade needs its note', async () => {
  const free = await listGoods(seller, { type: 'free', price: undefined });
  const trade = await listGoods(seller, { type: 'trade', price: undefined });
  expect((await tryOrder(buyer, free.id)).body).toMatchObject({
    unitPrice: '0.00',
    note: null,
    isTrade: false,
  });
  expect(await refusal(buyer, trade.id, { note: '  ' })).toEqual([422, 'invalid', 'note']);
  expect((await tryOrder(buyer, trade.id, { note: 'My kite' })).body).toMatchObject({
    unitPrice: '0.00',
    isTrade: true,
  });
});

test('each bad order is refused with its cause, even among good ones sent at the same moment', async () => {
  const { id } = await listGoods(seller, { quantity: 2, deliveryOptions: ['pickup', 'local_delivery'] });
  expect(
    await Promise.all([
      refusal(seller, id),
      refusal(buyer, id, { qty: 3 }),
      refusal(buyer, id, { qty: 2 ** 40 }),
      refusal(buyer, id, { qty: 0 }),
      refusal(buyer, id, { qty: 2, note: '"quoted" \\ 🌴' }),
      refusal(buyer, id, { delivery: 'shipping', shippingAddress: ADDRESS }),
      refusal(buyer, id, { delivery: 'local_delivery', shippingAddress: ' ' }),
      refusal(buyer, id, { expectedPrice: '40.00' }),
      refusal(buyer, buyer.id),
    ]),
  ).toEqual([
    [403, 'own_listing'],
    [409, 'out_of_stock'],
    [409, 'out_of_stock'],
    [422, 'invalid', 'qty'],
    [201, undefined],
    [422, 'invalid', 'delivery'],
    [422, 'invalid', 'shippingAddress'],
    [409, 'price_changed'],
    [404, 'not_found'],
  ]);
  expect((await tryOrder(buyer, id, { shippingAddress: ADDRESS })).body.shippingAddress).toBeNull();
  await server.db.updateTable('listings').set({ hidden: true }).where('id', '=', id).execute();
  expect(await refusal(buyer, id)).toEqual([404, 'not_found']);
});

test('a repeated request makes one order, even at once or after the last unit has gone', async () => {
  const { id } = await listGoods(seller);
  const tries = await Promise.all(Array.from({ length: 6 }, () => tryOrder(buyer, id, { clientId: 'once' })));
  const [orderId = '', ...others] = new Set(tries.map(({ body }) => body.id));
  expect(others).toEqual([]);
  expect((await tryOrder(stranger, id, { clientId: 'once' })).body.buyerId).toBe(stranger.id);

  await tryMove(seller, orderId, 'accepted');
  expect(await tryOrder(buyer, id, { clientId: 'once' })).toMatchObject({
    status: 201,
    body: { id: orderId },
  });
  expect(await refusal(buyer, id, { clientId: 'again' })).toEqual([409, 'out_of_stock']);
  expect(
    await server.db.selectFrom('orders').select('id').where('listing_id', '=', id).execute(),
  ).toHaveLength(2);
});

test('buy now ends the auction at its price, once, and a refused one leaves it running', async () => {
  const { id } = await listAuction(seller, { buyNowPrice: '200' });
  expect(await refusal(buyer, id, { qty: 2 })).toEqual([422, 'invalid', 'qty']);
  expect(await refusal(buyer, id, { delivery: 'shipping' })).toEqual([422, 'invalid', 'delivery']);
  expect(await refusal(buyer, id, { expectedPrice: '150.00' })).toEqual([409, 'price_changed']);
  expect(await stockOf(seller, id)).toEqual({ quantity: 1, status: 'active' });

  const [first, repeat] = await Promise.all([1, 2].map(() => tryOrder(buyer, id, { clientId: 'now' })));
  expect(first?.body).toMatchObject({ unitPrice: '200.00', origin: 'buy_now', status: 'placed' });
  expect(repeat?.body).toEqual(first?.body);
  expect((await tryOrder(stranger, id)).status).toBe(409);
  expect((await bid(stranger, id, '50')).error.code).toBe('auction_ended');
});

test('a teen buys by pickup only, never meets an address field, and cannot find adult goods', async () => {
  const { id } = await listGoods(seller, EVERY_WAY);
  const posted = await listGoods(seller, { deliveryOptions: ['shipping'] });
  const postedLot = await listAuction(seller, { deliveryOptions: ['shipping'], buyNowPrice: '90' });
  const rum = await listGoods(seller, { category: 'alcohol' });
  const shipping = { delivery: 'shipping', shippingAddress: ADDRESS };
  expect(await refusal(teen, id, shipping)).toEqual([403, 'pickup_only']);
  expect(await refusal(teen, id, { shippingAddress: ADDRESS })).toEqual([403, 'pickup_only']);
  expect(await refusal(teen, posted.id)).toEqual([403, 'pickup_only']);
  expect(await refusal(teen, postedLot.id, shipping)).toEqual([403, 'pickup_only']);
  expect(await refusal(teen, rum.id)).toEqual([404, 'not_found']);

  const { body: order } = await tryOrder(teen, id);
  expect(order).not.toHaveProperty('shippingAddress');
  // The seller's view has the same shape whoever buys.
  const { body: adults } = await tryOrder(buyer, id);
  const differing = Object.entries(await reload(seller, order)).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(adults[field as keyof typeof adults]),
  );
  expect(
    differing.map(([field]) => field).filter((field) => !/^(id|buyer|thread|time|location)|At$/.test(field)),
  ).toEqual([]);
});

test('a teen seller reads notes and reasons masked, while their writer sees no difference', async () => {
  const { id } = await listGoods(teen);
  const note = 'Call 246-555-0134 or see example.com/me';
  const { body: order } = await tryOrder(buyer, id, { note });
  expect(order.note).toBe(note);
  expect((await tryMove(buyer, order.id, 'cancelled', 'Text 5550134')).body.reason).toBe('Text 5550134');

  const { items } = await teen.call(endpoints.list, { query: { role: 'seller' } });
  expect(items).toMatchObject([{ note: 'Call [hidden] or see [hidden]', reason: 'Text [hidden]' }]);
  expect(await reload(teen, order)).toEqual(items[0]);
});
