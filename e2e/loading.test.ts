import { listAuction } from '../server/testing/market';
import { openBidSheet } from './support/bidding';
import { expect, test } from './support/test';

test('opening a listing fetches no more pages of the Market, no map and no unused icons', async ({
  server,
  openAs,
}) => {
  const [seller, buyer] = await Promise.all([server.member(), server.member()]);
  const location = { lat: 13.1, lng: -59.6, label: 'Bridgetown' };
  for (let count = 0; count < 30; count++) await listAuction(seller, { location });
  const page = await openAs(buyer);
  const fetched = (part: string) =>
    page.evaluate(
      (part) => performance.getEntriesByType('resource').filter(({ name }) => name.includes(part)).length,
      part,
    );

  const findPeople = page.locator('[aria-label="Find people"]');
  await expect(findPeople).toBeVisible();
  await page.getByRole('tab', { name: 'Market' }).click();
  // A tab that is only behind another would still take the keyboard's focus.
  await expect(findPeople).toBeHidden();

  await page.getByText('Mahogany chair').first().click();
  const sheet = await openBidSheet(page);
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(sheet).toBeHidden();
  expect(await fetched('used-icons')).toBe(1);
  for (const part of ['cursor=', 'BrowserMap', 'MaterialIcons']) expect(await fetched(part), part).toBe(0);

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('region', { name: 'Map of the pickup area' })).toBeVisible();
  expect(await fetched('BrowserMap')).toBe(1);
});
