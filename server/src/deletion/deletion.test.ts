import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { deletionEndpoints } from '@social-commerce/domain/deletion/endpoints';
import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { moderationEndpoints } from '@social-commerce/domain/moderation/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { privacyEndpoints } from '@social-commerce/domain/privacy/endpoints';
import { reportEndpoints } from '@social-commerce/domain/reports/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { listGoods, orderAt, reload, tryMove } from '../../testing/orders';
import { about, noticeTitles } from '../../testing/people';
import { groupOf } from '../../testing/posts';
import { DAY, HOUR } from '../platform/clock';

let server: TestServer;
let moderator: Member;
beforeAll(async () => {
  server = await startTestServer();
  moderator = await server.moderator();
});
afterAll(() => server.stop());

const leave = (member: Member, password = member.password) =>
  member.attempt(deletionEndpoints.request, { body: { password } });
const report = (reporter: Member, { id }: Member) =>
  reporter.call(reportEndpoints.create, { body: { targetType: 'user', targetId: id, reason: 'scam' } });

async function pendingOf({ id }: Member) {
  const { items } = await moderator.call(deletionEndpoints.pending, { query: { limit: 50 } });
  return items.find((item) => item.id === id);
}

async function wait(spanMs: number) {
  server.clock.advance(spanMs);
  await server.runJobs();
}

test('open orders, an auction with bids and a bid, even an outbid one, are listed as in the way', async () => {
  const [member, other, rival] = await Promise.all([server.member(), server.member(), server.member()]);
  const bought = await orderAt('delivered', member, other, (await listGoods(other)).id);
  const sold = await orderAt('placed', other, member, (await listGoods(member)).id);
  const [own, quiet, theirs] = [
    await listAuction(member),
    await listAuction(member),
    await listAuction(other),
  ];
  await bid(other, own.id, '50');
  await bid(member, theirs.id, '50');
  await bid(rival, theirs.id, '60');

  const { status, error } = await leave(member);
  const { obstacles } = await member.call(deletionEndpoints.obstacles);
  expect([status, error.code, error.obstacles]).toEqual([409, 'open_business', obstacles]);
  expect(obstacles.map(({ kind, id }) => [kind, id]).sort()).toEqual(
    [
      ['order', bought.id],
      ['order', sold.id],
      ['auction', own.id],
      ['bid', theirs.id],
    ].sort(),
  );

  await tryMove(member, bought.id, 'completed');
  await tryMove(member, sold.id, 'cancelled');
  await member.call(auctionEndpoints.cancel, { ...about(own), body: { reason: 'Leaving' } });
  await other.call(auctionEndpoints.cancel, { ...about(theirs), body: { reason: 'It broke' } });
  expect((await leave(member)).status).toBe(202);
  expect((await bid(rival, quiet.id, '50')).status).toBe(404);
});

test('it takes the password, and then the member is at once signed out and invisible', async () => {
  const [member, other] = await Promise.all([server.member(), server.member()]);
  const listing = await listGoods(member);
  const elsewhere = await member.signInAgain();
  expect(await leave(member, 'a wrong password')).toMatchObject({
    status: 422,
    error: { code: 'wrong_password' },
  });
  await other.call(peopleEndpoints.profile, about(member));

  expect((await leave(member)).status).toBe(202);
  expect((await elsewhere.attempt(accountEndpoints.me)).status).toBe(401);
  await expect(member.signInAgain()).rejects.toThrow(/being deleted/);
  expect((await other.attempt(peopleEndpoints.profile, about(member))).status).toBe(404);
  expect((await other.attempt(listingEndpoints.get, about(listing))).status).toBe(404);
});

test('a suspended member can still export and delete', async () => {
  const member = await server.member();
  await moderator.call(moderationEndpoints.suspend, { ...about(member), body: { reason: 'Scams' } });
  const suspended = await member.signInAgain();
  expect((await suspended.call(privacyEndpoints.export)).account.status).toBe('suspended');
  expect(await suspended.call(deletionEndpoints.obstacles)).toEqual({ obstacles: [] });
  expect((await leave(suspended)).status).toBe(202);
});

test('an order that slips in beside the request is cancelled by the job', async () => {
  const [member, buyer] = await Promise.all([server.member(), server.member()]);
  const order = await orderAt('cancelled', buyer, member, (await listGoods(member)).id);
  await leave(member);
  await server.db.updateTable('orders').set({ status: 'placed' }).where('id', '=', order.id).execute();
  await server.runJobs();
  expect((await reload(buyer, order)).status).toBe('cancelled');
  expect(await pendingOf(member)).toBeDefined();
});

test('a group passes at once to its longest-standing member, unless it has another admin', async () => {
  const [admin, older, newer] = await Promise.all([server.member(), server.member(), server.member()]);
  const alone = await groupOf(admin, 'private', [older, newer]);
  const shared = await groupOf(admin, 'public', [older, newer]);
  await admin.call(groupEndpoints.promote, { params: { id: shared.id, userId: newer.id } });
  await leave(admin);

  const roleIn = async (member: Member, group: { id: string }) =>
    (await member.call(groupEndpoints.get, about(group))).membership?.role;
  expect([await roleIn(older, alone), await roleIn(newer, alone)]).toEqual(['admin', 'member']);
  expect([await roleIn(older, shared), await roleIn(newer, shared)]).toEqual(['member', 'admin']);
  expect(await noticeTitles(server, older)).toContain("You're now an admin");
});

test('a moderator purges sooner, but only a deleted account with no open report, and it is logged', async () => {
  const [member, reporter] = await Promise.all([server.member(), server.member()]);
  const purge = () => moderator.attempt(deletionEndpoints.purge, about(member));
  await report(reporter, member);
  expect((await purge()).status).toBe(404);
  await leave(member);
  expect((await purge()).error.code).toBe('open_report');

  await moderator.call(moderationEndpoints.decide, {
    params: { targetType: 'user', targetId: member.id },
    body: { decision: 'dismiss', reason: 'No scam' },
  });
  expect((await Promise.all([purge(), purge()])).map(({ status }) => status).sort()).toEqual([204, 404]);
  const { items } = await moderator.call(moderationEndpoints.log, { query: {} });
  expect(items[0]).toMatchObject({ action: 'purge', moderator: { id: moderator.id }, subject: null });
});

test('the job purges after 14 days, or after 29 while a report is open', async () => {
  const [plain, reported, reporter] = await Promise.all([server.member(), server.member(), server.member()]);
  const order = await orderAt('completed', plain, reported, (await listGoods(reported)).id);
  await report(reporter, reported);
  const [answer, reportedAnswer] = [await leave(plain), await leave(reported)];
  expect((await pendingOf(plain))?.purgeAt).toBe(answer.body.purgeAt);
  // The answer doesn't let on that there is a report.
  expect(Date.parse(reportedAnswer.body.purgeAt) - Date.parse(answer.body.purgeAt)).toBeLessThan(HOUR);

  await wait(14 * DAY - HOUR);
  expect(await pendingOf(plain)).toBeDefined();
  await wait(HOUR);
  expect(await pendingOf(plain)).toBeUndefined();
  await wait(15 * DAY - HOUR);
  expect(await pendingOf(reported)).toMatchObject({ openReports: 1 });
  await wait(HOUR);
  expect(await pendingOf(reported)).toBeUndefined();
  expect(await server.db.selectFrom('orders').select('id').where('id', '=', order.id).execute()).toEqual([]);
});
