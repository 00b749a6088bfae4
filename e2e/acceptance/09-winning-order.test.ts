import { bid, listAuction } from '../../server/testing/market';
import { bidMinimum } from '../support/bidding';
import { expect, screenshot, test } from '../support/test';

test('an auction that ends with bids puts an order at the high bid in both Orders tabs', async ({
  server,
  openAs,
}) => {
  const [seller, loser, winner] = await Promise.all([server.member(), server.member(), server.member()]);
  const { id, auctionEndsAt } = await listAuction(seller);
  await bid(loser, id, '100');
  server.clock.set(Date.parse(auctionEndsAt) - 5 * 60_000);
  const path = `/listings/${id}`;
  const [sellerPage, winnerPage] = await Promise.all([openAs(seller, path), openAs(winner, path)]);
  await bidMinimum(winnerPage);

  server.clock.set(Date.parse(auctionEndsAt) + 1000);
  await server.runJobs();

  await expect(winnerPage.getByText('You won at BBD 105.00.')).toBeVisible();
  await expect(sellerPage.getByText('Sold for BBD 105.00.')).toBeVisible();
  await screenshot(winnerPage, 'won');
  for (const [page, tab, situation] of [
    [winnerPage, 'Buying', 'Waiting for the seller'],
    [sellerPage, 'Selling', 'Waiting for you'],
  ] as const) {
    await page.getByRole('button', { name: 'View order' }).click();
    await expect(page.getByText(situation)).toBeVisible();
    await page.goto('/orders');
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('button', { name: /Mahogany chair.*BBD 105\.00/ })).toHaveCount(1);
  }
  await screenshot(winnerPage, 'won-order');
});
