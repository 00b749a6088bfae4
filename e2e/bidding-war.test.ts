import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';

import { listAuction } from '../server/testing/market';
import { bidMinimum, openBidSheet } from './support/bidding';
import { expect, expectAccessible, screenshot, test } from './support/test';

test('a last-minute war between three ends in an order, a no-show and a second chance', async ({
  server,
  openAs,
}) => {
  test.slow();
  const [seller, ann, ben, cal] = await Promise.all([
    server.member({ displayName: 'Sam' }),
    server.member({ displayName: 'Ann' }),
    server.member({ displayName: 'Ben' }),
    server.member({ displayName: 'Cal' }),
  ]);
  const { id, auctionEndsAt } = await listAuction(seller, { photoUrls: [(await seller.upload()).url] });
  const end = Date.parse(auctionEndsAt);
  const path = `/listings/${id}`;
  server.clock.set(end - 110_000);
  const [annPage, benPage, calPage] = await Promise.all([
    openAs(ann, path),
    openAs(ben, path),
    openAs(cal, path),
  ]);

  await test.step('Ann opens, and the clock grows for everyone', async () => {
    await calPage.getByRole('timer').waitFor();
    server.clock.set(end - 60_000);
    await Promise.all([bidMinimum(annPage), calPage.getByText('+2:00').waitFor()]);
  });

  await test.step("Ben's auto-bid takes the lead for no more than it needs", async () => {
    server.clock.set(end + 60_000);
    const sheet = await openBidSheet(benPage);
    await sheet.getByRole('switch', { name: /Auto-bid/ }).click();
    await sheet.getByRole('textbox', { name: 'Your maximum' }).fill('$120');
    await screenshot(benPage, 'auto-bid');
    await expectAccessible(benPage);
    await sheet.getByRole('button', { name: 'Set maximum · BBD 120.00' }).click();
    await expect(annPage.getByText("You've been outbid.")).toBeVisible();
    await expect(annPage.getByTestId('high-bid')).toHaveText('BBD 52.50');
  });

  await test.step('it answers Ann at once', async () => {
    const sheet = await openBidSheet(annPage);
    await sheet.getByRole('radio', { name: '70.00' }).click();
    await sheet.getByRole('button', { name: 'Place bid' }).click();
    await expect(sheet.getByText('Outbid, the new minimum is BBD 77.18')).toBeVisible();
    await screenshot(annPage, 'outbid-at-once');
    await sheet.getByRole('button', { name: 'Close' }).click();
    await annPage.getByRole('button', { name: /Bid history/ }).click();
  });

  await test.step('Cal jumps to 200, and Ann sees it without a name', async () => {
    const sheet = await openBidSheet(calPage);
    await sheet.getByRole('textbox', { name: 'Your bid' }).fill('200');
    await sheet.getByRole('button', { name: 'Place bid' }).click();
    await expect(benPage.getByText("You've been outbid.")).toBeVisible();
    await expect(annPage.getByText('Bidder 3', { exact: true })).toBeVisible();
    await expect(annPage.getByRole('img', { name: /from BBD 50\.00 to BBD 200\.00/ })).toBeVisible();
    await expect(annPage.getByText(/\b(Ben|Cal)\b/).filter({ visible: true })).toHaveCount(0);
    await screenshot(annPage, 'bid-history');
    await expectAccessible(annPage);
  });

  await test.step('Cal wins', async () => {
    server.clock.set(end + 20 * 60_000);
    await server.runJobs();
    await expect(calPage.getByText('You won at BBD 200.00.')).toBeVisible();
    await expect(calPage.getByRole('button', { name: 'View order' })).toBeVisible();
    await expect(benPage.getByText('Someone else won at BBD 200.00.')).toBeVisible();
  });

  const sellerPage = await openAs(seller, path);
  await test.step("Cal doesn't show", async () => {
    await sellerPage.getByRole('button', { name: 'View order' }).click();
    await sellerPage.getByRole('button', { name: 'Accept', exact: true }).click();
    await sellerPage.getByRole('button', { name: 'Cancel order' }).click();
    const sheet = sellerPage.getByRole('dialog');
    await sheet.getByRole('radio', { name: /didn't show/ }).click();
    await sheet.getByRole('button', { name: 'Cancel order' }).click();
    await expect(calPage.getByText('The order at BBD 200.00 was cancelled.')).toBeVisible();
  });

  await test.step('Ben gets it for what Ann made him pay', async () => {
    await sellerPage.getByRole('button', { name: 'Back' }).click();
    await expect(sellerPage.getByText('Next bidder · BBD 73.50')).toBeVisible();
    await screenshot(sellerPage, 'second-chance-seller');
    await sellerPage.getByRole('button', { name: 'Offer a second chance' }).click();
    await sellerPage.getByRole('button', { name: 'Send offer' }).click();
    await benPage.getByRole('button', { name: 'See the offer' }).click();
    const buy = benPage.getByRole('button', { name: 'Buy for BBD 73.50' });
    await buy.waitFor();
    await screenshot(benPage, 'second-chance');
    await expectAccessible(benPage);
    await buy.click();
    await expect(sellerPage.getByText('Sold for BBD 73.50.')).toBeVisible();
    const orders = await ben.call(orderEndpoints.list, { query: { role: 'buyer' } });
    expect(orders.items).toMatchObject([{ unitPrice: '73.50', status: 'placed' }]);
    await expect(benPage).toHaveURL(new RegExp(`${orders.items[0]?.id}$`));
  });
});
