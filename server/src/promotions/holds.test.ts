import { moderationEndpoints as desk } from '@social-commerce/domain/moderation/endpoints';
import { promotionEndpoints as endpoints } from '@social-commerce/domain/promotions/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import type { ReportTarget } from '@social-commerce/domain/reports/schemas';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { decide, report, target } from '../../testing/moderation';
import { about } from '../../testing/people';
import { groupOf, publish, publishReel } from '../../testing/posts';
import { approve, runAd } from '../../testing/promotions';
import { listItem } from '../../testing/selling';
import { DAY, HOUR } from '../platform/clock';

const server = await startTestServer();
afterAll(() => server.stop());
const moderator = await server.moderator();
const crowd = await Promise.all([server.member(), server.member(), server.member()]);

type Thing = { id: string };
const hideByReports = (reported: ReportTarget) =>
  Promise.all(crowd.map((member) => report(member, reported)));
const because = (member: Thing) => ({ ...about(member), body: { reason: 'Checked' } });
const billOf = async ({ id }: Thing) =>
  (await moderator.call(endpoints.billing, { query: {} })).items.find((bill) => bill.id === id);

test('time that reports hide an ad, its target or its group is not billed, and its end stays', async () => {
  const owner = await server.member();
  const group = await groupOf(owner, 'public');
  const [listing, post, reel] = [await listItem(owner), await publish(owner, 'Ad'), await publishReel(owner)];
  const storeAd = await runAd(owner, moderator, 'store', listing.storeId);
  const ads = [
    storeAd,
    await runAd(owner, moderator, 'listing', listing.id),
    await runAd(owner, moderator, 'post', post.id),
    await runAd(owner, moderator, 'reel', reel.id),
    await runAd(owner, moderator, 'post', (await publish(owner, 'Inside', { groupId: group.id })).id),
  ];
  const reported = [
    target('promotion', storeAd),
    target('listing', listing),
    target('post', post),
    target('reel', reel),
    target('group', group),
  ];
  server.clock.advance(HOUR);
  for (const thing of reported) await hideByReports(thing);
  server.clock.advance(3 * DAY + HOUR);
  for (const ad of ads) expect(await owner.call(endpoints.get, about(ad))).toMatchObject({ daysRun: 1 });
  for (const thing of reported) await decide(moderator, thing, 'dismiss');
  server.clock.advance(9 * DAY);
  for (const ad of ads)
    expect(await billOf(ad)).toMatchObject({ endsAt: ad.endsAt, daysRun: 4, amount: '20.00' });
  expect((await moderator.call(endpoints.billingCsv)).split('\r\n')[1]).toMatch(/,7,4,"BBD","5.00","20.00"$/);
});

test('a suspension is not billed, and one that overlaps a hiding is taken off once', async () => {
  const owner = await server.member();
  const post = await publish(owner, 'Ad');
  const ad = await runAd(owner, moderator, 'post', post.id, { days: 30 });
  server.clock.advance(HOUR);
  await hideByReports(target('post', post));
  server.clock.advance(DAY);
  await moderator.call(desk.suspend, because(owner));
  server.clock.advance(DAY);
  await decide(moderator, target('post', post), 'dismiss');
  server.clock.advance(DAY);
  await moderator.call(desk.reinstate, because(owner));
  server.clock.advance(2 * DAY);
  expect((await billOf(ad))?.daysRun).toBe(3);
  await moderator.call(desk.suspend, because(owner));
  server.clock.advance(40 * DAY);
  await moderator.call(desk.reinstate, because(owner));
  expect(await billOf(ad)).toMatchObject({ status: 'ended', daysRun: 3 });
});

test('a hidden ad stays free through a new review, and until the report is upheld', async () => {
  const owner = await server.member();
  const listing = await listItem(owner);
  const ad = await runAd(owner, moderator, 'listing', listing.id);
  server.clock.advance(DAY + HOUR);
  await hideByReports(target('listing', listing));
  server.clock.advance(DAY);
  await owner.call(listingEndpoints.edit, { ...about(listing), body: { title: 'Honest fan' } });
  expect(await billOf(ad)).toMatchObject({ status: 'pending', daysRun: 2 });
  server.clock.advance(2 * DAY);
  await approve(moderator, ad);
  server.clock.advance(2 * DAY);
  await decide(moderator, target('listing', listing), 'hide');
  expect(await billOf(ad)).toMatchObject({ status: 'ended', daysRun: 2 });
});
