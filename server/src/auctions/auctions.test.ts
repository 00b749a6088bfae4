import { randomUUID } from 'node:crypto';

import type { Updateable } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { MINUTE, SECOND } from '../platform/clock';
import type { Tables } from '../platform/database/tables';

let server: TestServer;
let seller: Member, ann: Member, ben: Member, teen: Member;

beforeAll(async () => {
  server = await startTestServer();
  [seller, ann, ben, teen] = await Promise.all([
    server.member(),
    server.member(),
    server.member(),
    server.teen(),
  ]);
});
afterAll(() => server.stop());

const stored = (id: string) =>
  server.db.selectFrom('listings').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
const change = (id: string, values: Updateable<Tables['listings']>) =>
  server.db.updateTable('listings').set(values).where('id', '=', id).execute();
const bidsOn = (id: string) =>
  server.db.selectFrom('bids').selectAll().where('listing_id', '=', id).orderBy('position').execute();
const ordersOf = (id: string) =>
  server.db.selectFrom('orders').selectAll().where('listing_id', '=', id).execute();
const noticesOf = (id: string) =>
  server.db
    .selectFrom('notifications')
    .select(['kind', 'user_id'])
    .where('listing_id', '=', id)
    .where('kind', '<>', 'auction_ending')
    .orderBy('kind')
    .execute();

async function runJobsAt(instant: number) {
  server.clock.set(instant);
  await server.runJobs();
}

describe('bidding', () => {
  test('the first bid needs the starting bid, and its bidder leads', async () => {
    const { id } = await listAuction(seller);
    expect(await bid(ann, id, '49.99')).toMatchObject({
      status: 409,
      error: { code: 'outbid', minimum: '50.00' },
    });
    expect((await bid(ann, id, '50')).body).toMatchObject({
      highBid: '50.00',
      minimumBid: '52.50',
      bidCount: 1,
      viewer: { leading: true, maxAmount: '50.00' },
    });
  });

  test('of two equal bids at once, one is accepted and the other learns the new minimum', async () => {
    const { id } = await listAuction(seller);
    await bid(teen, id, '100');
    const outcomes = await Promise.all([bid(ann, id, '105'), bid(ben, id, '105')]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(outcomes.find(({ status }) => status === 409)?.error).toEqual({
      code: 'outbid',
      minimum: '110.25',
      message: 'Outbid, the new minimum is BBD 110.25',
    });
  });

  test('a rush on two auctions stores exactly the acknowledged bids, in rising order', async () => {
    const auctions = [await listAuction(seller), await listAuction(seller)];
    await Promise.all(
      auctions.map(async ({ id }) => {
        const outcomes = await Promise.all(
          Array.from({ length: 40 }, (_, turn) => bid(turn % 2 ? ann : ben, id, String(50 + turn * 3))),
        );
        expect(outcomes.filter(({ status }) => status !== 201 && status !== 409)).toEqual([]);
        const acknowledged = outcomes
          .flatMap(({ status, body }) => (status === 201 ? [Number(body.highBid) * 100] : []))
          .sort((one, other) => one - other);
        expect((await bidsOn(id)).map(({ amount }) => amount)).toEqual(acknowledged);
        expect(await stored(id)).toMatchObject({
          high_bid: acknowledged.at(-1),
          bid_count: acknowledged.length,
        });
      }),
    );
  });

  test('a repeated request counts once, also after a rival has bid', async () => {
    const { id } = await listAuction(seller);
    const repeats = await Promise.all([1, 2, 3].map(() => bid(ann, id, '60', 'tap')));
    expect(repeats.map(({ body }) => body.bidCount)).toEqual([1, 1, 1]);
    await bid(ben, id, '70', 'tap');
    expect((await bid(ann, id, '60', 'tap')).body).toEqual(repeats[0]?.body);
    expect((await bid(ann, id, '90', 'tap')).body.highBid).toBe('60.00');
    expect(await bidsOn(id)).toHaveLength(2);
  });

  test('the seller, a teen without pickup and a bad amount are refused', async () => {
    const { id } = await listAuction(seller, { deliveryOptions: ['shipping'] });
    expect(await bid(seller, id, '60')).toMatchObject({ status: 403, error: { code: 'own_listing' } });
    expect(await bid(teen, id, '60')).toMatchObject({ status: 403, error: { code: 'pickup_only' } });
    for (const amount of ['-5', '1e3', '0', '99999999999'])
      expect((await bid(ann, id, amount)).status).toBe(422);
    expect(await bidsOn(id)).toEqual([]);
  });

  test('an auction that a member may not see takes neither their bid nor their watch', async () => {
    const [hidden, adult, plain] = [
      await listAuction(seller),
      await listAuction(seller),
      await listAuction(seller),
    ];
    const blocked = await server.member();
    await change(hidden.id, { hidden: true });
    await change(adult.id, { category: 'alcohol' });
    await server.db
      .insertInto('blocks')
      .values({ blocker_id: seller.id, blocked_id: blocked.id, created_at: server.clock.now() })
      .execute();
    for (const [member, listingId] of [
      [ann, hidden.id],
      [teen, adult.id],
      [blocked, plain.id],
      [ann, randomUUID()],
    ] as const) {
      expect((await bid(member, listingId, '60')).status).toBe(404);
      const socket = await member.socket();
      socket.send({ type: 'auction.watch', listingId });
      expect((await socket.next('error')).error.code).toBe('not_found');
      await socket.close();
    }
    expect((await bid(ann, adult.id, '60')).status).toBe(201);
  });
});

describe('the end', () => {
  test('a late bid is refused and extends nothing, and the auction ends unsold', async () => {
    const { id, auctionEndsAt } = await listAuction(seller);
    server.clock.set(Date.parse(auctionEndsAt) + 20 * SECOND);
    expect(await bid(ann, id, '60')).toMatchObject({ status: 409, error: { code: 'auction_ended' } });
    await server.runJobs();
    expect(await stored(id)).toMatchObject({ status: 'ended', auction_ends_at: new Date(auctionEndsAt) });
    expect(await ordersOf(id)).toEqual([]);
    expect(await noticesOf(id)).toEqual([{ kind: 'auction_unsold', user_id: seller.id }]);
  });

  test('last-minute bids move the end, and closing twice gives the winner one order', async () => {
    const { id, auctionEndsAt } = await listAuction(seller);
    const noon = Date.parse(auctionEndsAt);
    await runJobsAt(noon - MINUTE);
    expect((await bid(ann, id, '60')).status).toBe(201);
    await runJobsAt(noon + MINUTE);
    expect(Date.parse((await bid(ben, id, '70')).body.auctionEndsAt)).toBe(noon + 4 * MINUTE);
    await runJobsAt(noon + 3 * MINUTE);
    expect((await stored(id)).status).toBe('active');
    await runJobsAt(noon + 4 * MINUTE + SECOND);
    await server.runJobs();
    expect(await ordersOf(id)).toMatchObject([{ buyer_id: ben.id, unit_price: 7000, status: 'placed' }]);
    expect(await noticesOf(id)).toEqual([
      { kind: 'auction_lost', user_id: ann.id },
      { kind: 'auction_sold', user_id: seller.id },
      { kind: 'auction_won', user_id: ben.id },
    ]);
    expect((await bid(ann, id, '90')).error.code).toBe('auction_ended');
  });

  test('an auction under review does not close', async () => {
    const { id, auctionEndsAt } = await listAuction(seller);
    await change(id, { hidden: true });
    await runJobsAt(Date.parse(auctionEndsAt) + MINUTE);
    expect((await stored(id)).status).toBe('active');
  });
});

test('a watcher hears the state, each bid, a missed change and the close, until they stop watching', async () => {
  const { id: listingId, auctionEndsAt } = await listAuction(seller);
  const [staying, leaving, leavingAll] = [await ben.socket(), await teen.socket(), await ann.socket()];
  for (const socket of [staying, leaving, leavingAll]) {
    socket.send({ type: 'auction.watch', listingId });
    expect(await socket.next('auction.bid')).toMatchObject({ listingId, highBid: null, version: 0 });
  }
  leaving.send({ type: 'auction.unwatch', listingId });
  leavingAll.send({ type: 'auction.unwatch' });
  await Promise.all([leaving.settle(), leavingAll.settle()]);

  await bid(ann, listingId, '60');
  expect(await staying.next('auction.bid')).toMatchObject({
    highBid: '60.00',
    minimumBid: '63.00',
    version: 1,
  });
  await change(listingId, { version: 2 });
  server.context.bus.deliver({ type: 'resync' });
  expect(await staying.next('auction.bid')).toMatchObject({ version: 2 });
  await runJobsAt(Date.parse(auctionEndsAt) + SECOND);
  expect(await staying.next('auction.bid')).toMatchObject({ status: 'ended', version: 3 });

  for (const socket of [leaving, leavingAll]) {
    await socket.settle();
    expect(socket.frames.filter(({ type }) => type === 'auction.bid')).toEqual([]);
  }
});
