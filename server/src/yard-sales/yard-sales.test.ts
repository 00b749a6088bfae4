import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { yardSaleEndpoints as endpoints } from '@social-commerce/domain/yard-sales/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../testing/harness';
import { bid } from '../../testing/market';
import type { Member } from '../../testing/member';
import { DAY, MINUTE } from '../platform/clock';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const lots = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ title: `Box ${index}`, startBid: '5' }));

async function withStore(joining: Promise<Member>) {
  const member = await joining;
  await member.call(storeEndpoints.save, { body: { name: 'Garage' } });
  return member;
}

const publish = (seller: Member, changes: object = {}) =>
  seller.attempt(endpoints.create, {
    body: { auctionDays: 1, deliveryOptions: ['pickup'], lots: lots(3), ...changes },
  });
const listed = async (seller: Member) =>
  (await seller.call(listingEndpoints.mine, { query: { limit: 50 } })).items;

test('30 lots share their terms, close a minute apart, and are listed once when the request repeats', async () => {
  const [seller, visitor] = await Promise.all([withStore(server.member()), server.member()]);
  const { url } = await seller.upload();
  const request = {
    lots: [{ title: 'Lamp', startBid: '2.50', photoUrl: url }, ...lots(29)],
    location: { lat: 13.09751, lng: -59.61449, label: 'Bridgetown' },
    clientId: 'sitting',
  };
  const [first, again] = await Promise.all([publish(seller, request), publish(seller, request)]);
  expect(again.body.id).toBe(first.body.id);
  expect(await listed(seller)).toHaveLength(30);

  const sale = await visitor.call(endpoints.get, { params: { id: first.body.id } });
  expect(sale.lots.map((lot) => lot.title)).toEqual(request.lots.map((lot) => lot.title));
  expect(sale.lots[0]).toMatchObject({ startBid: '2.50', photoUrls: [url] });
  sale.lots.forEach((lot, index) => {
    expect(Date.parse(lot.auctionEndsAt) - Date.parse(lot.createdAt)).toBe(DAY + index * MINUTE);
    expect(lot).toMatchObject({ yardSaleId: sale.id, location: { lat: 13.098, lng: -59.614 } });
  });
});

test('each lot is an ordinary auction, with its own soft close and order', async () => {
  const [seller, buyer] = await Promise.all([withStore(server.member()), server.member()]);
  const sale = (await publish(seller)).body;
  const [first, second] = sale.lots;
  await bid(buyer, second!.id, '5');
  server.clock.set(Date.parse(first!.auctionEndsAt) - MINUTE);
  await bid(buyer, first!.id, '6');
  server.clock.set(Date.parse(second!.auctionEndsAt));
  await server.runJobs();

  const now = await buyer.call(endpoints.get, { params: { id: sale.id } });
  expect(now.lots.map((lot) => lot.status)).toEqual(['active', 'ended', 'active']);
  const orders = await buyer.call(orderEndpoints.list, { query: { role: 'buyer' } });
  expect(orders.items).toMatchObject([{ listingId: second!.id, unitPrice: '5.00' }]);
});

test('a refusal names the lot and lists nothing', async () => {
  const [seller, other] = await Promise.all([withStore(server.member()), server.member()]);
  const borrowed = { title: 'Lamp', startBid: '5', photoUrl: (await other.upload()).url };
  const refusals = [
    [{ lots: [] }, 'lots'],
    [{ lots: lots(31) }, 'lots'],
    [{ lots: [...lots(1), { title: ' ', startBid: '5' }] }, 'lots.1.title'],
    [{ lots: [...lots(1), { title: 'Lamp', startBid: '0' }] }, 'lots.1.startBid'],
    [{ lots: [...lots(2), borrowed] }, 'lots.2.photoUrl'],
    [{ auctionDays: 2 }, 'auctionDays'],
  ] as const;
  for (const [changes, field] of refusals)
    expect(Object.keys((await publish(seller, changes)).error.fields ?? {})).toEqual([field]);
  expect(await listed(seller)).toEqual([]);
  expect((await publish(other)).error.code).toBe('no_store');
});

test('a teen holds no yard sale and sees no adult lot, and a block hides the page', async () => {
  const [seller, teen, blocked] = await Promise.all([
    withStore(server.member()),
    withStore(server.teen()),
    server.member(),
  ]);
  expect((await publish(teen)).status).toBe(403);

  const rum = { title: 'Bottle of old rum', startBid: '40' };
  const params = { id: (await publish(seller, { lots: [rum, ...lots(1)] })).body.id };
  expect((await teen.call(endpoints.get, { params })).lots).toMatchObject([{ title: 'Box 0' }]);
  expect((await blocked.call(endpoints.get, { params })).lots).toHaveLength(2);
  await server.db
    .insertInto('blocks')
    .values({ blocker_id: seller.id, blocked_id: blocked.id, created_at: server.clock.now() })
    .execute();
  expect((await blocked.attempt(endpoints.get, { params })).status).toBe(404);
});
