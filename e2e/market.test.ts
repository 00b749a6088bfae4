import { randomUUID } from 'node:crypto';

import { listAuction } from '../server/testing/market';
import { openBidSheet } from './support/bidding';
import { expect, test } from './support/test';

test('a dead link leads to the Market, which shows what was listed meanwhile and explains a low bid', async ({
  server,
  openAs,
}) => {
  const [seller, buyer] = await Promise.all([server.member(), server.member()]);
  const page = await openAs(buyer, `/listings/${randomUUID()}`);
  await expect(page.getByText('Not available')).toBeVisible();
  await page.getByRole('button', { name: 'Browse the Market' }).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await listAuction(seller);
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await page.getByText('Mahogany chair').click();

  const sheet = await openBidSheet(page);
  await sheet.getByRole('textbox', { name: 'Your bid' }).fill('49');
  await sheet.getByRole('button', { name: 'Place bid' }).click();
  await expect(sheet.getByText('The minimum is BBD 50.00')).toBeVisible();
});
