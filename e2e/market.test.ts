import { listAuction } from '../server/testing/market';
import { openBidSheet } from './support/bidding';
import { expect, test } from './support/test';

test('a window shows what was listed meanwhile, and explains a bid below the start', async ({
  server,
  openAs,
}) => {
  const [seller, buyer] = await Promise.all([server.member(), server.member()]);
  const page = await openAs(buyer, '/market');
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
