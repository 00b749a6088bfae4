import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { chatEndpoints } from '@social-commerce/domain/chat/endpoints';
import { commentEndpoints } from '@social-commerce/domain/comments/endpoints';
import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { moderationEndpoints } from '@social-commerce/domain/moderation/endpoints';
import { notificationEndpoints } from '@social-commerce/domain/notifications/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { DAY, MINUTE } from '../src/platform/clock';
import { startTestServer, type TestServer } from '../testing/harness';
import { bid, listAuction } from '../testing/market';
import type { Member } from '../testing/member';
import { listGoods, orderAt, reload, SHOP_PIN, tryMove } from '../testing/orders';
import { about, startGroup } from '../testing/people';
import { publish, publishReel } from '../testing/posts';
import { at } from './row';

let server: TestServer;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const noticesOf = async (member: Member) =>
  (await member.call(notificationEndpoints.list, { query: {} })).items.map(({ title }) => title);

/** All that a stranger can learn of a member, with ids, times and names blanked. */
async function probe(target: Member) {
  const stranger = await server.member({ displayName: 'Stranger' });
  const listing = await listGoods(target);
  const post = await publish(target, 'Hello', { visibility: 'public' });
  const reel = await publishReel(target);
  const group = await startGroup(stranger);
  const auction = await listAuction(stranger);
  await bid(target, auction.id, '60');
  const purchase = await orderAt('accepted', target, stranger, (await listGoods(stranger)).id);
  const sale = await orderAt('placed', stranger, target, listing.id);
  const thread = await stranger.call(chatEndpoints.open, { body: { userId: target.id } });
  const ids: Record<string, string[]> = {
    users: [target.id],
    posts: [post.id],
    reels: [reel.id],
    stores: [listing.storeId],
    listings: [listing.id, auction.id],
    orders: [sale.id, purchase.id],
    threads: [thread.id, sale.threadId],
    groups: [group.id],
  };

  const answers: Record<string, unknown> = {};
  const ask = async (endpoint: any, call: object, name = '') => {
    const { status, body } = await stranger.attempt(endpoint, call);
    answers[`${endpoint.method} ${endpoint.path} ${name}`] = { status, body };
  };
  await ask(peopleEndpoints.follow, about(target));
  await ask(groupEndpoints.invite, at(group, { userId: target.id }));
  await ask(groupEndpoints.invite, at(group, { userId: target.id }), 'again');
  await ask(groupEndpoints.members, { ...at(group), query: { state: 'invited' } }, 'invited');
  await ask(commentEndpoints.addToPost, at(post, { text: 'Hi' }));
  await ask(commentEndpoints.addToReel, at(reel, { text: 'Hi' }));
  await ask(peopleEndpoints.search, { query: { q: target.user.handle } });
  for (const [place, id] of ids.threads!.entries())
    await ask(chatEndpoints.send, at({ id }, { shared: { type: 'post', id: post.id } }), `${place}`);
  await ask(chatEndpoints.list, {});
  await ask(orderEndpoints.list, { query: { role: 'buyer' } });
  for (const { endpoint } of server.routes.filter(({ endpoint }) => endpoint.method === 'GET')) {
    const kind = /^\/(\w+)\/:id/.exec(endpoint.path)?.[1] ?? '';
    for (const [place, id] of (ids[kind] ?? []).entries()) await ask(endpoint, about({ id }), `${place}`);
  }
  const { items } = await stranger.call(peopleEndpoints.suggestions);
  answers.suggested = items.some(({ id }) => id === target.id);
  return JSON.parse(
    JSON.stringify(answers).replace(/[0-9a-f-]{36}|[0-9a-f]{32}|\bm[0-9a-f]{12}|\d{4}-[\d-]+T[\d:.]+Z/g, '*'),
  );
}

test('a stranger gets the same answers about a teen as about an adult who approves followers', async () => {
  const adult = await server.member();
  await adult.call(accountEndpoints.editMe, { body: { approveFollowers: true } });
  const aboutAdult = await probe(adult);
  expect(Object.keys(aboutAdult).length).toBeGreaterThan(40);
  expect(await probe(await server.teen())).toEqual(aboutAdult);
});

test('a reel that only followers see is no ad', async () => {
  const [author, moderator] = [await server.member(), await server.moderator()];
  const body = {
    targetType: 'reel',
    targetId: (await publishReel(author)).id,
    tier: 'small',
    days: 3,
  } as const;
  const promotion = await author.call(promotionEndpoints.create, { body });
  await moderator.call(promotionEndpoints.review, at(promotion, { decision: 'approve' }));
  await author.call(accountEndpoints.editMe, { body: { approveFollowers: true } });
  expect(await author.call(promotionEndpoints.get, about(promotion))).toMatchObject({
    status: 'ended',
    endReason: 'not_public',
  });
  expect((await author.attempt(promotionEndpoints.create, { body })).error.code).toBe('not_public');
});

test("a note can't turn a lot into adult goods under its bidders, whatever their age", async () => {
  const seller = await server.member();
  const refusals = [];
  for (const bidder of [await server.teen(), await server.member()]) {
    const lot = await listAuction(seller);
    await bid(bidder, lot.id, '50');
    refusals.push(
      (await seller.attempt(listingEndpoints.addNote, at(lot, { text: 'Comes with a flask of rum' }))).error,
    );
    expect(await bidder.call(listingEndpoints.get, about(lot))).toMatchObject({
      notes: [],
      viewer: { leading: true },
    });
  }
  expect(refusals).toEqual([expect.objectContaining({ code: 'terms_frozen' }), refusals[0]]);
});

test.each([{ category: 'alcohol' }, { description: 'Made with white rum' }])(
  'an edit to %o cancels the waiting orders of every age, and tells the buyers',
  async (changes) => {
    const [seller, teen, adult] = [await server.member(), await server.teen(), await server.member()];
    const punch = await listGoods(seller, { title: 'Fruit punch', category: 'food', quantity: 5 });
    const agreed = await orderAt('accepted', adult, seller, punch.id);
    const waiting = [
      await orderAt('placed', teen, seller, punch.id),
      await orderAt('placed', adult, seller, punch.id),
    ];
    await seller.call(listingEndpoints.edit, at(punch, { price: '50' }));
    expect((await reload(teen, waiting[0]!)).status).toBe('placed');

    await seller.call(listingEndpoints.edit, at(punch, changes));
    for (const order of waiting)
      expect((await tryMove(seller, order.id, 'accepted')).error.code).toBe('wrong_state');
    expect(await reload(teen, waiting[0]!)).toMatchObject({
      status: 'cancelled',
      reason: expect.stringContaining('adults'),
    });
    expect(await noticesOf(teen)).toEqual(['An order was cancelled']);
    expect((await reload(adult, agreed)).status).toBe('accepted');

    const again = await orderAt('placed', adult, seller, punch.id);
    await seller.call(listingEndpoints.edit, at(punch, { price: '55' }));
    expect((await reload(adult, again)).status).toBe('placed');
  },
);

test("a teen can't sell adult goods by listing them as something else", async () => {
  const [teen, buyer, moderator] = [await server.teen(), await server.member(), await server.moderator()];
  const listing = await listGoods(teen, { title: 'Bottle of rum', category: 'food' });
  const order = await orderAt('placed', buyer, teen, listing.id);
  const decide = (decision: string) =>
    moderator.attempt(moderationEndpoints.decideFlag, at(listing, { decision, reason: 'Looked at it' }));
  expect(await noticesOf(teen)).toEqual(['New order']);
  expect((await tryMove(teen, order.id, 'accepted')).error.code).toBe('adults_only');
  expect((await decide('keep')).error.code).toBe('teen_seller');
  expect((await reload(teen, order)).awaitsCheck).toBe(true);
  expect((await reload(buyer, order)).awaitsCheck).toBe(false);
  await decide('clear');
  expect((await reload(teen, order)).awaitsCheck).toBe(false);
  expect((await tryMove(teen, order.id, 'accepted')).status).toBe(200);
});

test("a seller who turns out to be a teen can't relist or offer a second chance, and a teen's win stays on pickup", async () => {
  const [seller, teen, rival, moderator] = [
    await server.member(),
    await server.teen(),
    await server.member(),
    await server.moderator(),
  ];
  const lot = await listAuction(seller, { deliveryOptions: ['shipping', 'pickup'] });
  await bid(rival, lot.id, '50');
  await bid(teen, lot.id, '60');
  server.clock.advance(DAY + MINUTE);
  await server.runJobs();
  const [win] = (await teen.call(orderEndpoints.list, { query: { role: 'buyer' } })).items;
  expect(win).toMatchObject({ delivery: 'pickup', deliveryChoices: ['pickup'] });
  expect(win).not.toHaveProperty('shippingAddress');
  const shipped = at(win!, { delivery: 'shipping', shippingAddress: '1 Bay Street' });
  expect((await teen.attempt(orderEndpoints.changeDelivery, shipped)).error.code).toBe('pickup_only');

  await tryMove(teen, win!.id, 'cancelled');
  expect((await seller.call(listingEndpoints.get, about(lot))).canRelist).toBe(true);
  await moderator.call(
    moderationEndpoints.correctBirthDate,
    at(seller, { birthDate: teen.user.birthDate, reason: 'School card' }),
  );
  for (const endpoint of [listingEndpoints.relist, auctionEndpoints.offerSecondChance])
    expect((await seller.attempt(endpoint, at(lot, {}))).error.code).toBe('adults_only');
});

test('a block takes the pin off a finished order, and leaves it on one still to be collected', async () => {
  const [seller, buyer] = [await server.member(), await server.member()];
  const lamp = await listGoods(seller, { quantity: 5 });
  const orders = [];
  for (const status of ['ready', 'delivered', 'completed'] as const)
    orders.push(await orderAt(status, buyer, seller, lamp.id));
  const pins = () => Promise.all(orders.map(async (order) => (await reload(buyer, order)).location));
  expect(await pins()).toEqual([SHOP_PIN, SHOP_PIN, SHOP_PIN]);
  await seller.call(peopleEndpoints.block, about(buyer));
  expect(await pins()).toEqual([SHOP_PIN, null, null]);
});
