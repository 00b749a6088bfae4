import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { latestBirthDate } from '@social-commerce/domain/age/calendar';
import { deletionEndpoints } from '@social-commerce/domain/deletion/endpoints';
import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { moderationEndpoints as desk } from '@social-commerce/domain/moderation/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';
import { afterAll, expect, test } from 'vitest';

import { inboxOf, openThread, say } from '../../testing/chat';
import { startTestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { lastActions, report, target } from '../../testing/moderation';
import { listGoods, noticesAbout, orderAt, reload, stockOf, tryMove, tryOrder } from '../../testing/orders';
import { about, follow, idsOf, noticeTitles, startGroup } from '../../testing/people';
import { publish } from '../../testing/posts';
import { runAd } from '../../testing/promotions';
import { DAY } from '../platform/clock';

const server = await startTestServer();
afterAll(() => server.stop());

const moderator = await server.moderator();
type Thing = { id: string };
const three = () => Promise.all([server.member(), server.member(), server.member()]);
const because = ({ id }: Thing, more: object = {}) => ({
  params: { id },
  body: { reason: 'Checked', ...more },
});
const look = (member: Member, listing: Thing) => member.attempt(listingEndpoints.get, about(listing));
const setAge = (member: Thing, age: number) => {
  const birthDate = latestBirthDate(age, server.context.localTime(server.clock.now()).date);
  return moderator.attempt(desk.correctBirthDate, because(member, { birthDate }));
};

test('a suspension ends sign-ins, sockets, auctions, bids and orders, and a reinstatement brings content back', async () => {
  const [rogue, rival, seller] = await three();
  const post = await publish(rogue, 'Hello');
  const [own, other] = [await listAuction(rogue), await listAuction(seller)];
  await bid(rival, own.id, '50');
  await bid(rival, other.id, '50');
  await bid(rogue, other.id, '200');
  const lamp = await listGoods(seller);
  const order = await orderAt('ready', rogue, seller, lamp.id);
  await report(rival, target('user', rogue));
  await rogue.call(peopleEndpoints.block, about(moderator));
  const socket = await rogue.socket();

  expect((await moderator.attempt(desk.suspend, because(rogue, { reason: ' ' }))).status).toBe(422);
  const { body } = await moderator.attempt(desk.suspend, because(rogue));
  expect(body).toMatchObject({ status: 'suspended', openReports: 0, upheldReports: 1 });
  await socket.closed;
  expect((await rogue.attempt(accountEndpoints.me)).status).toBe(401);
  expect((await rival.attempt(postEndpoints.get, about(post))).status).toBe(404);
  expect((await look(rival, other)).body).toMatchObject({ highBid: '50.00', viewer: { leading: true } });
  expect(await noticeTitles(server, rival)).toContain('Auction cancelled');
  expect((await reload(seller, order)).status).toBe('cancelled');
  expect(await stockOf(seller, lamp.id)).toEqual({ quantity: 1, status: 'active' });
  expect(idsOf(await moderator.call(desk.accounts, { query: {} }))).toEqual([rogue.id]);

  const again = await rogue.signInAgain();
  expect(await again.call(desk.ownSuspension)).toEqual({ reason: 'Checked' });
  expect((await look(again, other)).error.code).toBe('suspended');
  await moderator.attempt(desk.reinstate, because(rogue));
  expect((await look(again, own)).body).toMatchObject({ status: 'ended', highBid: null });
  expect((await rival.attempt(postEndpoints.get, about(post))).status).toBe(200);
  expect(await lastActions(moderator, 2)).toEqual(['suspend', 'reinstate']);
  expect((await moderator.attempt(desk.suspend, because(moderator))).status).toBe(403);
});

test("a corrected birth date applies at once to the member's auctions, bids, listings and orders", async () => {
  const [kid, rival, seller] = await three();
  const [own, ownBlade] = [await listAuction(kid), await listAuction(kid, { category: 'blades' })];
  const chair = await listAuction(seller);
  const beyond = [
    await listAuction(seller, { category: 'blades' }),
    await listAuction(seller, { title: 'Aged rum' }),
    await listAuction(seller, { deliveryOptions: ['shipping'] }),
  ];
  for (const { id } of [own, ownBlade, chair, ...beyond]) await bid(rival, id, '50');
  for (const { id } of [chair, ...beyond]) await bid(kid, id, '80');
  const lamp = await listGoods(kid, { deliveryOptions: ['pickup', 'shipping'], quantity: 5 });
  const knife = await listGoods(kid, { category: 'blades' });
  const shipped = { delivery: 'shipping', shippingAddress: '1 Bay Street' };
  const rum = await listGoods(seller, { category: 'alcohol' });
  const parcel = await listGoods(seller, { deliveryOptions: ['shipping'] });
  const allowed = await orderAt('accepted', rival, kid, lamp.id);
  const stopped = [
    (await tryOrder(rival, lamp.id, shipped)).body,
    (await tryOrder(rival, knife.id)).body,
    await orderAt('ready', kid, seller, rum.id),
  ];
  const toHome = (await tryOrder(kid, parcel.id, shipped)).body;

  expect((await setAge(kid, 15)).body).toMatchObject({ isTeen: true, status: 'active' });
  expect((await kid.call(accountEndpoints.me)).abilities.createAuctions).toBe(false);
  expect((await look(rival, own)).body).toMatchObject({ status: 'ended', highBid: null });
  expect(await noticesAbout(server, rival, ownBlade)).toEqual(['Auction cancelled']);
  expect((await look(kid, chair)).body).toMatchObject({ highBid: '80.00', viewer: { leading: true } });
  for (const auction of beyond) {
    expect((await look(rival, auction)).body).toMatchObject({ highBid: '50.00', viewer: { leading: true } });
  }
  expect((await look(rival, lamp)).body).toMatchObject({ deliveryOptions: ['pickup'], location: null });
  expect((await look(rival, knife)).status).toBe(404);
  expect((await reload(kid, allowed)).status).toBe('accepted');
  for (const order of stopped) expect((await reload(kid, order)).status).toBe('cancelled');
  expect(await reload(seller, toHome)).toMatchObject({ status: 'cancelled', shippingAddress: null });
});

test('it also applies to their posts, followers, messages, invitations and promotions', async () => {
  const [kid, stranger, friend] = await three();
  const post = await publish(kid, 'At the beach');
  const ad = await runAd(kid, moderator, 'post', post.id);
  await follow(stranger, kid);
  await follow(kid, friend);
  for (const sender of [stranger, friend]) await say(sender, await openThread(sender, kid), 'Hi');
  const group = await startGroup(stranger);
  await stranger.call(groupEndpoints.invite, { ...about(group), body: { userId: kid.id } });

  await setAge(kid, 14);
  await server.runJobs();
  expect((await stranger.attempt(postEndpoints.get, about(post))).status).toBe(404);
  expect(idsOf(await kid.call(peopleEndpoints.requests, { query: {} }))).toEqual([stranger.id]);
  expect((await inboxOf(kid)).map((thread) => thread.peer.id)).toEqual([friend.id]);
  expect((await kid.call(groupEndpoints.get, about(group))).membership).toBeNull();
  expect((await kid.call(promotionEndpoints.get, about(ad))).status).toBe('ended');

  await setAge(kid, 18);
  expect(await kid.call(accountEndpoints.me)).toMatchObject({ isTeen: false, approveFollowers: true });
});

test('under 13 suspends the account until the date is put right', async () => {
  const [child, reporter] = await three();
  await report(reporter, target('user', child), { reason: 'under_13' });
  expect((await setAge(child, -1)).status).toBe(422);
  expect((await setAge(child, 12)).body).toMatchObject({ status: 'suspended', openReports: 0 });
  expect((await moderator.attempt(desk.reinstate, because(child))).error.code).toBe('under_age');
  await setAge(child, 21);
  await moderator.attempt(desk.reinstate, because(child));
  expect((await listAuction(await child.signInAgain())).status).toBe('active');
  expect((await reporter.attempt(desk.account, about(child))).status).toBe(403);
});

test('a flag is cleared, kept until the next edit, or ends in removal', async () => {
  const [seller, buyer, teen] = await Promise.all([server.member(), server.member(), server.teen()]);
  const [book, rum, vape] = [
    await listGoods(seller, { title: 'The history of rum' }),
    await listGoods(seller, { title: 'Old rum' }),
    await listGoods(seller, { title: 'Vape' }),
  ];
  const order = await orderAt('accepted', buyer, seller, vape.id);
  const queue = async () =>
    (await moderator.call(desk.flags, { query: {} })).items.filter((flag) => flag.seller.id === seller.id);
  const flags = await queue();
  expect(flags.map(({ terms }) => terms)).toEqual([['rum'], ['rum'], ['vape']]);

  await moderator.attempt(desk.decideFlag, because(book, { decision: 'clear' }));
  await moderator.attempt(desk.decideFlag, because(rum, { decision: 'keep' }));
  await moderator.attempt(desk.decideFlag, because(vape, { decision: 'remove' }));
  expect(await queue()).toEqual([]);
  expect([(await look(teen, book)).status, (await look(teen, rum)).status]).toEqual([200, 404]);
  expect([(await look(buyer, rum)).status, (await look(buyer, vape)).status]).toEqual([200, 404]);
  expect((await reload(buyer, order)).status).toBe('cancelled');

  await seller.call(listingEndpoints.edit, { ...about(rum), body: { description: 'With cigarettes' } });
  expect(idsOf({ items: await queue() })).toEqual([rum.id]);
  const stale = because(rum, { decision: 'clear', revision: flags[1]?.revision });
  expect((await moderator.attempt(desk.decideFlag, stale)).error.code).toBe('edited');
  expect(await lastActions(moderator, 3)).toEqual(['clear_flag', 'keep_flag', 'remove_listing']);

  await moderator.call(desk.decideFlag, { ...about(rum), body: { decision: 'keep', reason: 'Checked' } });
  await setAge(seller, 16);
  expect(idsOf({ items: await queue() })).toEqual([rum.id]);
});

test('decisions on orders are logged with who and why', async () => {
  const [buyer, seller] = await three();
  const { id } = await listGoods(seller, { quantity: 2 });
  const [stuck, missed] = [
    await orderAt('ready', buyer, seller, id),
    await orderAt('ready', buyer, seller, id),
  ];
  await tryMove(seller, missed.id, 'cancelled', "Buyer didn't show");
  for (const order of [stuck, missed]) {
    await buyer.call(orderEndpoints.askForHelp, { ...about(order), body: { message: 'I was there' } });
  }
  await tryMove(moderator, stuck.id, 'completed', 'Both confirm the handover');
  const { items: requests } = await moderator.call(orderEndpoints.helpQueue, { query: {} });
  for (const request of requests)
    await moderator.attempt(orderEndpoints.settleHelp, because(request, { clearNoShow: true }));

  expect((await moderator.call(desk.log, { query: { limit: 2 } })).items).toMatchObject([
    { action: 'clear_no_show', targetId: missed.id, reason: 'Checked', moderator: { id: moderator.id } },
    { action: 'complete_order', targetId: stuck.id, reason: 'Both confirm the handover' },
  ]);
});

test('an account under 13 is purged after 14 days, unless it is old enough by then', async () => {
  const [child, banned, mistyped] = await three();
  const [nearly, leaver] = [await server.member(), await server.member()];
  const everyone = [child, banned, mistyped, nearly, leaver];
  await moderator.call(desk.suspend, because(banned));
  await leaver.call(deletionEndpoints.request, { body: { password: leaver.password } });
  for (const member of [child, banned, mistyped, leaver]) await setAge(member, 11);
  const tomorrow = server.context.localTime(new Date(server.clock.now().getTime() + DAY)).date;
  await moderator.attempt(
    desk.correctBirthDate,
    because(nearly, { birthDate: latestBirthDate(13, tomorrow) }),
  );
  const pending = idsOf(await moderator.call(deletionEndpoints.pending, { query: {} }));
  expect(pending.sort()).toEqual(everyone.map(({ id }) => id).sort());
  const signedIn = await child.signInAgain();
  expect((await signedIn.call(desk.ownSuspension)).reason).toContain('erased after 14 days');

  server.clock.advance(13 * DAY);
  for (const member of [mistyped, leaver]) await setAge(member, 21);
  await moderator.call(desk.reinstate, because(nearly));
  server.clock.advance(2 * DAY);
  await server.runJobs();
  const files = await Promise.all(everyone.map((member) => moderator.attempt(desk.account, about(member))));
  expect(files.map(({ status }) => status)).toEqual([404, 404, 200, 200, 404]);
});
