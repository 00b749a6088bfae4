import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import { promotionEndpoints as endpoints } from '@social-commerce/domain/promotions/endpoints';
import { searchEndpoints } from '@social-commerce/domain/search/endpoints';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { everyItem } from '../../testing/pages';
import { about, follow } from '../../testing/people';
import { publish, publishReel } from '../../testing/posts';
import { adsIn, adsInHome, runAd, sendEvent, tryPromote } from '../../testing/promotions';
import { listItem, sell } from '../../testing/selling';
import { DAY, HOUR, MINUTE } from '../platform/clock';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => server.db.deleteFrom('promotions').execute());
server.clock.set('2030-03-04T14:00:00Z');

const [moderator, author, owner] = await Promise.all([server.moderator(), server.member(), server.member()]);
for (let n = 0; n < 32; n++) await publish(author, `Post ${n}`);

/** A member whose Home has four slots. */
async function newReader(joining = server.member()) {
  const reader = await joining;
  await follow(reader, author);
  return reader;
}
const idsInHome = async (reader: Member) => (await adsInHome(reader)).map(({ id }) => id);
const postAd = async (terms = {}, by = owner) =>
  runAd(by, moderator, 'post', (await publish(by, 'Ad')).id, terms);
const stats = async (ad: { id: string }) => (await owner.call(endpoints.get, about(ad))).stats;

test('the card follows the 8th item, even the last, and even in the Home of its owner', async () => {
  const member = await server.member();
  const ad = await postAd({}, member);
  await tryPromote(owner, 'post', (await publish(owner, 'Still pending')).id);
  for (let n = 0; n < 6; n++) await publish(member, 'More');
  expect(await idsInHome(member)).toEqual([]);
  await publish(member, 'Eighth');
  const { items } = await member.call(postEndpoints.feed, { query: {} });
  expect(items).toHaveLength(9);
  expect(items[8]).toMatchObject({
    kind: 'sponsored',
    promotion: { id: ad.id, advertiser: { id: member.id }, preview: { text: 'Ad' }, endsAt: ad.endsAt },
  });
  expect(adsIn(items)).toMatchObject([{ tier: 'small', days: 7, status: 'active', startsAt: ad.startsAt }]);
});

test.each([3, 8, 20])(
  'with pages of %i, slots are counted across pages and neighbours differ',
  async (limit) => {
    await postAd({ tier: 'large' });
    await postAd();
    const reader = await newReader();
    const items = await everyItem((query) => reader.call(postEndpoints.feed, { query }), limit);
    expect(items.flatMap((item, place) => (item.kind === 'sponsored' ? [place] : []))).toEqual([
      8, 17, 26, 35,
    ]);
    const [one, two, ...rest] = adsIn(items).map(({ id }) => id);
    expect(one).not.toBe(two);
    expect(rest).toEqual([one, two]);
  },
);

test("each kind of target has its card, and an auction's is live and keeps its secrets", async () => {
  const [reader, bidder] = [await newReader(), await server.member()];
  const lot = await listAuction(owner, { location: { lat: 13.097512, lng: -59.616734, label: 'Cheapside' } });
  const previews = [];
  for (const [type, id] of [
    ['reel', (await publishReel(owner, 'Watch')).id],
    ['store', lot.storeId],
    ['listing', lot.id],
  ] as const) {
    const ad = await runAd(owner, moderator, type, id);
    await bidder.call(auctionEndpoints.bid, { ...about(lot), body: { maxAmount: '900' } });
    previews.push((await adsInHome(reader))[0]?.preview);
    await reader.call(endpoints.hide, about(ad));
  }
  const listing = {
    highBid: '50.00',
    highBidderId: null,
    viewer: { maxAmount: null },
    location: { lat: 13.098 },
  };
  expect(previews).toMatchObject([{ type: 'reel', caption: 'Watch' }, { name: 'Test store' }, { listing }]);
});

test('whatever is not eligible is never served', async () => {
  const [reader, seller] = [await newReader(), await server.member()];
  const [post, reel, listing] = [
    await publish(seller, 'Ad'),
    await publishReel(seller),
    await listItem(seller),
  ];
  const ads = [
    await runAd(seller, moderator, 'post', post.id),
    await runAd(seller, moderator, 'reel', reel.id),
    await runAd(seller, moderator, 'listing', listing.id),
    await runAd(seller, moderator, 'store', listing.storeId),
  ];
  const standby = await postAd();
  const onlyStandby = async () => expect(await idsInHome(reader)).toEqual(Array(4).fill(standby.id));

  for (const [blocker, blocked] of [
    [reader, seller],
    [seller, reader],
  ] as const) {
    await blocker.call(peopleEndpoints.block, about(blocked));
    await onlyStandby();
    await blocker.call(peopleEndpoints.unblock, about(blocked));
  }
  const account = server.db.updateTable('users').where('id', '=', seller.id);
  await account.set({ status: 'suspended' }).execute();
  await onlyStandby();
  await account.set({ status: 'active' }).execute();

  for (const ad of ads) await reader.call(endpoints.hide, about(ad));
  await onlyStandby();
  for (const ad of ads) await reader.call(endpoints.unhide, about(ad));
  expect(new Set(await idsInHome(reader)).size).toBeGreaterThan(1);

  const hidden = { posts: post, reels: reel, listings: listing, promotions: ads[3]! };
  for (const [table, { id }] of Object.entries(hidden))
    await sql`update ${sql.table(table)} set hidden = true where id = ${id}`.execute(server.db);
  await onlyStandby();
  for (const ad of ads) expect((await seller.call(endpoints.get, about(ad))).underReview).toBe(true);
});

test('an ad that a reader hid stays hidden from them when it is run again', async () => {
  const [reader, other] = [await newReader(), await newReader()];
  const first = await postAd();
  await reader.call(endpoints.hide, about(first));
  await owner.call(endpoints.stop, about(first));
  const again = await runAd(owner, moderator, 'post', first.targetId);
  expect(await idsInHome(other)).toContain(again.id);
  expect(await idsInHome(reader)).toEqual([]);
});

test('an edit, a sale or the clock stops an ad at once, with no job', async () => {
  const reader = await newReader();
  const [edited, sold, lot] = [await listItem(owner), await listItem(owner), await listAuction(owner)];
  for (const { id } of [edited, sold, lot]) await runAd(owner, moderator, 'listing', id);
  await postAd({ days: 1 });
  await owner.call(listingEndpoints.edit, { ...about(edited), body: { description: 'Not reviewed' } });
  await sell(owner, reader, sold.id, { steps: ['accepted'] });
  expect((await adsInHome(reader)).filter(({ targetId }) => [edited.id, sold.id].includes(targetId))).toEqual(
    [],
  );
  server.clock.advance(DAY + MINUTE);
  expect(await idsInHome(reader)).toEqual([]);
});

test('after 3 views it gives way for the day, but still fills a slot that would be empty', async () => {
  const reader = await newReader();
  const seen = await postAd({ tier: 'large' });
  for (const card of (await adsInHome(reader)).slice(0, 3)) await sendEvent(reader, card, 'view');
  expect(await idsInHome(reader)).toEqual(Array(4).fill(seen.id));
  await postAd();
  await postAd();
  const manySlots = async () => (await Promise.all([1, 2, 3, 4].map(() => idsInHome(reader)))).flat();
  expect(await manySlots()).not.toContain(seen.id);
  server.clock.advance(DAY);
  expect(await manySlots()).toContain(seen.id);
});

test('a teen gets only what was marked for teens, never adult goods, and a teen may advertise', async () => {
  const [teen, teenSeller] = [await newReader(server.teen()), await server.teen()];
  const adult = await postAd();
  const rum = await listItem(owner, { title: 'Old rum' });
  const rumAd = await runAd(owner, moderator, 'listing', rum.id, { teenSafe: true });
  expect(await idsInHome(teen)).toEqual([]);
  for (const ad of [adult, rumAd]) expect((await teen.attempt(endpoints.hide, about(ad))).status).toBe(404);
  const safe = await runAd(teenSeller, moderator, 'listing', (await listItem(teenSeller)).id, {
    teenSafe: true,
  });
  expect(await idsInHome(teen)).toEqual(Array(4).fill(safe.id));
});

test('the Market shows only promoted listings that match its filters', async () => {
  const [reader, teen] = [await server.member(), await server.teen()];
  const location = { lat: 13.1, lng: -59.6, label: 'Town' };
  for (let n = 0; n < 8; n++) await listItem(author, { title: 'Steel pan', category: 'music', location });
  const market = async (query: object, by = reader) =>
    adsIn((await by.attempt(searchEndpoints.browse, { query: { limit: 8, ...query } })).body.items).map(
      ({ id }) => id,
    );
  const filters = [
    { q: 'steel pans' },
    { category: 'music' },
    { minPrice: '45' },
    { ...location, radiusKm: 2 },
  ];
  await postAd({ tier: 'large' });
  expect(await market({})).toEqual([]);

  const lamp = await listItem(owner, { title: 'Lamp', price: '10', location: { ...location, lat: 13.3 } });
  const lampAd = await runAd(owner, moderator, 'listing', lamp.id);
  expect(await market({})).toEqual([lampAd.id]);
  expect(await market({ sort: 'price' })).toEqual([lampAd.id]);
  for (const query of filters) expect(await market(query)).toEqual([]);

  const pan = await listItem(owner, { title: 'Tenor steel pan', category: 'music', location });
  const panAd = await runAd(owner, moderator, 'listing', pan.id, { teenSafe: true });
  for (const query of filters) expect(await market(query)).toEqual([panAd.id]);
  expect(await market({ category: 'music' }, teen)).toEqual([panAd.id]);
  expect(await market({ ...location, radiusKm: 2 }, teen)).toEqual([]);
});

test('a failure in serving leaves the feed whole', async () => {
  const reader = await newReader();
  await postAd();
  const logged = vi.spyOn(server.context.log, 'error').mockImplementation(() => {});
  await sql`alter table hidden_promotions rename to mislaid`.execute(server.db);
  const { body } = await reader.attempt(postEndpoints.feed, { query: { limit: 50 } });
  await sql`alter table mislaid rename to hidden_promotions`.execute(server.db);
  expect(body.items.map(({ kind }) => kind)).toEqual(Array(32).fill('post'));
  expect(logged).toHaveBeenCalledOnce();
  logged.mockRestore();
});

test("a card counts one view and one tap, from its own reader, and never the owner's", async () => {
  const [reader, stranger] = [await newReader(), await newReader()];
  const ad = await postAd({ days: 1 });
  const [first, second, late] = await adsInHome(reader);
  const repeats = await Promise.all(
    [1, 2, 3].flatMap(() => [sendEvent(reader, first, 'view'), sendEvent(reader, first, 'tap')]),
  );
  expect(repeats.map(({ status }) => status)).toEqual(Array(6).fill(204));
  await sendEvent(reader, second, 'view');

  const token = late!.viewToken;
  expect((await sendEvent(stranger, late, 'view')).status).toBe(422);
  for (const viewToken of [
    '',
    ad.id,
    `${token}.x`,
    token.toUpperCase(),
    token.replace(/\.[^.]+\./, `.${ad.id}.`),
  ])
    expect((await sendEvent(reader, { viewToken }, 'view')).status).toBe(422);
  await follow(owner, author);
  expect((await sendEvent(owner, (await adsInHome(owner))[0], 'view')).status).toBe(204);
  await sendEvent(stranger, (await adsInHome(stranger))[0], 'view');
  expect(await stats(ad)).toEqual({ views: 3, reach: 2, taps: 1 });

  await server.db.deleteFrom('users').where('id', '=', stranger.id).execute();
  server.clock.advance(2 * DAY + MINUTE);
  expect((await sendEvent(reader, late, 'view')).status).toBe(409);
  expect(await stats(ad)).toEqual({ views: 3, reach: 2, taps: 1 });
});

test('results count what came within a day of a tap, once, by local day', async () => {
  server.clock.set('2030-06-02T02:00:00Z');
  const [keen, slow, untouched, seller] = await Promise.all([
    newReader(),
    newReader(),
    newReader(),
    server.member(),
  ]);
  const [lot, fan] = [await listAuction(seller, { auctionDays: 7 }), await listItem(seller, { quantity: 9 })];
  const lotAd = await runAd(seller, moderator, 'listing', lot.id);
  const storeAd = await runAd(seller, moderator, 'store', lot.storeId);
  await sell(seller, keen, fan.id, { steps: [] });
  for (const reader of [keen, slow])
    for (const card of await adsInHome(reader))
      await Promise.all([sendEvent(reader, card, 'view'), sendEvent(reader, card, 'tap')]);

  server.clock.advance(23 * HOUR);
  await bid(untouched, lot.id, '50');
  await bid(keen, lot.id, '60');
  await keen.call(auctionEndpoints.bid, { ...about(lot), body: { maxAmount: '70' } });
  await sell(seller, keen, fan.id, { steps: [] });
  await follow(keen, seller);
  server.clock.advance(25 * HOUR);
  await bid(slow, lot.id, '100');
  await follow(slow, seller);
  for (const card of await adsInHome(keen)) await sendEvent(keen, card, 'view');

  const none = { views: 0, reach: 0, taps: 0, bids: 0, orders: 0, follows: 0 };
  const firstDay = { views: 4, reach: 2, taps: 4, bids: 1, orders: 1, follows: 1 };
  expect(await seller.call(endpoints.results, about(storeAd))).toEqual({
    totals: { ...firstDay, views: 6 },
    days: [
      { date: '2030-06-01', ...firstDay },
      { date: '2030-06-02', ...none },
      { date: '2030-06-03', ...none, views: 2 },
    ],
  });
  expect((await seller.call(endpoints.results, about(lotAd))).totals).toEqual({
    ...firstDay,
    views: 6,
    orders: 0,
  });
});

test.runIf(!server.context.isEmbedded)('two processes serve, count and end a promotion as one', async () => {
  const second = await startTestServer({ settings: server.storage, clock: server.clock });
  try {
    const here = await newReader();
    const there = await here.signInAgain(second.url);
    expect(await idsInHome(there)).toEqual([]);
    const ad = await postAd({ days: 1 });
    await expect.poll(() => idsInHome(there)).toContain(ad.id);
    const [card] = await adsInHome(there);
    await Promise.all([sendEvent(here, card, 'view'), sendEvent(there, card, 'view')]);
    expect(await stats(ad)).toEqual({ views: 1, reach: 1, taps: 0 });

    server.clock.advance(DAY);
    await Promise.all([server.runJobs(), second.runJobs()]);
    const told = await server.db
      .selectFrom('notifications')
      .select('title')
      .where('target_id', '=', ad.id)
      .execute();
    expect(told).toHaveLength(2);
  } finally {
    await second.stop();
  }
});
