import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { afterAll, expect, test } from 'vitest';

import { autoBid, foldedState, withdraw } from '../../testing/bidding';
import { startTestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import { POSTGRES_URL } from '../../testing/storage';
import { signInCache } from '../accounts/sign-in-cache';
import { MINUTE, SECOND } from '../platform/clock';
import { bidQueue } from './bid-queue';
import { oldestInFlight } from './in-flight';

// On PostgreSQL, Ann and Ben use different servers. The embedded database has room for one.
const server = await startTestServer();
const other = POSTGRES_URL
  ? await startTestServer({ settings: server.storage, clock: server.clock })
  : server;
afterAll(async () => {
  if (other !== server) await other.stop();
  await server.stop();
});
const [seller, ann, ben] = await Promise.all([server.member(), server.member(), other.member()]);

const lots = (changes?: object) =>
  Promise.all(Array.from({ length: 10 }, () => listAuction(seller, changes)));
const ordersOf = (id: string) =>
  server.db.selectFrom('orders').selectAll().where('listing_id', '=', id).execute();

test('rival bids are judged one after another', async () => {
  const race = async ({ id }: { id: string }) => {
    await bid(ann, id, '100');
    const equal = await Promise.all([bid(ann, id, '105'), bid(ben, id, '105')]);
    expect(equal.map(({ error }) => error?.minimum).sort()).toEqual(['110.25', undefined]);
    await Promise.all(
      [200, 300, 400, 500, 600, 700].map((most, turn) =>
        (turn % 3 ? autoBid : bid)(turn % 2 ? ann : ben, id, String(most)),
      ),
    );
    await autoBid(ann, id, '1000');
    expect(await foldedState(server, id)).toMatchObject({ high_bidder_id: ann.id, high_ceiling: 100_000 });
  };
  await Promise.all((await lots()).map(race));
});

test('one request sent to two servers counts once', async () => {
  const annElsewhere = await ann.signInAgain(other.url);
  for (const { id } of await lots()) {
    const [one, two] = await Promise.all([bid(ann, id, '60', 'tap'), bid(annElsewhere, id, '60', 'tap')]);
    expect([one.status, one.body]).toEqual([201, two.body]);
  }
});

test('buy now and a first bid never both succeed', async () => {
  for (const [turn, { id }] of (await lots({ buyNowPrice: '200' })).entries()) {
    const buying = ann.attempt(orderEndpoints.place, { body: { listingId: id, delivery: 'pickup' } });
    if (turn === 0) expect((await buying).body.unitPrice).toBe('200.00');
    const [bought, offered] = await Promise.all([buying, bid(ben, id, '50')]);
    expect([bought.status, offered.status].sort()).toEqual([201, 409]);
    expect(await ordersOf(id)).toHaveLength(bought.status === 201 ? 1 : 0);
  }
});

test('a withdrawal and a higher bid leave the fold of what stands', async () => {
  for (const { id } of await lots()) {
    await bid(ann, id, '1000');
    const [withdrawn, raised] = await Promise.all([withdraw(ann, id), autoBid(ben, id, '2000')]);
    expect([withdrawn.status, raised.body.highBid]).toBeOneOf([
      [200, '50.00'],
      [409, '1050.00'],
    ]);
    expect((await foldedState(server, id)).high_bidder_id).toBe(ben.id);
  }
});

test('a bid at the last moment either extends the auction or is refused, while two servers close', async () => {
  const all = await lots();
  for (const { id } of all) await bid(ann, id, '50');
  const end = new Date(all[0]!.auctionEndsAt);
  await server.db
    .updateTable('listings')
    .set({ auction_ends_at: end })
    .where(
      'id',
      'in',
      all.map(({ id }) => id),
    )
    .execute();
  server.clock.set(end.getTime() - MINUTE);
  await ben.socket().then((socket) => socket.close());
  server.clock.set(end.getTime() - 30);
  const statuses: number[] = [];
  const bidding = async () => {
    for (const { id } of all) statuses.push((await bid(ben, id, '60')).status);
  };
  await Promise.all([bidding(), server.runJobs(), other.runJobs()]);
  server.clock.advance(3 * MINUTE);
  await Promise.all([server.runJobs(), other.runJobs()]);
  for (const [turn, { id }] of all.entries()) {
    expect(await ordersOf(id)).toMatchObject([{ buyer_id: statuses[turn] === 201 ? ben.id : ann.id }]);
  }
});

test.runIf(POSTGRES_URL)(
  'no server closes on a bid that came in time but is queued behind another',
  async () => {
    const [busy, ending] = [await listAuction(seller, { auctionDays: 3 }), await listAuction(seller)];
    const bidder = (await signInCache(other.context).viewerOfToken((await ben.signInAgain()).accessToken!))!;
    server.clock.set(Date.parse(ending.auctionEndsAt) - MINUTE);

    const blocker = await server.db.startTransaction().execute();
    await blocker.selectFrom('listings').select('id').where('id', '=', busy.id).forUpdate().execute();
    const bids = [busy, ending].map(({ id }) =>
      bidQueue(other.context).submit({
        bidder,
        listingId: id,
        kind: 'plain',
        amount: 5000,
        clientId: undefined,
        receivedAt: other.context.clock(),
      }),
    );
    await expect.poll(() => oldestInFlight(server.db), { timeout: 10 * SECOND }).not.toBe(Infinity);
    server.clock.advance(MINUTE + SECOND);
    await Promise.all([server.runJobs(), other.runJobs()]);
    await blocker.commit().execute();

    expect((await Promise.all(bids)).map(({ highBid }) => highBid)).toEqual(['50.00', '50.00']);
  },
);
