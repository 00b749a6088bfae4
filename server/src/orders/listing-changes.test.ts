import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { notificationEndpoints } from '@social-commerce/domain/notifications/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../testing/harness';
import { listGoods, noticesAbout, orderAt, reload, SHOP_PIN, tryMove } from '../../testing/orders';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a listing leads its buyer to their open order, which says when others took the stock', async () => {
  const [seller, quick, late] = await Promise.all([server.member(), server.member(), server.member()]);
  const params = { id: (await listGoods(seller)).id };
  const order = await orderAt('placed', late, seller, params.id);
  expect(order.awaitsStock).toBe(false);
  expect((await late.call(listingEndpoints.get, { params })).openOrderId).toBe(order.id);
  expect((await quick.call(listingEndpoints.get, { params })).openOrderId).toBeNull();

  expect((await orderAt('accepted', quick, seller, params.id)).awaitsStock).toBe(false);
  expect((await reload(late, order)).awaitsStock).toBe(true);
  await seller.call(listingEndpoints.restock, { params, body: { add: 1 } });
  expect((await reload(late, order)).awaitsStock).toBe(false);

  await tryMove(late, order.id, 'cancelled');
  expect((await late.call(listingEndpoints.get, { params })).openOrderId).toBeNull();
});

test('moving the pin tells those who are about to collect, and nobody else', async () => {
  const [seller, buyer] = await Promise.all([server.member(), server.member()]);
  const params = { id: (await listGoods(seller, { quantity: 5 })).id };
  const ready = await orderAt('ready', buyer, seller, params.id);
  const placed = await orderAt('placed', buyer, seller, params.id);

  await seller.call(listingEndpoints.edit, { params, body: { price: '50' } });
  expect(await noticesAbout(server, buyer, ready)).toEqual(['Ready to pick up']);

  await seller.call(listingEndpoints.edit, { params, body: { location: { ...SHOP_PIN, lat: 13.2 } } });
  expect(await noticesAbout(server, buyer, ready)).toEqual(['The pickup place has changed']);
  expect(await noticesAbout(server, buyer, placed)).toEqual([]);
});

test('a teen hears of an order for their own listing while its words hide it from other teens', async () => {
  const [teen, buyer] = await Promise.all([server.teen(), server.member()]);
  const listing = await listGoods(teen, { title: 'Empty vodka bottle lamp' });
  expect(listing.flagged).toBe(true);

  await orderAt('placed', buyer, teen, listing.id);
  expect((await teen.call(notificationEndpoints.list, { query: {} })).items).toMatchObject([
    { title: 'New order' },
  ]);
});
