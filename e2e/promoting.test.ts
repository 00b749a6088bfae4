import { readFile } from 'node:fs/promises';

import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';

import { bid, listAuction } from '../server/testing/market';
import { publish } from '../server/testing/posts';
import { listItem } from '../server/testing/selling';
import { fillHome, scrollToAd } from './support/ads';
import { expect, expectAccessible, screenshot, test } from './support/test';

test('from Promote through approval to results and the bill', async ({ server, openAs }) => {
  test.slow();
  const ann = await server.member({ displayName: 'Ann Clarke', handle: 'ann' });
  const [ben, moderator] = [await server.member(), await server.moderator()];
  const auction = await listAuction(ann, { auctionDays: 3, photoUrls: [(await ann.upload()).url] });
  await fillHome(ben, 8);

  const seller = await openAs(ann, `/listings/${auction.id}`);
  await seller.getByRole('button', { name: 'More', exact: true }).click();
  await seller.getByRole('button', { name: 'Promote' }).click();
  await seller.getByRole('radio', { name: /^Medium/ }).click();
  await expect(seller.getByText('BBD 98.00')).toBeVisible();
  await expect(seller.getByText('Your auction ends first')).toBeVisible();
  await expectAccessible(seller);
  await screenshot(seller, 'promote');
  await seller.getByRole('radio', { name: '3 days' }).click();
  await seller.getByRole('button', { name: 'Decrease days' }).click();
  await expect(seller.getByText('Your auction ends first')).toBeHidden();
  await expect(seller.getByText('BBD 28.00')).toBeVisible();
  await seller.getByText('No number of views is promised').scrollIntoViewIfNeeded();
  await screenshot(seller, 'promote-preview');
  await seller.getByRole('button', { name: 'Submit for review' }).click();
  await expect(seller.getByText('Waiting for review')).toBeVisible();

  const desk = await openAs(moderator, '/desk?panel=promotions');
  await expect(desk.getByText('Listing · Medium · 2 days')).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'promotion-queue');
  await desk.getByRole('button', { name: 'Approve' }).click();
  await desk.getByRole('switch', { name: 'Suitable for teens' }).click();
  await screenshot(desk, 'promotion-approve');
  await desk.getByRole('button', { name: 'Approve promotion' }).click();
  await expect(desk.getByText('No promotions to review')).toBeVisible();
  await expect(seller.getByText('Running', { exact: true })).toBeVisible();

  const own = async () => (await ann.call(promotionEndpoints.mine, { query: {} })).items[0];
  const reader = await openAs(ben, '/');
  const card = await scrollToAd(reader);
  await expect.poll(own).toMatchObject({ teenSafe: true, stats: { views: 1 } });
  await screenshot(reader, 'ad-auction');
  await card.getByRole('button', { name: 'See auction' }).click();
  await expect.poll(own).toMatchObject({ stats: { taps: 1 } });
  await bid(ben, auction.id, '60');

  await seller.getByRole('button', { name: 'Refresh results' }).click();
  for (const name of ['Views: 1', 'Reached: 1', 'Taps: 1', 'Bids: 1', 'Orders: 0', 'Follows: 0'])
    await expect(seller.getByRole('radio', { name })).toBeVisible();
  await seller.getByRole('radio', { name: 'Bids' }).click();
  await expect(seller.getByRole('img', { name: /^Bids by day.*: 1/ })).toBeVisible();
  await expectAccessible(seller);
  await screenshot(seller, 'promotion-results');

  await seller.getByRole('button', { name: 'Stop early' }).click();
  await seller.getByRole('button', { name: 'Stop promotion' }).click();
  await expect(seller.getByText('You stopped it early.')).toBeVisible();
  await seller.getByText('Days run').scrollIntoViewIfNeeded();
  await screenshot(seller, 'promotion-bill');

  await desk.getByRole('tab', { name: 'Billing' }).click();
  await expect(desk.getByText('1 of 2 days run')).toBeVisible();
  await screenshot(desk, 'billing');
  const [download] = await Promise.all([
    desk.waitForEvent('download'),
    desk.getByRole('button', { name: 'Download CSV' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF[^]*Mahogany chair.*14\.00/);

  await seller.getByRole('button', { name: 'Run again' }).click();
  await expect(seller.getByRole('radio', { name: /^Medium/ })).toBeChecked();
  await seller.getByRole('button', { name: 'Submit for review' }).click();
  await desk.getByRole('tab', { name: 'Promotions' }).click();
  await desk.getByRole('button', { name: 'Reject' }).click();
  await desk.getByRole('button', { name: 'Reject promotion' }).click();
  await expect(desk.getByText('Tell the advertiser why.')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Reason' }).fill('The photo shows no chair.');
  await desk.getByRole('button', { name: 'Reject promotion' }).click();
  await expect(seller.getByText('The photo shows no chair.').first()).toBeVisible();

  await seller.goto('/promotions');
  await expect(seller.getByRole('button', { name: /Ended.*1 view · 1 tap/ })).toBeVisible();
  await expect(seller.getByRole('button', { name: /Rejected.*The photo shows no chair/ })).toBeVisible();
  await expectAccessible(seller);
  await screenshot(seller, 'promotions');
});

test('a teen is told why a post cannot be promoted, promotes a listing and withdraws it', async ({
  server,
  openAs,
}) => {
  const teen = await server.teen();
  await listItem(teen, { title: 'Skateboard' });
  const post = await publish(teen, 'Sports day', { visibility: 'public' });
  const page = await openAs(teen, `/posts/${post.id}`, { viewport: { width: 320, height: 640 } });

  await page.getByRole('button', { name: 'More for this post' }).click();
  await page.getByRole('button', { name: 'Promote' }).click();
  await expect(page.getByText('Until you are 18 you can promote your listings')).toBeVisible();
  await page.getByRole('button', { name: 'Choose something else' }).click();
  await expect(page.getByRole('button', { name: 'Skateboard' })).toBeVisible();
  await screenshot(page, 'promote-picker');
  await page.getByRole('button', { name: 'Skateboard' }).click();
  await expect(page.getByText('Ask a parent or guardian first')).toBeVisible();
  await screenshot(page, 'promote-teen');
  await page.getByRole('button', { name: 'Submit for review' }).click();

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('button', { name: 'Withdraw promotion' }).click();
  await expect(page.getByText('You withdrew it during review.')).toBeVisible();
});
