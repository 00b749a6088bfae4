import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { watchlistEndpoints as endpoints, type BidList } from '@social-commerce/domain/watchlist/endpoints';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { DAY, HOUR, MINUTE } from '../platform/clock';

let server: TestServer;
let seller: Member;
beforeAll(async () => {
  server = await startTestServer();
  seller = await server.member();
});
afterAll(() => server.stop());

const watch = (member: Member, id: string) => member.attempt(endpoints.watch, { params: { id } });
const watched = async (member: Member) =>
  (await member.call(endpoints.watched, { query: {} })).items.map((item) => item.listing.id);
const myBids = async (member: Member, list: BidList) =>
  (await member.call(endpoints.myBids, { query: { list } })).items;
const reminders = async (member: Member) => (await member.call(endpoints.reminders)).items;
const block = (blocker: Member, blocked: Member) =>
  server.db
    .insertInto('blocks')
    .values({ blocker_id: blocker.id, blocked_id: blocked.id, created_at: server.clock.now() })
    .execute();
const endingNotices = (listingId: string) =>
  server.db
    .selectFrom('notifications')
    .select(['user_id', 'created_at'])
    .where('kind', '=', 'auction_ending')
    .where('listing_id', '=', listingId)
    .orderBy('user_id')
    .execute();

async function runJobsAt(endsAt: string, offsetMs: number) {
  server.clock.set(Date.parse(endsAt) + offsetMs);
  await server.runJobs();
}

describe('the watchlist', () => {
  test('lists by soonest end across pages, is private, and keeps an ended auction for a day', async () => {
    const [ann, ben] = await Promise.all([server.member(), server.member()]);
    const late = await listAuction(seller, { auctionDays: 7 });
    const soon = await listAuction(seller);
    for (const { id } of [late, soon, soon]) expect((await watch(ann, id)).status).toBe(204);

    const first = await ann.call(endpoints.watched, { query: { limit: 1 } });
    const second = await ann.call(endpoints.watched, { query: { cursor: first.nextCursor ?? '' } });
    expect([...first.items, ...second.items].map((item) => item.listing.id)).toEqual([soon.id, late.id]);
    const params = { id: soon.id };
    expect(await ann.call(endpoints.involvement, { params })).toEqual({ watching: true, order: null });
    expect(await ben.call(endpoints.involvement, { params })).toEqual({ watching: false, order: null });

    await runJobsAt(soon.auctionEndsAt, HOUR);
    expect(await watched(ann)).toEqual([soon.id, late.id]);
    expect((await watch(ben, soon.id)).error.code).toBe('auction_ended');
    await runJobsAt(soon.auctionEndsAt, DAY + HOUR);
    expect(await watched(ann)).toEqual([late.id]);
    await ann.call(endpoints.unwatch, { params: { id: late.id } });
    expect(await watched(ann)).toEqual([]);
  });

  test("refuses one's own auction and a plain sale", async () => {
    const auction = await listAuction(seller);
    const sale = await listAuction(seller, { type: 'sale', price: '5' });
    expect((await watch(seller, auction.id)).status).toBe(403);
    expect((await watch(await server.member(), sale.id)).status).toBe(404);
  });

  test('is no side door to adult goods or past a block', async () => {
    const [teen, ann] = await Promise.all([server.teen(), server.member()]);
    const rum = await listAuction(seller, { category: 'alcohol' });
    expect((await watch(teen, rum.id)).status).toBe(404);
    expect((await teen.attempt(endpoints.involvement, { params: { id: rum.id } })).status).toBe(404);

    const { id, auctionEndsAt } = await listAuction(seller);
    for (const member of [teen, ann]) {
      await watch(member, id);
      await bid(member, id, member === teen ? '50' : '60');
      expect(await watched(member)).toEqual([id]);
    }
    await server.db.updateTable('listings').set({ flagged: true }).where('id', '=', id).execute();
    await block(seller, ann);
    for (const member of [teen, ann]) {
      expect([await watched(member), await myBids(member, 'live'), await reminders(member)]).toEqual([
        [],
        [],
        [],
      ]);
    }
    await runJobsAt(auctionEndsAt, -10 * MINUTE);
    expect(await endingNotices(id)).toEqual([]);
  });
});

test('My bids follows an auction from leading and outbid to won and lost', async () => {
  const [ann, ben] = await Promise.all([server.member(), server.member()]);
  const { id, auctionEndsAt } = await listAuction(seller);
  await bid(ann, id, '50');
  await bid(ben, id, '60');
  await bid(ben, id, '70');
  expect(await myBids(ann, 'live')).toMatchObject([
    { listing: { id, highBidderId: null, viewer: { leading: false } } },
  ]);
  expect(await myBids(ben, 'live')).toMatchObject([
    { listing: { id, viewer: { leading: true } }, order: null },
  ]);
  expect([await myBids(ann, 'lost'), await myBids(ben, 'won')]).toEqual([[], []]);

  await runJobsAt(auctionEndsAt, MINUTE);
  const [win] = await myBids(ben, 'won');
  expect(win).toMatchObject({ listing: { id }, order: { status: 'placed', price: '70.00' } });
  expect(await myBids(ann, 'lost')).toMatchObject([{ listing: { id }, order: null }]);
  expect([await myBids(ben, 'live'), await myBids(ben, 'lost'), await myBids(ann, 'won')]).toEqual([
    [],
    [],
    [],
  ]);
  expect((await seller.call(endpoints.involvement, { params: { id } })).order).toEqual(win?.order);
  expect((await ann.call(endpoints.involvement, { params: { id } })).order).toBeNull();
});

test('a withdrawn bid leaves no trace, a cancelled auction is lost, and buy now is won', async () => {
  const ann = await server.member();
  const params = { id: (await listAuction(seller)).id };
  await bid(ann, params.id, '5000');
  await ann.call(auctionEndpoints.withdraw, { params });
  expect([await myBids(ann, 'live'), await reminders(ann)]).toEqual([[], []]);
  expect(await ann.call(listingEndpoints.get, { params })).toMatchObject({ viewerHasBid: false });

  await bid(ann, params.id, '50');
  await seller.call(auctionEndpoints.cancel, { params, body: { reason: 'It broke' } });
  expect(await myBids(ann, 'lost')).toMatchObject([{ listing: { ...params, cancelReason: 'It broke' } }]);
  expect(await reminders(ann)).toEqual([]);

  const { id } = await listAuction(seller, { buyNowPrice: '90' });
  await ann.call(orderEndpoints.place, { body: { listingId: id, delivery: 'pickup' } });
  expect(await myBids(ann, 'won')).toMatchObject([{ listing: { id }, order: { price: '90.00' } }]);
});

describe('ending in 15 minutes', () => {
  test('tells each watcher and bidder once, however often the job runs or a late bid extends', async () => {
    const [watcher, bidder, both] = await Promise.all([server.member(), server.member(), server.member()]);
    const { id, title, auctionEndsAt } = await listAuction(seller);
    await Promise.all([watch(watcher, id), watch(both, id)]);
    await bid(bidder, id, '50');
    await bid(both, id, '60');
    for (const member of [watcher, bidder, both])
      expect(await reminders(member)).toEqual([{ listingId: id, title, auctionEndsAt }]);

    await runJobsAt(auctionEndsAt, -16 * MINUTE);
    expect(await endingNotices(id)).toEqual([]);
    await runJobsAt(auctionEndsAt, -15 * MINUTE);
    const told = await endingNotices(id);
    expect(told.map((notice) => notice.user_id)).toEqual([watcher.id, bidder.id, both.id].sort());

    await runJobsAt(auctionEndsAt, -MINUTE);
    expect((await bid(bidder, id, '70')).status).toBe(201);
    await server.runJobs();
    expect(await endingNotices(id)).toEqual(told);
  });

  test("is taken off a watcher's device when the lot is bought outright", async () => {
    const [watcher, buyer] = await Promise.all([server.member(), server.member()]);
    const { id } = await listAuction(seller, { buyNowPrice: '300' });
    await watch(watcher, id);
    const socket = await watcher.socket();
    await buyer.call(orderEndpoints.place, { body: { listingId: id, delivery: 'pickup' } });
    expect((await socket.next('changed')).topics).toContain('auctions');
    expect(await reminders(watcher)).toEqual([]);
  });

  test('comes again for an auction that got time back, and never for a member who turned it off', async () => {
    const [ann, muted] = await Promise.all([server.member(), server.member()]);
    const { id, auctionEndsAt } = await listAuction(seller);
    await Promise.all([watch(ann, id), watch(muted, id)]);
    await server.db
      .updateTable('users')
      .set({ muted_kinds: ['auction_ending'] })
      .where('id', '=', muted.id)
      .execute();
    expect(await reminders(muted)).toEqual([]);

    await runJobsAt(auctionEndsAt, -10 * MINUTE);
    const laterEnd = new Date(Date.parse(auctionEndsAt) + HOUR);
    await server.db.updateTable('listings').set({ auction_ends_at: laterEnd }).where('id', '=', id).execute();
    await server.runJobs();
    await runJobsAt(laterEnd.toISOString(), -10 * MINUTE);
    const notices = await endingNotices(id);
    expect(notices.map((notice) => notice.user_id)).toEqual([ann.id]);
    expect(notices[0]?.created_at.getTime()).toBeGreaterThan(Date.parse(auctionEndsAt));
  });
});
