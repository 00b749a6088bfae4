import type { Page } from '@playwright/test';
import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';

import { bid, listAuction } from '../server/testing/market';
import { about } from '../server/testing/people';
import { publish, publishReel } from '../server/testing/posts';
import { adsInHome, runAd } from '../server/testing/promotions';
import { listItem } from '../server/testing/selling';
import { adCard, fillHome, scrollToAd } from './support/ads';
import { expect, expectAccessible, screenshot, test } from './support/test';

const DAY_MS = 86_400_000;

function sendToBackground(page: Page, hidden: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );
}

test('a view needs half the card, on the front screen, for a second', async ({ server, openAs }) => {
  const [ann, ben] = [await server.member(), await server.member()];
  const promotion = await runAd(ann, await server.moderator(), 'listing', (await listItem(ann)).id, {
    days: 1,
  });
  await fillHome(ben, 8);
  const page = await openAs(ben, '/inbox');
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByText('Note 8')).toBeVisible();

  async function viewsAfter(ms: number) {
    await page.clock.runFor(ms);
    await page.evaluate(() => fetch('/').then(() => undefined));
    return (await ann.call(promotionEndpoints.get, about(promotion))).stats.views;
  }

  /** Scrolls until this share of the card stands above the list's lower edge. */
  async function reveal(share: number) {
    await adCard(page).evaluate((card, part) => {
      const list = card.closest('[tabindex="0"]') as HTMLElement;
      const { top, height } = card.getBoundingClientRect();
      list.scrollTop += top + height * part - list.getBoundingClientRect().bottom;
      list.dispatchEvent(new Event('scroll'));
    }, share);
  }

  await sendToBackground(page, true);
  await scrollToAd(page);
  expect(await viewsAfter(3000), 'with the app in the background').toBe(0);

  await reveal(0.35);
  await page.clock.runFor(500);
  await sendToBackground(page, false);
  expect(await viewsAfter(3000), 'with a third of the card showing').toBe(0);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await reveal(0.65);
  expect(await viewsAfter(600), 'before the second is up').toBe(0);
  await page.getByRole('tab', { name: /Inbox/ }).dispatchEvent('click');
  expect(await viewsAfter(3000), 'under another tab').toBe(0);

  await page.clock.resume();
  await page.getByRole('tab', { name: /Home/ }).click();
  await expect.poll(() => viewsAfter(0)).toBe(1);
  expect(await viewsAfter(5000), 'while the look goes on').toBe(1);

  // Offline, only the cached card's own end can take it away.
  await page.context().setOffline(true);
  await expect(adCard(page)).toBeVisible();
  await page.clock.fastForward(DAY_MS);
  await expect(adCard(page)).toHaveCount(0);
  await expect(page.getByText('Note 1')).toBeVisible();
  await ann.call(promotionEndpoints.stop, about(promotion));
});

test('a post, a reel and a store each have a card that opens them', async ({ server, openAs }) => {
  const ann = await server.member({ displayName: 'Ann Clarke', handle: 'annclarke' });
  const [ben, moderator] = [await server.member(), await server.moderator()];
  const mediaUrls = [(await ann.upload()).url];
  const targets = [
    ['post', (await publish(ann, 'Fish fry on Friday', { mediaUrls })).id, 'Fish fry on Friday', 'See post'],
    ['reel', (await publishReel(ann, 'How I cane a chair')).id, 'How I cane a chair', 'Watch reel'],
    ['store', (await listItem(ann)).storeId, 'Bay Finds', 'Visit store'],
  ] as const;
  await fillHome(ben, 8);
  const page = await openAs(ben, '/inbox');

  for (const [type, id, text, invitation] of targets) {
    const promotion = await runAd(ann, moderator, type, id);
    await page.goto('/');
    const card = await scrollToAd(page);
    await expect(card).toContainText(text);
    await screenshot(page, `ad-${type}`);
    await card.getByRole('button', { name: invitation }).click();
    await expect(page).toHaveURL(`/${type}s/${id}`);
    await expect
      .poll(async () => (await ann.call(promotionEndpoints.get, about(promotion))).stats.taps)
      .toBe(1);
    await ann.call(promotionEndpoints.stop, about(promotion));
  }
});

test("an auction's card in the Market is live, and the reader controls it", async ({ server, openAs }) => {
  const ann = await server.member({ displayName: 'Ann Clarke', handle: 'ann' });
  const [ben, cy] = [await server.member(), await server.member()];
  const photoUrls = [(await ann.upload()).url];
  const auction = await listAuction(ann, { photoUrls });
  for (let number = 1; number <= 10; number++) await listItem(ann, { title: `Lamp ${number}` });
  await runAd(ann, await server.moderator(), 'listing', auction.id);
  await fillHome(ben, 8);

  const page = await openAs(ben, '/market');
  const card = await scrollToAd(page);
  await expect(card).toContainText('BBD 50.00');
  await bid(cy, auction.id, '75');
  await expect(card).toContainText('BBD 75.00');
  await expect(card).toContainText(/23h \d+m · 1 bid/);
  await expectAccessible(page);
  await screenshot(page, 'ad-market');

  await card.getByRole('button', { name: 'Why this ad' }).click();
  const why = page.getByRole('dialog', { name: 'Why this ad' });
  await expect(why).toContainText('Ann Clarke pays to show this');
  await screenshot(page, 'ad-why');
  await why.getByRole('button', { name: 'Hide this ad' }).click();
  await expect(page.getByText('Ad hidden')).toBeVisible();
  await expect.poll(() => adsInHome(ben)).toEqual([]);
  await screenshot(page, 'ad-hidden');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => adsInHome(ben)).toHaveLength(1);

  await card.getByRole('button', { name: 'More for this ad' }).click();
  await page.getByRole('button', { name: 'Report this ad' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('A moderator will look at it.')).toBeVisible();
  await expect(page.getByText('Ad hidden')).toBeVisible();
  await expect.poll(() => adsInHome(ben)).toEqual([]);

  // The promotion has six days left, but it ends with its auction.
  const home = await openAs(cy, '/market', { viewport: { width: 320, height: 640 } });
  await scrollToAd(home);
  await screenshot(home, 'ad-market-narrow');
  server.clock.advance(DAY_MS + 60_000);
  await server.runJobs();
  await expect(adCard(home)).toHaveCount(0);
});
