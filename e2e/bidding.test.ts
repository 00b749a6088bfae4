import type { Route } from '@playwright/test';
import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';

import { bid, listAuction } from '../server/testing/market';
import { bidMinimum, openBidSheet } from './support/bidding';
import { expect, expectAccessible, screenshot, test } from './support/test';

test('a slip is questioned and withdrawn, and a lost answer is found out', async ({ server, openAs }) => {
  const [seller, ann] = await Promise.all([server.member(), server.member()]);
  const { id } = await listAuction(seller, { buyNowPrice: '300' });
  const page = await openAs(ann, `/listings/${id}`);
  await page.getByRole('button', { name: /Buy now/ }).waitFor();
  await screenshot(page, 'auction-fresh');

  await test.step('5,000 must be typed twice, and can be taken back', async () => {
    const sheet = await openBidSheet(page);
    await sheet.getByRole('textbox', { name: 'Your bid' }).fill('5,000');
    await sheet.getByRole('button', { name: 'Place bid' }).click();
    const again = sheet.getByRole('textbox', { name: 'Type the amount again' });
    await again.fill('50');
    await sheet.getByRole('button', { name: 'Confirm bid' }).click();
    await expect(sheet.getByText("That isn't BBD 5,000.00.")).toBeVisible();
    await screenshot(page, 'slip');
    await again.fill('5000');
    await sheet.getByRole('button', { name: 'Confirm bid' }).click();
    await page.getByRole('button', { name: 'Withdraw bid' }).click();
    await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
    await expect(page.getByTestId('high-bid')).toHaveText('BBD 50.00');
    await expect(page.getByText('A bid in the last 2 minutes')).toBeVisible();
  });

  const bids = `**/listings/${id}/bids`;
  await test.step('a bid that never left is reported as not placed', async () => {
    await page.route(bids, (route) => route.abort(), { times: 1 });
    await (await openBidSheet(page)).getByRole('button', { name: 'Place bid' }).click();
    await expect(page.getByText('Your bid of BBD 50.00 was not placed.', { exact: true })).toBeVisible();
  });

  await test.step('one whose answer never came is reported after a restart, and counts once', async () => {
    let arrived = false;
    await page.route(bids, (route) => route.fetch().then(() => (arrived = true)), { times: 1 });
    await (await openBidSheet(page)).getByRole('button', { name: 'Place bid' }).click();
    await expect.poll(() => arrived).toBe(true);
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('sending'));
    await page.reload();
    await expect(page.getByText('Your bid of BBD 50.00 went through.', { exact: true })).toBeVisible();
    await expect(page.getByText("You're the highest bidder.")).toBeVisible();
    const history = await ann.call(auctionEndpoints.history, { params: { id }, query: {} });
    expect(history.items.map((row) => row.withdrawn)).toEqual([false, true]);
  });
});

test('a lot is won in its last minute with a dead socket, held-up bids and a slow phone clock', async ({
  server,
  openAs,
}) => {
  const [seller, ann, ben] = await Promise.all([server.member(), server.member(), server.member()]);
  const { id, auctionEndsAt } = await listAuction(seller);
  server.clock.set(Date.parse(auctionEndsAt) - 59_000);
  const page = await openAs(ann, '/bids');
  await page.clock.setSystemTime(server.clock.now().getTime() - 300_000);
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(`/listings/${id}`);
  await expect(page.getByRole('timer')).toHaveText(/^0:\d\d$/);
  const bids = `**/listings/${id}/bids`;

  await test.step('a refusal is told though the sheet has closed', async () => {
    const held = new Promise<Route>((resolve) => void page.route(bids, resolve, { times: 1 }));
    const sheet = await openBidSheet(page);
    await sheet.getByRole('button', { name: 'Place bid' }).click();
    await sheet.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Sending your bid of BBD 50.00')).toBeVisible();
    await bid(ben, id, '50');
    await (await held).continue();
    await expect(
      page.getByText(/^Your bid .* was not placed. Outbid, the new minimum is BBD 52.50/),
    ).toBeVisible();
  });

  await test.step('the answer to a bid shows without a refetch', async () => {
    await expect(page.getByTestId('high-bid')).toHaveText('BBD 50.00');
    // Ben's bid added two minutes, and so will Ann's.
    server.clock.set(Date.parse(auctionEndsAt) + 60_000);
    const listing = `**/listings/${id}`;
    await page.route(listing, (route) => route.fulfill({ status: 500 }));
    await bidMinimum(page);
    server.clock.set(Date.parse(auctionEndsAt) + 180_000);
    await page.unroute(listing);
    await page.reload();
    await expect(page.getByRole('timer')).toHaveText(/^0:\d\d$/);
  });

  await test.step('a rival is seen without the socket', async () => {
    await bid(ben, id, '60');
    await expect(page.getByText("You've been outbid.")).toBeVisible();
  });

  await test.step('a bid reported as not placed is corrected when it arrives after all', async () => {
    const held = new Promise<Route>((resolve) => void page.route(bids, resolve, { times: 1 }));
    await (await openBidSheet(page)).getByRole('button', { name: 'Place bid' }).click();
    const route = await held;
    await route.abort();
    await expect(page.getByText('Your bid of BBD 63.00 was not placed.', { exact: true })).toBeVisible();
    const body = route.request().postDataJSON();
    server.clock.set((await ann.call(auctionEndpoints.bid, { params: { id }, body })).auctionEndsAt);
    await server.runJobs();
    await expect(page.getByText('You won at BBD 63.00.')).toBeVisible();
    await expect(page.getByText('Your bid of BBD 63.00 went through.')).toBeVisible();
  });
});

test('buy now gives way to a first bid, or ends the auction with an order', async ({ server, openAs }) => {
  const [seller, ann, ben] = await Promise.all([server.member(), server.member(), server.member()]);
  const taken = await listAuction(seller, { buyNowPrice: '300' });
  const free = await listAuction(seller, { buyNowPrice: '200' });
  const page = await openAs(ann, `/listings/${taken.id}`);
  const confirm = page.getByRole('button', { name: 'Confirm purchase' });
  await page.getByRole('button', { name: 'Buy now for BBD 300.00' }).click();
  await bid(ben, taken.id, '50');
  await expect(page.getByRole('dialog').getByText('Someone has bid, so buy now is gone.')).toBeVisible();
  await expect(confirm).toBeDisabled();

  await page.goto(`/listings/${free.id}`);
  await page.getByRole('button', { name: 'Buy now for BBD 200.00' }).click();
  await confirm.click();
  await expect(page.getByText('Waiting for the seller')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('You won at BBD 200.00.')).toBeVisible();
});

test('My bids and the watchlist stay live, and a teen is told why a lot is out of reach', async ({
  server,
  openAs,
}) => {
  const [seller, teen, rival] = await Promise.all([server.member(), server.teen(), server.member()]);
  const chair = await listAuction(seller, { photoUrls: [(await seller.upload()).url] });
  const lamp = await listAuction(seller, { title: 'Brass lamp', auctionDays: 3 });
  const sofa = await listAuction(seller, { title: 'Sofa', deliveryOptions: ['shipping'] });
  await bid(teen, chair.id, '50');

  const page = await openAs(teen, `/listings/${sofa.id}`, { viewport: { width: 320, height: 640 } });
  await expect(page.getByText(/This lot has no pickup/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bid', exact: true })).toBeHidden();
  await page.goto(`/listings/${lamp.id}`);
  await page.getByRole('button', { name: 'Watch', exact: true }).click();
  await page.getByRole('button', { name: 'Stop watching' }).waitFor();
  await screenshot(page, 'auction-320');

  await page.goto('/bids');
  const row = page.getByRole('button', { name: /^Mahogany chair/ });
  await expect(row).toContainText('Leading');
  await bid(rival, chair.id, '60');
  await expect(row).toContainText(/BBD 60\.00.*Outbid/);
  await screenshot(page, 'my-bids');
  await expectAccessible(page);
  server.clock.set(chair.auctionEndsAt);
  await server.runJobs();
  await expect(page.getByText('No live bids')).toBeVisible();
  await page.getByRole('tab', { name: 'Lost' }).click();
  await expect(row).toContainText('Lost');

  await page.getByRole('tab', { name: 'Watching' }).click();
  await bid(rival, lamp.id, '75');
  await expect(page.getByRole('button', { name: /^Brass lamp/ })).toContainText('BBD 75.00');
  await screenshot(page, 'watchlist');
  await page.getByRole('button', { name: 'Stop watching Brass lamp' }).click();
  await expect(page.getByText('Your watchlist is empty')).toBeVisible();
});

test('a seller adds a note, cancels with a reason, and relists', async ({ server, openAs }) => {
  const [seller, ann] = await Promise.all([server.member(), server.member()]);
  const { id } = await listAuction(seller, { auctionDays: 3 });
  await bid(ann, id, '50');
  const [page, annPage] = await Promise.all([
    openAs(seller, `/listings/${id}`),
    openAs(ann, `/listings/${id}`),
  ]);

  await page.getByRole('button', { name: /Add a note/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('One leg is loose.');
  await page.getByRole('button', { name: 'Add note', exact: true }).click();
  await expect(annPage.getByText('One leg is loose.')).toBeVisible();
  await screenshot(page, 'seller-tools');

  await page.getByRole('button', { name: /Cancel auction/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Cancel this auction?' });
  await sheet.getByRole('radio', { name: 'It was damaged' }).click();
  await screenshot(page, 'cancel-auction');
  await sheet.getByRole('button', { name: 'Cancel auction' }).click();
  await expect(annPage.getByText('This auction was cancelled: It was damaged')).toBeVisible();

  await page.getByRole('button', { name: 'Relist' }).click();
  await expect(page.getByText('This is your auction.')).toBeVisible();
  await expect(page).not.toHaveURL(new RegExp(id));
  await annPage.getByRole('button', { name: 'See the new auction' }).click();
  await expect(annPage.getByRole('button', { name: 'Bid', exact: true })).toBeEnabled();
});
