import { listingEndpoints as endpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/harness';
import { listItem } from '../../testing/selling';

const server = await startTestServer();
afterAll(() => server.stop());
const [seller, buyer, teen] = await Promise.all([server.member(), server.member(), server.teen()]);

const edit = (id: string, body: object, as = seller) => as.attempt(endpoints.edit, { params: { id }, body });
const read = (id: string, as = buyer) => as.attempt(endpoints.get, { params: { id } });
const restock = (id: string, body: object) => seller.attempt(endpoints.restock, { params: { id }, body });
const order = (listingId: string) =>
  buyer.call(orderEndpoints.place, { body: { listingId, delivery: 'pickup' } });
const accept = (id: string) =>
  seller.call(orderEndpoints.move, { params: { id }, body: { status: 'accepted' } });

test('an edit changes only the fields that it names', async () => {
  const photoUrls = [(await seller.upload()).url, (await seller.upload()).url];
  const location = { lat: 13.097_64, lng: -59.614_21, label: 'Bridgetown' };
  const listing = await listItem(seller, { description: 'Quiet', quantity: 4, photoUrls, location });
  expect((await edit(listing.id, {})).body).toEqual(listing);

  const changes = { title: 'Ceiling fan', price: '40.00', photoUrls: [...photoUrls].reverse() };
  expect((await edit(listing.id, changes)).body).toEqual({ ...listing, ...changes });

  await edit(listing.id, { location: { lat: 13.070_81, lng: -59.543_29 } });
  expect((await read(listing.id)).body.location).toEqual({ lat: 13.071, lng: -59.543, label: '' });
  expect((await edit(listing.id, { location: null })).body.location).toBeNull();
});

test('a sale can become free and back, but never an auction', async () => {
  const { id } = await listItem(seller);
  expect((await edit(id, { type: 'free' })).body).toMatchObject({ type: 'free', price: null });
  expect((await edit(id, { price: '5' })).error.fields).toHaveProperty('price');
  expect((await edit(id, { type: 'sale' })).error.fields).toHaveProperty('price');
  expect((await edit(id, { type: 'sale', price: '5' })).body.price).toBe('5.00');
  expect((await edit(id, { type: 'auction', startBid: '5', auctionDays: 1 })).error.code).toBe('type_fixed');
});

test.each([
  ['title', { title: ' ' }],
  ['price', { price: null }],
  ['quantity', { quantity: -1 }],
  ['startBid', { startBid: '5' }],
  ['photoUrls', { photoUrls: [(await buyer.upload()).url] }],
])('an edit with a bad %s changes nothing', async (field, changes) => {
  const listing = await listItem(seller);
  const { status, error } = await edit(listing.id, { description: 'Changed', ...changes });
  expect([status, Object.keys(error.fields)]).toEqual([422, [field]]);
  expect((await read(listing.id, seller)).body).toEqual(listing);
});

test('only the seller changes a listing', async () => {
  const params = { id: (await listItem(seller)).id };
  const answers = await Promise.all([
    edit(params.id, { title: 'Mine' }, buyer),
    buyer.attempt(endpoints.remove, { params }),
    buyer.attempt(endpoints.restock, { params, body: { add: 1 } }),
    buyer.attempt(endpoints.addNote, { params, body: { text: 'Mine' } }),
    buyer.attempt(endpoints.relist, { params }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
});

test.each([
  { type: 'auction', startBid: '5', auctionDays: 1 },
  { deliveryOptions: ['shipping'] },
  { category: 'blades' },
])('a teen cannot edit their way to %o', async (changes) => {
  const { id } = await listItem(teen);
  expect(await edit(id, changes, teen)).toMatchObject({ status: 403, error: { code: 'adults_only' } });
});

test('the stock decides whether a listing is sold out', async () => {
  const { id } = await listItem(seller);
  expect((await edit(id, { quantity: 0 })).body.status).toBe('sold_out');
  expect((await edit(id, { title: 'Old fan' })).body.status).toBe('sold_out');
  expect((await restock(id, { add: 3 })).body).toMatchObject({ status: 'active', quantity: 3 });
  expect((await restock(id, { add: 999_998 })).error.fields).toHaveProperty('add');
});

test('a repeated restock counts once, and loses no sale made at the same time', async () => {
  const { id } = await listItem(seller);
  const placed = await order(id);
  const again = { add: 5, clientId: 'one' };
  await Promise.all([restock(id, again), accept(placed.id), restock(id, again), edit(id, { title: 'Fans' })]);
  expect((await read(id)).body).toMatchObject({ quantity: 5, status: 'active', title: 'Fans' });
});

test('a removed listing is gone for everyone, while its order carries on', async () => {
  const { id } = await listItem(seller);
  const placed = await order(id);
  expect((await seller.call(endpoints.remove, { params: { id } })).status).toBe('removed');
  expect((await accept(placed.id)).status).toBe('accepted');

  const answers = await Promise.all([
    read(id),
    read(id, seller),
    edit(id, { quantity: 2 }),
    restock(id, { add: 1 }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('words for adult goods hide a listing from teens until they are edited out', async () => {
  const { id, flagged } = await listItem(seller, { description: 'Comes with a bottle of RUM' });
  expect(flagged).toBe(true);
  expect((await read(id, teen)).status).toBe(404);
  expect((await read(id)).body.flagged).toBe(false);

  await edit(id, { description: 'Comes with a drum' });
  expect((await read(id, teen)).status).toBe(200);
  await edit(id, { title: 'Vape' });
  expect((await read(id, teen)).status).toBe(404);
});

test('moving adult goods out of their category flags them', async () => {
  const { id, flagged } = await listItem(seller, { title: 'Old rum', category: 'alcohol' });
  expect(flagged).toBe(false);
  expect((await edit(id, { category: 'food' })).body.flagged).toBe(true);
  expect((await edit(id, { price: '9' })).body.flagged).toBe(true);
});

test('a cleared flag stays cleared until an edit names something new', async () => {
  const { id } = await listItem(seller, { title: 'Shiraz rug' });
  await server.db.updateTable('listings').set({ flagged: false }).where('id', '=', id).execute();
  expect((await edit(id, { title: 'Large shiraz wool rug' })).body.flagged).toBe(false);
  expect((await edit(id, { description: 'And a merlot' })).body.flagged).toBe(true);
});

test('listings from before the word lists are read once', async () => {
  const ids = [(await listItem(seller, { title: 'Gin' })).id, (await listItem(seller)).id];
  const rows = server.db.updateTable('listings').where('id', 'in', ids);
  const teenGets = async () =>
    (await Promise.all(ids.map((id) => read(id, teen)))).map(({ status }) => status);

  await rows.set({ flagged: false, text_checked: false }).execute();
  await server.runJobs();
  expect(await teenGets()).toEqual([404, 200]);

  await rows.set({ flagged: false }).execute();
  await server.runJobs();
  expect(await teenGets()).toEqual([200, 200]);
});
