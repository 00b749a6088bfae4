import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';

import { listAuction } from '../../server/testing/market';
import { bidMinimum } from '../support/bidding';
import { expect, screenshot, test } from '../support/test';

test('a bid a minute before the end adds 2 minutes to both countdowns', async ({ server, openAs }) => {
  const [seller, bidder] = await Promise.all([server.member(), server.member()]);
  const { id, auctionEndsAt } = await listAuction(seller);
  const end = Date.parse(auctionEndsAt);
  // The browsers' own clocks stay a day behind, so this also shows that countdowns follow the server's.
  server.clock.set(end - 60_000);
  const path = `/listings/${id}`;
  const [sellerPage, bidderPage] = await Promise.all([openAs(seller, path), openAs(bidder, path)]);
  for (const page of [sellerPage, bidderPage])
    await expect(page.getByRole('timer')).toHaveText(/^(1:00|0:\d\d)$/);

  await Promise.all([
    bidMinimum(bidderPage),
    ...[sellerPage, bidderPage].map((page) => page.getByText('+2:00').waitFor()),
  ]);

  for (const page of [sellerPage, bidderPage])
    await expect(page.getByRole('timer')).toHaveText(/^(3:00|2:\d\d)$/);
  await screenshot(sellerPage, 'extended');
  expect(await seller.call(listingEndpoints.get, { params: { id } })).toMatchObject({
    auctionEndsAt: new Date(end + 120_000).toISOString(),
  });
});
