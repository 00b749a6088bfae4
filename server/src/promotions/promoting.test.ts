import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { notificationEndpoints } from '@social-commerce/domain/notifications/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import { promotionEndpoints as endpoints } from '@social-commerce/domain/promotions/endpoints';
import { reelEndpoints } from '@social-commerce/domain/reels/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { everyItem } from '../../testing/pages';
import { about } from '../../testing/people';
import { groupOf, publish, publishReel } from '../../testing/posts';
import { approve, runAd, tryPromote } from '../../testing/promotions';
import { listItem, sell } from '../../testing/selling';
import { DAY, HOUR } from '../platform/clock';
import { readSettings } from '../platform/settings';
import { transact } from '../platform/transaction';
import { stopByModerator } from './ending';

const server = await startTestServer({
  settings: { PROMOTION_PRICE_LARGE: '$1,200.5', PROMOTION_CURRENCY: 'xcd' },
});
afterAll(() => server.stop());
const [moderator, other] = await Promise.all([server.moderator(), server.member()]);

const reload = (owner: Member, promotion: { id: string }) => owner.call(endpoints.get, about(promotion));
const review = (who: Member, promotion: { id: string }, body: object) =>
  who.attempt(endpoints.review, { ...about(promotion), body });
const queued = async ({ id }: { id: string }) =>
  (await everyItem((query) => moderator.call(endpoints.queue, { query }))).find((item) => item.id === id);
const edit = (seller: Member, listing: { id: string }, body: object) =>
  seller.call(listingEndpoints.edit, { ...about(listing), body });

async function notices(member: Member) {
  const { items } = await member.call(notificationEndpoints.list, { query: {} });
  return items
    .filter(({ kind }) => kind === 'promotion')
    .map(({ title }) => title)
    .reverse();
}

test('a promotion is quoted, submitted once, approved, and runs for its days', async () => {
  const owner = await server.member();
  const listing = await listItem(owner);
  const query = { targetType: 'listing', targetId: listing.id } as const;
  expect(await owner.call(endpoints.quote, { query })).toMatchObject({
    currency: 'XCD',
    pricesPerDay: { small: '5.00', large: '1200.50' },
    preview: { type: 'listing', listing: { title: 'Fan' } },
    openPromotionId: null,
    guardianMustAgree: false,
  });
  const terms = { tier: 'large', days: 3, clientId: 'once' };
  const { body: made } = await tryPromote(owner, 'listing', listing.id, terms);
  expect(made).toMatchObject({
    status: 'pending',
    startsAt: null,
    total: '3601.50',
    amount: '0.00',
    title: 'Fan',
  });
  expect((await tryPromote(owner, 'listing', listing.id, terms)).body.id).toBe(made.id);
  expect((await tryPromote(owner, 'listing', listing.id)).error).toMatchObject({ promotionId: made.id });
  expect((await owner.call(endpoints.quote, { query })).openPromotionId).toBe(made.id);
  expect(await queued(made)).toMatchObject({ guardianMustAgree: false, adultGoods: false });

  server.clock.advance(DAY);
  const approvedFrom = server.clock.now().getTime();
  const active = await approve(moderator, made);
  expect(Date.parse(active.startsAt!)).toBeGreaterThanOrEqual(approvedFrom);
  expect(Date.parse(active.endsAt!) - Date.parse(active.startsAt!)).toBe(3 * DAY);
  expect(await queued(made)).toBeUndefined();
  expect((await review(moderator, made, { decision: 'approve' })).error.code).toBe('not_pending');

  server.clock.advance(5 * DAY);
  await server.runJobs();
  expect(await notices(owner)).toEqual(['Your promotion was approved', 'Your promotion has ended']);
  expect(await reload(owner, made)).toMatchObject({
    endReason: 'finished',
    endsAt: active.endsAt,
    amount: '3601.50',
  });
  expect((await tryPromote(owner, 'listing', listing.id)).status).toBe(201);
  const ended = await owner.call(endpoints.mine, { query: { status: 'ended' } });
  expect(ended.items.map(({ id }) => id)).toEqual([made.id]);
  for (const endpoint of [endpoints.get, endpoints.results, endpoints.stop])
    expect((await other.attempt(endpoint, about(made))).status).toBe(404);
});

test('only public things of your own can be promoted, on valid terms', async () => {
  const owner = await server.member();
  const open = await publish(owner, 'Open');
  const quiet = await publish(owner, 'Quiet', { visibility: 'followers' });
  const inside = await publish(owner, 'Inside', { groupId: (await groupOf(owner, 'private')).id });
  const sold = await listItem(owner);
  await sell(owner, other, sold.id, { steps: ['accepted'] });

  expect((await tryPromote(other, 'post', open.id)).status).toBe(403);
  expect((await tryPromote(other, 'store', sold.storeId)).status).toBe(403);
  expect((await tryPromote(other, 'post', quiet.id)).status).toBe(404);
  expect((await tryPromote(owner, 'reel', open.id)).status).toBe(404);
  for (const post of [quiet, inside])
    expect((await tryPromote(owner, 'post', post.id)).error.code).toBe('not_public');
  expect((await tryPromote(owner, 'listing', sold.id)).error.code).toBe('not_on_offer');
  for (const terms of [{ days: 0 }, { days: 31 }, { days: 1.5 }, { tier: 'huge' }])
    expect((await tryPromote(owner, 'post', open.id, terms)).status).toBe(422);
  const together = await Promise.all([1, 2, 3].map(() => tryPromote(owner, 'post', open.id)));
  expect(together.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(() => readSettings({ PROMOTION_PRICE_SMALL: '-4' })).toThrow(/negative/);
});

test('a teen promotes only listings, and the desk is told about the guardian', async () => {
  const teen = await server.teen();
  const listing = await listItem(teen);
  const post = await publish(teen, 'Me', { visibility: 'public' });
  expect((await tryPromote(teen, 'post', post.id)).error.code).toBe('listings_only');
  expect((await tryPromote(teen, 'store', listing.storeId)).error.code).toBe('listings_only');
  expect((await queued((await tryPromote(teen, 'listing', listing.id)).body))?.guardianMustAgree).toBe(true);
});

test('review is for moderators, never of their own, and a rejection gives its reason', async () => {
  const owner = await server.member();
  const { body: made } = await tryPromote(owner, 'post', (await publish(owner, 'Hello')).id);
  expect((await review(owner, made, { decision: 'approve' })).status).toBe(403);
  for (const endpoint of [endpoints.queue, endpoints.billing, endpoints.billingCsv])
    expect((await owner.attempt(endpoint)).status).toBe(403);
  expect((await review(moderator, made, { decision: 'reject', reason: ' ' })).status).toBe(422);
  await review(moderator, made, { decision: 'reject', reason: 'Misleading.' });
  expect(await reload(owner, made)).toMatchObject({
    status: 'rejected',
    reason: 'Misleading.',
    amount: '0.00',
  });
  expect(await notices(owner)).toEqual(['Your promotion was not approved']);
  const { body: again } = await tryPromote(owner, 'post', made.targetId);
  await review(moderator, again, { decision: 'reject' });
  expect(await reload(owner, again)).toMatchObject({
    status: 'rejected',
    reason: "It isn't suitable as an ad.",
  });

  const { body: own } = await tryPromote(moderator, 'post', (await publish(moderator, 'Mine')).id);
  expect((await review(moderator, own, { decision: 'approve' })).error.code).toBe('own_promotion');
  expect(await moderator.call(endpoints.stop, about(own))).toMatchObject({
    endReason: 'withdrawn',
    daysRun: 0,
  });
});

test('an edit pauses the run and the bill until a moderator has seen that very edit', async () => {
  const owner = await server.member();
  const listing = await listItem(owner);
  const active = await runAd(owner, moderator, 'listing', listing.id, { teenSafe: true });
  await edit(owner, listing, { price: '40', title: 'Fan' });
  expect((await reload(owner, active)).status).toBe('active');

  server.clock.advance(DAY + HOUR);
  await edit(owner, listing, { title: 'Ceiling fan' });
  const paused = await reload(owner, active);
  expect(paused).toMatchObject({ status: 'pending', title: 'Ceiling fan', endsAt: null });
  server.clock.advance(10 * DAY);
  await edit(owner, listing, { photoUrls: [(await owner.upload()).url] });
  expect(await reload(owner, active)).toMatchObject({ status: 'pending', daysRun: 2 });
  const stale = await review(moderator, active, { decision: 'approve', revision: paused.revision });
  expect(stale.error.code).toBe('promotion_changed');

  const { body: resumed } = await review(moderator, active, {
    decision: 'approve',
    revision: paused.revision + 1,
  });
  expect((Date.parse(resumed.startsAt!) - Date.parse(active.startsAt!)) / DAY).toBeCloseTo(10, 2);
  expect(resumed).toMatchObject({ status: 'active', teenSafe: false, daysRun: 2 });
  await owner.call(endpoints.stop, about(active));
  server.clock.advance(3 * DAY);
  expect(await owner.call(endpoints.stop, about(active))).toMatchObject({
    endReason: 'stopped',
    amount: '10.00',
  });
  expect(await notices(owner)).toEqual([
    'Your promotion was approved',
    'Your promotion is back in review',
    'Your promotion was approved',
    'Your promotion has ended',
  ]);
});

test("a store's new words and an auction's note go back for review too", async () => {
  const owner = await server.member();
  const lot = await listAuction(owner);
  const ads = [
    await runAd(owner, moderator, 'store', lot.storeId),
    await runAd(owner, moderator, 'listing', lot.id),
  ];
  await owner.call(storeEndpoints.save, { body: { name: 'Another name' } });
  await owner.call(listingEndpoints.addNote, { ...about(lot), body: { text: 'One leg is short.' } });
  for (const ad of ads) expect((await reload(owner, ad)).status).toBe('pending');
});

test("the advertiser's name, handle and picture, and a listing's store name, are reviewed with the card", async () => {
  const owner = await server.member();
  const ads = [
    await runAd(owner, moderator, 'listing', (await listItem(owner)).id),
    await runAd(owner, moderator, 'post', (await publish(owner, 'Ad')).id),
  ];
  const statuses = () => Promise.all(ads.map(async (ad) => (await reload(owner, ad)).status));
  const { url } = await owner.upload();
  await owner.call(accountEndpoints.editMe, {
    body: { bio: 'On no card', displayName: owner.user.displayName },
  });
  await owner.call(storeEndpoints.save, { body: { name: 'Bay Finds', logoUrl: url } });
  expect(await statuses()).toEqual(['active', 'active']);

  await owner.call(storeEndpoints.save, { body: { name: 'Cheap rum here' } });
  expect(await statuses()).toEqual(['pending', 'active']);
  await approve(moderator, ads[0]!);
  for (const body of [{ displayName: 'Cheap rum' }, { handle: 'cheap_rum' }, { avatarUrl: url }]) {
    await owner.call(accountEndpoints.editMe, { body });
    expect(await statuses()).toEqual(['pending', 'pending']);
    for (const ad of ads) await approve(moderator, ad);
  }
});

test('a promotion and its bill end with the target', async () => {
  const owner = await server.member();
  const [sold, removed, lot] = [await listItem(owner), await listItem(owner), await listAuction(owner)];
  const group = await groupOf(owner, 'public');
  const [post, inGroup] = [
    await publish(owner, 'Post'),
    await publish(owner, 'Group', { groupId: group.id }),
  ];
  const reel = await publishReel(owner);
  const ads = [
    await runAd(owner, moderator, 'listing', sold.id),
    await runAd(owner, moderator, 'listing', removed.id),
    await runAd(owner, moderator, 'post', post.id),
    await runAd(owner, moderator, 'reel', reel.id),
    await runAd(owner, moderator, 'post', inGroup.id),
    await runAd(owner, moderator, 'store', sold.storeId),
    await runAd(owner, moderator, 'listing', lot.id),
  ];
  await sell(owner, other, sold.id, { steps: ['accepted'] });
  await owner.call(listingEndpoints.remove, about(removed));
  await owner.call(postEndpoints.remove, about(post));
  await owner.call(reelEndpoints.remove, about(reel));
  await server.db.updateTable('groups').set({ privacy: 'private' }).where('id', '=', group.id).execute();
  await transact(server.context, (tx) => stopByModerator(tx, ads[5]!.id, 'A scam.'));
  await server.runJobs();
  server.clock.advance(9 * DAY);

  const ended = await Promise.all(ads.map((ad) => reload(owner, ad)));
  expect(ended.map(({ endReason, title, preview }) => [endReason, title, preview?.type])).toEqual([
    ['sold', 'Fan', 'listing'],
    ['removed', 'Fan', undefined],
    ['removed', 'Post', undefined],
    ['removed', 'Reel', undefined],
    ['not_public', 'Group', 'post'],
    ['moderator', 'Test store', 'store'],
    ['auction_ended', 'Mahogany chair', 'listing'],
  ]);
  expect(ended.map(({ amount }) => amount)).toEqual(ads.map(() => '5.00'));
  expect(ended.at(-1)?.endsAt).toBe(lot.auctionEndsAt);
});

test('a corrected birth date ends all but listings, and deletion ends the rest', async () => {
  const owner = await server.member();
  const listing = await listItem(owner);
  const [store, item] = [
    await runAd(owner, moderator, 'store', listing.storeId),
    await runAd(owner, moderator, 'listing', listing.id),
  ];
  const account = server.db.updateTable('users').where('id', '=', owner.id);
  await account.set({ birth_date: `${server.clock.now().getFullYear() - 15}-01-01` }).execute();
  expect((await reload(owner, store)).endReason).toBe('account');
  expect((await reload(owner, item)).status).toBe('active');
  await account.set({ status: 'deleting' }).execute();
  const [bill] = (await moderator.call(endpoints.billing, { query: {} })).items;
  expect(bill).toMatchObject({ id: item.id, status: 'ended', guardianMustAgree: true });
});

test("the billing list holds what was approved, and its CSV keeps members' text as text", async () => {
  const owner = await server.member({ displayName: '@Zoë, "Z"' });
  const ad = await runAd(owner, moderator, 'post', (await publish(owner, '=1+1;=2\n\tdeal')).id, {
    tier: 'medium',
  });
  const { body: waiting } = await tryPromote(owner, 'post', (await publish(owner, 'Waiting')).id);
  server.clock.advance(2 * DAY + HOUR);
  const [bill] = (await moderator.call(endpoints.billing, { query: {} })).items;
  expect(bill).toMatchObject({ id: ad.id, email: owner.email, daysRun: 3, amount: '42.00', currency: 'XCD' });

  const { body: csv, headers } = await moderator.attempt(endpoints.billingCsv);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  const line = csv.split('\r\n')[1];
  expect(line).toContain(`"'@Zoë, ""Z"""`);
  expect(line).toContain(`"'=1+1;=2 deal"`);
  expect(line).toMatch(/,7,3,"XCD","14.00","42.00"$/);
  expect(csv).not.toContain(waiting.id);
});
