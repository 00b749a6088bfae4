import { listingEndpoints as endpoints } from '@social-commerce/domain/listings/endpoints';
import { searchEndpoints } from '@social-commerce/domain/search/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';

const server = await startTestServer();
afterAll(() => server.stop());

async function withStore(joining = server.member()) {
  const member = await joining;
  await member.call(storeEndpoints.save, { body: { name: 'Bay Finds' } });
  return member;
}

const [seller, teen, buyer] = await Promise.all([withStore(), withStore(server.teen()), server.member()]);

function list(member: Member, changes: object = {}) {
  const sale = { type: 'sale', title: 'Fan', category: 'home', deliveryOptions: ['pickup'], price: '45.50' };
  return member.attempt(endpoints.create, { body: { ...sale, ...changes } });
}

async function browse(member: Member, query: object) {
  const { body } = await member.attempt(searchEndpoints.browse, { query });
  return {
    ids: body.items.flatMap((item) => (item.kind === 'listing' ? [item.listing.id] : [])),
    cursor: body.nextCursor,
  };
}

test('listing needs a store', async () => {
  expect(await list(buyer)).toMatchObject({ status: 409, error: { code: 'no_store' } });
});

test('an auction keeps its photos in order, and ends after its days', async () => {
  const photoUrls = [(await seller.upload()).url, (await seller.upload()).url].reverse();
  const auction = await listAuction(seller, { photoUrls, auctionDays: 3 });
  expect(auction).toMatchObject({ photoUrls, startBid: '50.00', minimumBid: '50.00', highBid: null });
  expect(Date.parse(auction.auctionEndsAt) - Date.parse(auction.createdAt)).toBe(3 * 86_400_000);
});

test('a listing keeps the currency that it was made in', async () => {
  const owner = await withStore();
  const first = (await list(owner)).body;
  await owner.call(storeEndpoints.save, { body: { name: 'Bay Finds', currency: 'USD' } });
  const second = (await list(owner)).body;
  expect((await owner.call(endpoints.mine, { query: {} })).items).toMatchObject([
    { id: second.id, currency: 'USD', price: '45.50' },
    { id: first.id, currency: 'BBD', price: '45.50' },
  ]);
});

test('a repeated request makes one listing', async () => {
  const repeated = { category: 'tools', clientId: crypto.randomUUID() };
  const [first, second] = await Promise.all([list(seller, repeated), list(seller, repeated)]);
  expect(second.body.id).toBe(first.body.id);
  expect((await browse(buyer, { category: 'tools' })).ids).toEqual([first.body.id]);
});

test('only the seller gets the exact pin', async () => {
  const location = { lat: 13.097_64, lng: -59.614_21, label: 'Bridgetown' };
  const { body } = await list(seller, { location });
  expect(body).toMatchObject({ location, locationIsExact: true });
  expect(await buyer.call(endpoints.get, { params: { id: body.id } })).toMatchObject({
    location: { lat: 13.098, lng: -59.614 },
    locationIsExact: false,
  });
});

test('the market pages newest first, and filters by type', async () => {
  const ids = [];
  for (const type of ['sale', 'trade', 'free'])
    ids.unshift((await list(seller, { category: 'books', type })).body.id);
  const first = await browse(buyer, { category: 'books', limit: 2 });
  expect(first.ids).toEqual(ids.slice(0, 2));
  expect(await browse(buyer, { category: 'books', cursor: first.cursor })).toEqual({
    ids: [ids[2]],
    cursor: null,
  });
  expect((await browse(buyer, { category: 'books', type: 'trade' })).ids).toEqual([ids[1]]);
});

test.each([
  { type: 'auction', startBid: '5', auctionDays: 1 },
  { deliveryOptions: ['pickup', 'shipping'] },
  { deliveryOptions: ['local_delivery'] },
  { category: 'alcohol' },
])('a teen cannot list %o', async (changes) => {
  expect(await list(teen, changes)).toMatchObject({ status: 403, error: { code: 'adults_only' } });
});

test('a teen sells for pickup, and never sees adult goods', async () => {
  expect((await list(teen)).status).toBe(201);
  const { id } = (await list(seller, { category: 'blades' })).body;
  expect((await browse(buyer, { category: 'blades' })).ids).toEqual([id]);
  expect((await browse(teen, {})).ids).not.toContain(id);
  expect((await teen.attempt(endpoints.get, { params: { id } })).status).toBe(404);
});

test.each([
  ['title', { title: '   ' }],
  ['price', { price: '0' }],
  ['price', { price: 45.5 }],
  ['quantity', { quantity: 2 ** 31 }],
  ['deliveryOptions', { deliveryOptions: [] }],
  ['auctionDays', { type: 'auction', startBid: '5', auctionDays: 2 }],
  ['photoUrls', { photoUrls: [(await buyer.upload()).url] }],
])('a bad %s is named in the refusal', async (field, changes) => {
  const { status, error } = await list(seller, changes);
  expect(status).toBe(422);
  expect(error.fields).toHaveProperty(field);
});
