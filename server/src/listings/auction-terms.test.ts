import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { listingEndpoints as endpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import { DAY, HOUR } from '../platform/clock';

const server = await startTestServer();
afterAll(() => server.stop());
const [seller, ann, bo, teen] = await Promise.all([
  server.member(),
  server.member(),
  server.member(),
  server.teen(),
]);

const edit = (id: string, body: object) => seller.attempt(endpoints.edit, { params: { id }, body });
const read = (id: string, as = seller) => as.attempt(endpoints.get, { params: { id } });
const note = (id: string, text: string, clientId?: string) =>
  seller.attempt(endpoints.addNote, { params: { id }, body: { text, clientId } });
const relist = (id: string, clientId?: string, as = seller) =>
  as.attempt(endpoints.relist, { params: { id }, body: { clientId } });
const remove = (id: string) => seller.attempt(endpoints.remove, { params: { id } });

async function pass(spanMs: number) {
  server.clock.advance(spanMs);
  await server.runJobs();
}

test('before a bid the terms can change, and watchers hear of it', async () => {
  const auction = await listAuction(seller, { buyNowPrice: '200' });
  const socket = await ann.socket();
  socket.send({ type: 'auction.watch', listingId: auction.id });
  await socket.next('auction.bid');

  const { body } = await edit(auction.id, { startBid: '70', auctionDays: 3 });
  expect(Date.parse(body.auctionEndsAt) - Date.parse(auction.createdAt)).toBe(3 * DAY);
  expect(await socket.next('auction.bid')).toMatchObject({ minimumBid: '70.00', buyNowPrice: '200.00' });

  expect((await edit(auction.id, { startBid: '200' })).error.fields).toHaveProperty('buyNowPrice');
  expect((await edit(auction.id, { quantity: 2 })).error.fields).toHaveProperty('quantity');
  expect((await edit(auction.id, { buyNowPrice: null })).body.buyNowPrice).toBeNull();
  await pass(DAY - HOUR / 2);
  expect((await edit(auction.id, { auctionDays: 1 })).error.fields).toHaveProperty('auctionDays');
});

test('the first bid freezes all but more photos', async () => {
  const [first, second] = [(await seller.upload()).url, (await seller.upload()).url];
  const { id, title } = await listAuction(seller, { photoUrls: [first] });
  await bid(ann, id, '50');

  const frozen = [
    { title: 'Pine chair' },
    { startBid: '60' },
    { buyNowPrice: '90' },
    { auctionDays: 7 },
    { deliveryOptions: ['shipping'] },
    { location: { lat: 13, lng: -59 } },
    { photoUrls: [] },
    { photoUrls: [second, first] },
  ];
  for (const changes of frozen) expect((await edit(id, changes)).error.code).toBe('terms_frozen');
  expect((await remove(id)).error.code).toBe('has_bids');
  expect((await edit(id, { title, startBid: '50', photoUrls: [first, second] })).body).toMatchObject({
    photoUrls: [first, second],
    highBid: '50.00',
  });
});

test('of an edit and a first bid at once, only one stands', async () => {
  const auctions = await Promise.all(Array.from({ length: 8 }, () => listAuction(seller)));
  for (const { id } of auctions) {
    const answers = await Promise.all([edit(id, { startBid: '80' }), bid(ann, id, '50')]);
    expect(answers.filter(({ status }) => status === 409)).toHaveLength(1);
  }
});

test('notes are dated, in order, counted once and read for adult goods', async () => {
  const { id } = await listAuction(seller);
  await Promise.all([note(id, ' One leg is loose ', 'a'), note(id, 'One leg is loose', 'a')]);
  await pass(HOUR);
  expect((await read(id, teen)).status).toBe(200);
  await note(id, 'The winner gets a flask of rum');

  const { notes } = (await read(id, ann)).body;
  expect(notes.map(({ text }) => text)).toEqual(['One leg is loose', 'The winner gets a flask of rum']);
  expect(Date.parse(notes[1].createdAt) - Date.parse(notes[0].createdAt)).toBeGreaterThanOrEqual(HOUR);
  expect((await read(id, teen)).status).toBe(404);
  await bid(ann, id, '50');
  expect((await note(id, 'The rum is unopened')).status).toBe(201);
  expect((await edit(id, { photoUrls: [(await seller.upload()).url] })).body.flagged).toBe(true);

  server.clock.advance(DAY);
  expect((await note(id, 'Too late')).error.code).toBe('auction_ended');
  expect((await edit(id, {})).error.code).toBe('auction_ended');
});

test('an unsold auction relists once, on its own terms and in its own currency', async () => {
  const photoUrls = [(await seller.upload()).url];
  const location = { lat: 13.097_64, lng: -59.614_21, label: 'Bridgetown' };
  const old = await listAuction(seller, { photoUrls, location, buyNowPrice: '90' });
  await note(old.id, 'Now with rum');
  expect((await relist(old.id)).error.code).toBe('not_unsold');
  await pass(DAY);
  await seller.call(storeEndpoints.save, { body: { name: 'Test store', currency: 'USD' } });
  expect([(await read(old.id)).body.canRelist, (await read(old.id, ann)).body.canRelist]).toEqual([
    true,
    false,
  ]);

  const [first, repeat] = await Promise.all([relist(old.id, 'a'), relist(old.id, 'a')]);
  expect(repeat.body.id).toBe(first.body.id);
  expect(first.body).toMatchObject({
    status: 'active',
    currency: 'BBD',
    buyNowPrice: '90.00',
    photoUrls,
    location,
    notes: [{ text: 'Now with rum' }],
    flagged: true,
  });
  expect(Date.parse(first.body.auctionEndsAt) - Date.parse(first.body.createdAt)).toBe(DAY);
  expect((await relist(old.id, 'b')).error.code).toBe('already_relisted');
  expect((await read(old.id)).body).toMatchObject({ canRelist: false, relistedAsId: first.body.id });

  await seller.call(endpoints.remove, { params: { id: first.body.id } });
  expect((await relist(old.id, 'a')).error.code).toBe('already_removed');
});

test('a lot is never both relisted and promised to a bidder', async () => {
  const { id } = await listAuction(seller);
  const params = { id };
  await bid(ann, id, '50');
  await bid(bo, id, '60');
  await pass(DAY);
  expect((await relist(id)).error.code).toBe('not_unsold');

  const { items } = await bo.call(orderEndpoints.list, { query: { role: 'buyer' } });
  await bo.call(orderEndpoints.move, { params: { id: items[0].id }, body: { status: 'cancelled' } });
  await seller.call(auctionEndpoints.offerSecondChance, { params, body: {} });
  expect((await relist(id)).error.code).toBe('not_unsold');
  expect((await remove(id)).error.code).toBe('offer_open');
  await pass(DAY);
  expect((await relist(id)).status).toBe(201);
});

test('a relisted lot takes no second chance', async () => {
  const { id } = await listAuction(seller);
  await bid(ann, id, '50');
  await bid(bo, id, '60');
  await pass(DAY);
  const { items } = await bo.call(orderEndpoints.list, { query: { role: 'buyer' } });
  await bo.call(orderEndpoints.move, { params: { id: items[0].id }, body: { status: 'cancelled' } });
  expect((await relist(id)).status).toBe(201);
  expect(
    (await seller.attempt(auctionEndpoints.offerSecondChance, { params: { id }, body: {} })).status,
  ).toBe(409);
});

test('relisting is no way round a review, or round the age limit', async () => {
  const owner = await server.member();
  const [hidden, open] = [await listAuction(seller), await listAuction(owner)];
  await pass(DAY);
  await server.db.updateTable('listings').set({ hidden: true }).where('id', '=', hidden.id).execute();
  expect((await relist(hidden.id)).error.code).toBe('under_review');

  await server.db
    .updateTable('users')
    .set({ birth_date: teen.user.birthDate })
    .where('id', '=', owner.id)
    .execute();
  server.context.bus.publish({ type: 'access.changed', userId: owner.id });
  expect((await read(open.id, owner)).body.canRelist).toBe(false);
  expect((await relist(open.id, undefined, owner)).error.code).toBe('adults_only');
});

test('a removed auction takes no bids', async () => {
  const { id } = await listAuction(seller);
  expect((await remove(id)).status).toBe(200);
  expect((await bid(ann, id, '50')).status).toBe(404);
});
