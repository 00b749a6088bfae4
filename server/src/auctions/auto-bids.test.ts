import { auctionEndpoints as endpoints } from '@social-commerce/domain/auctions/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { autoBid, foldedState, withdraw } from '../../testing/bidding';
import { startTestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { DAY, HOUR, MINUTE } from '../platform/clock';
import { transact } from '../platform/transaction';
import { pauseAuction, removeBidsOf, resumeAuction } from './interventions';

const server = await startTestServer();
afterAll(() => server.stop());
const [seller, ann, ben, cy] = await Promise.all([
  server.member(),
  server.member(),
  server.member(),
  server.teen(),
]);

const history = async (member: Member, id: string) =>
  (await member.call(endpoints.history, { params: { id }, query: {} })).items;
const notices = (member: Member, id: string) =>
  server.db
    .selectFrom('notifications')
    .selectAll()
    .where('listing_id', '=', id)
    .where('user_id', '=', member.id)
    .where('collapse_key', '=', `auction:${id}`)
    .execute();
const offer = (member: Member, id: string, clientId?: string) =>
  member.attempt(endpoints.offerSecondChance, { params: { id }, body: { clientId } });
const accept = (member: Member, id: string) =>
  member.attempt(endpoints.acceptSecondChance, { params: { id }, body: { clientId: 'tap' } });

async function runJobsAfter(spanMs: number) {
  server.clock.advance(spanMs);
  await server.runJobs();
}

async function cancelOrder(buyer: Member) {
  const { items } = await buyer.call(orderEndpoints.list, { query: { role: 'buyer', status: 'placed' } });
  await buyer.call(orderEndpoints.move, { params: { id: items[0]!.id }, body: { status: 'cancelled' } });
}

test('a maximum answers rivals, and neither it nor a change to it shows', async () => {
  const { id } = await listAuction(seller);
  const params = { id };
  expect((await autoBid(ann, id, '777')).body).toMatchObject({
    highBid: '50.00',
    viewer: { maxAmount: '777.00' },
  });
  expect((await bid(ben, id, '100')).body).toMatchObject({
    highBid: '105.00',
    highBidderId: null,
    viewer: { leading: false },
  });
  const seen = () =>
    Promise.all(
      [ben, seller].flatMap((member) => [member.call(listingEndpoints.get, { params }), history(member, id)]),
    );
  const before = await seen();
  expect((await autoBid(ann, id, '104')).error.fields).toHaveProperty('maxAmount');
  expect((await autoBid(ann, id, '888')).body.viewer.maxAmount).toBe('888.00');
  expect(await seen()).toEqual(before);
  expect(JSON.stringify(before)).not.toContain('777.00');
  expect(before[1]).toMatchObject([
    { bidderNumber: 2, bidderId: ben.id, amount: '100.00', price: '105.00' },
    { bidderNumber: 1, bidderId: null, bidder: null, amount: '50.00' },
  ]);
  expect(before[3]).toMatchObject([{ bidderId: ben.id }, { bidder: { id: ann.id } }]);
  const { nextCursor } = await cy.call(endpoints.history, { params, query: { limit: 1 } });
  const second = await cy.call(endpoints.history, { params, query: { cursor: nextCursor! } });
  expect(second).toMatchObject({ items: [{ amount: '50.00' }], nextCursor: null });
  expect(
    (await ben.attempt(endpoints.bid, { params, body: { amount: '200', maxAmount: '300' } })).status,
  ).toBe(422);

  for (const [member, amount] of [
    [ben, '900'],
    [ann, '1000'],
    [ben, '1100'],
  ] as const)
    await bid(member, id, amount);
  expect(await notices(ann, id)).toMatchObject([
    { kind: 'outbid', body: 'Mahogany chair is now at BBD 1,100.00' },
  ]);
});

test('a slip is withdrawn once, stays in the history, and leaves rivals their own price', async () => {
  const { id } = await listAuction(seller);
  const own = (clientId: string) => ben.call(endpoints.ownBidding, { params: { id }, query: { clientId } });
  await autoBid(ann, id, '80');
  await bid(ben, id, '1000', 'slip');
  expect(await own('slip')).toMatchObject({ placed: true, withdrawable: { amount: '1000.00' } });
  expect((await withdraw(ann, id)).error.code).toBe('not_withdrawable');
  expect((await withdraw(ben, id)).body).toMatchObject({ highBid: '50.00', bidCount: 1 });
  expect(await history(cy, id)).toMatchObject([{ withdrawn: true }, { withdrawn: false }]);
  expect(await notices(ann, id)).toMatchObject([{ title: 'You now lead' }]);
  await bid(ben, id, '1000');
  expect((await withdraw(ben, id)).status).toBe(409);
  expect(await own('never sent')).toMatchObject({ placed: false, withdrawable: null });
});

test('after any bids, withdrawals and removals, the stored state is the fold of the stored bids', async () => {
  const step = fc.tuple(fc.constantFrom(ann, ben, cy), fc.nat(9), fc.constantFrom(1, 1.04, 1.5, 6));
  const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 12 }), async (steps) => {
    const { id } = await listAuction(seller);
    for (const [member, action, times] of steps) {
      const { high_bid } = await foldedState(server, id);
      const amount = (((high_bid ?? 5000) / 95) * times).toFixed(2);
      if (action === 0) await transact(server.context, (tx) => removeBidsOf(tx, member.id));
      else await (action < 5 ? bid : autoBid)(member, id, amount);
      if (action < 3) await withdraw(member, id);
    }
    expect((await history(seller, id)).filter((row) => !row.withdrawn)).toHaveLength(
      (await foldedState(server, id)).bid_count,
    );
  });
  await fc.assert(property, { seed: 20_270_106, numRuns: 8, endOnFailure: true });
}, 60_000);

test("a removed bidder's rival does not bid against themselves, and gets an hour", async () => {
  const { id, auctionEndsAt } = await listAuction(seller);
  const shill = await server.member();
  for (const [member, amount] of [
    [ann, '50'],
    [shill, '90'],
    [ann, '100'],
  ] as const)
    await bid(member, id, amount);
  server.clock.set(Date.parse(auctionEndsAt) - 5 * MINUTE);
  await transact(server.context, (tx) => removeBidsOf(tx, shill.id));
  const auction = await foldedState(server, id);
  expect(auction).toMatchObject({ high_bid: 5000, high_ceiling: 10_000, high_bidder_id: ann.id });
  expect(auction.auction_ends_at.getTime()).toBeGreaterThanOrEqual(Date.parse(auctionEndsAt) + 55 * MINUTE);
});

test('a suspended leader never wins, and a pause gives back the time that was left', async () => {
  const [{ id }, paused, suspended] = [
    await listAuction(seller),
    await listAuction(seller),
    await server.member(),
  ];
  await bid(suspended, id, '60');
  await server.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', suspended.id).execute();
  expect((await bid(suspended, id, '70')).status).not.toBe(201);
  await transact(server.context, (tx) => pauseAuction(tx, paused.id));
  await runJobsAfter(2 * DAY);
  expect(await foldedState(server, id)).toMatchObject({ status: 'active', high_bid: null });
  await transact(server.context, (tx) => resumeAuction(tx, paused.id));
  const { auctionEndsAt } = (await bid(ann, paused.id, '60')).body;
  expect((Date.parse(auctionEndsAt) - server.clock.now().getTime()) / HOUR).toBeCloseTo(24, 1);
});

test('the seller cancels with a reason, but not with bids in the last 12 hours', async () => {
  const [early, late] = [await listAuction(seller), await listAuction(seller)];
  const cancel = (member: Member, id: string) =>
    member.attempt(endpoints.cancel, { params: { id }, body: { reason: 'It broke' } });
  for (const { id } of [early, late]) await bid(ann, id, '60');
  expect((await cancel(ann, early.id)).status).toBe(403);
  expect((await cancel(seller, early.id)).body).toMatchObject({
    status: 'ended',
    highBid: null,
    cancelReason: 'It broke',
  });
  expect(await notices(ann, early.id)).toMatchObject([
    { kind: 'auction_cancelled', body: 'Mahogany chair: It broke' },
  ]);
  server.clock.advance(12 * HOUR);
  expect((await cancel(seller, late.id)).error.code).toBe('too_late_to_cancel');
});

test('second chances pass down the bidders, at the price that the real rivals made', async () => {
  const [{ id }, fake, dee] = [await listAuction(seller), await server.member(), await server.member()];
  const run = [
    [dee, '50'],
    [cy, '60'],
    [ben, '100'],
    [fake, '400'],
    [ann, '500'],
    [fake, '900'],
  ] as const;
  for (const [member, amount] of run) await bid(member, id, amount);
  await runJobsAfter(DAY);
  expect((await offer(seller, id)).error.code).toBe('no_second_chance');
  await cancelOrder(fake);
  expect((await offer(ann, id)).status).toBe(403);
  const first = (await offer(seller, id, 'one')).body;
  expect(first).toMatchObject({ bidder: { id: ann.id }, price: '105.00', status: 'open' });
  expect((await offer(seller, id, 'one')).body.id).toBe(first.id);
  expect((await offer(seller, id)).error.code).toBe('offer_open');
  expect((await seller.attempt(listingEndpoints.relist, { params: { id }, body: {} })).status).toBe(409);
  expect([(await accept(ben, first.id)).status, (await accept(seller, first.id)).status]).toEqual([404, 403]);
  await ann.call(endpoints.declineSecondChance, { params: { id: first.id } });
  expect((await accept(ann, first.id)).error.code).toBe('offer_closed');

  const second = (await offer(seller, id)).body;
  expect(second).toMatchObject({ bidder: { id: ben.id }, price: '63.00' });
  await runJobsAfter(DAY);
  expect((await accept(ben, second.id)).status).toBe(409);
  expect(await notices(seller, id)).toMatchObject([{ title: 'Your second chance lapsed' }]);

  const third = (await offer(seller, id)).body;
  const [order, again] = await Promise.all([accept(cy, third.id), accept(cy, third.id)]);
  expect(order.body).toMatchObject({ id: again.body.id, unitPrice: '52.50', status: 'placed' });
  await cancelOrder(cy);
  const options = () => seller.call(endpoints.secondChanceOptions, { params: { id } });
  expect((await options()).next).toMatchObject({ bidder: { id: dee.id }, price: '50.00' });
  await dee.call(peopleEndpoints.block, { params: { id: seller.id } });
  expect((await options()).next).toBeNull();
  await seller.call(listingEndpoints.relist, { params: { id }, body: {} });
  await dee.call(peopleEndpoints.unblock, { params: { id: seller.id } });
  expect((await offer(seller, id)).error.code).toBe('already_relisted');
});

test('a watch ends with a block, or when an edit makes the lot adults-only', async () => {
  const [{ id: listingId }, blocked] = [await listAuction(seller), await server.member()];
  const sockets = await Promise.all([ann.socket(), cy.socket(), blocked.socket()]);
  for (const socket of sockets) {
    socket.send({ type: 'auction.watch', listingId });
    await socket.next('auction.bid');
  }
  await seller.call(peopleEndpoints.block, { params: { id: blocked.id } });
  await seller.call(listingEndpoints.edit, { params: { id: listingId }, body: { category: 'alcohol' } });
  await bid(ben, listingId, '60');
  await sockets[0].next('auction.bid', ({ highBid }) => highBid === '60.00');
  for (const socket of sockets.slice(1)) {
    await socket.settle();
    expect(socket.frames.filter(({ type }) => type === 'auction.bid')).toEqual([]);
  }
});
