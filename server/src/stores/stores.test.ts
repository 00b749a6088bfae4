import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { listAuction } from '../../testing/market';
import { listItem, sell } from '../../testing/selling';
import { DAY } from '../platform/clock';

const server = await startTestServer();
afterAll(() => server.stop());

test('a member has one store, and a change keeps the fields left out', async () => {
  const owner = await server.member();
  expect((await owner.attempt(storeEndpoints.mine)).status).toBe(404);
  const opened = await owner.call(storeEndpoints.save, { body: { name: 'Oistins Finds' } });
  expect(opened).toMatchObject({ ownerId: owner.id, currency: 'BBD', description: '', logoUrl: null });

  const details = { description: 'Old furniture', logoUrl: (await owner.upload()).url };
  await owner.call(storeEndpoints.save, { body: { name: 'Oistins Finds', currency: ' usd ', ...details } });
  await owner.call(storeEndpoints.save, { body: { name: 'Bay Finds' } });
  expect(await owner.call(storeEndpoints.mine)).toEqual({
    ...opened,
    ...details,
    name: 'Bay Finds',
    currency: 'USD',
  });

  const cleared = await owner.call(storeEndpoints.save, { body: { name: 'Bay Finds', logoUrl: null } });
  expect(cleared.logoUrl).toBeNull();
});

test("another member's picture cannot be the logo", async () => {
  const [owner, other] = await Promise.all([server.member(), server.member()]);
  const body = { name: 'Bay Finds', logoUrl: (await other.upload()).url };
  const { status, error } = await owner.attempt(storeEndpoints.save, { body });
  expect(status).toBe(422);
  expect(error.fields).toHaveProperty('logoUrl');
});

test('the public page shows each visitor only what is on offer to them', async () => {
  const [owner, adult, teen, blocked] = await Promise.all([
    server.member(),
    server.member(),
    server.teen(),
    server.member(),
  ]);
  const location = { lat: 13.097_64, lng: -59.614_21 };
  const fan = await listItem(owner, { location });
  const rum = await listItem(owner, { title: 'Rum' });
  const knife = await listItem(owner, { category: 'blades' });
  await owner.call(listingEndpoints.edit, {
    params: { id: (await listItem(owner)).id },
    body: { quantity: 0 },
  });
  await server.db
    .insertInto('blocks')
    .values({ blocker_id: owner.id, blocked_id: blocked.id, created_at: new Date() })
    .execute();
  const call = { params: { id: fan.storeId }, query: {} };

  expect(await adult.call(storeEndpoints.get, call)).toMatchObject({
    owner: { id: owner.id },
    record: { rating: null, completedSales: 0 },
  });
  expect((await adult.call(storeEndpoints.listings, call)).items.map(({ id }) => id)).toEqual([
    knife.id,
    rum.id,
    fan.id,
  ]);
  expect((await teen.call(storeEndpoints.listings, call)).items).toMatchObject([
    { id: fan.id, location: { lat: 13.098, lng: -59.614 } },
  ]);
  expect((await blocked.attempt(storeEndpoints.get, call)).status).toBe(404);
  expect((await blocked.attempt(storeEndpoints.listings, call)).status).toBe(404);
});

test('the overview counts what needs doing, and sales by week and currency', async () => {
  const [owner, buyer] = await Promise.all([server.member(), server.member()]);
  const fans = await listItem(owner, { quantity: 9 });
  await sell(owner, buyer, fans.id, { qty: 2 });
  server.clock.advance(12 * 7 * DAY);
  await sell(owner, buyer, fans.id, { qty: 3 });
  server.clock.advance(8 * DAY);
  await owner.call(storeEndpoints.save, { body: { name: 'Bay Finds', currency: 'USD' } });
  const boats = await listItem(owner, { price: '9999999.99', quantity: 1_000_000 });
  await sell(owner, buyer, boats.id, { qty: 1_000_000 });
  await sell(owner, buyer, fans.id, { steps: ['accepted'] });
  await sell(owner, buyer, fans.id, { steps: [] });
  await sell(owner, buyer, fans.id, { steps: ['accepted', 'ready'] });
  await sell(owner, buyer, fans.id, { steps: ['accepted', 'ready'] });
  const ending = await listAuction(owner);
  await listAuction(owner, { auctionDays: 3 });

  const overview = await owner.call(storeEndpoints.overview);
  expect(overview).toMatchObject({
    ordersToAccept: 1,
    ordersToGetReady: 1,
    ordersToHandOver: 2,
    shelves: { active: 3, ending: 1, sold_out: 1, ended: 0 },
    takings: [
      { currency: 'BBD', amount: '136.50' },
      { currency: 'USD', amount: '9999999990000.00' },
    ],
  });
  expect(overview.weeks.map(({ sales }) => sales)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1]);
  expect((await owner.call(listingEndpoints.mine, { query: { shelf: 'ending' } })).items).toMatchObject([
    { id: ending.id },
  ]);
  expect((await owner.call(listingEndpoints.mine, { query: { shelf: 'sold_out' } })).items).toMatchObject([
    { id: boats.id },
  ]);
  expect(
    (await buyer.call(listingEndpoints.get, { params: { id: fans.id } })).sellerRecord.completedSales,
  ).toBe(3);
});
