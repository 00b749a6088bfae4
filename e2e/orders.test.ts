import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { listAuction } from '../server/testing/market';
import { award, listGoods, orderAt, tryMove } from '../server/testing/orders';
import { expect, expectAccessible, screenshot, test } from './support/test';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

test('a trade goes from an offer to two reviews', async ({ server, openAs }) => {
  const [seller, buyer] = await Promise.all([
    server.member({ displayName: 'Marcia Holder' }),
    server.member({ displayName: 'Dwayne Greaves' }),
  ]);
  const { id } = await listGoods(seller, {
    type: 'trade',
    price: undefined,
    quantity: 2,
    deliveryOptions: ['pickup', 'local_delivery'],
  });
  const buyerPage = await openAs(buyer, `/listings/${id}`);
  await press(buyerPage, 'Offer trade');
  await buyerPage.getByRole('radio', { name: 'Local delivery' }).click();
  await press(buyerPage, 'Send offer');
  await expect(buyerPage.getByText('Enter the address to deliver to.')).toBeVisible();
  await expect(buyerPage.getByText('Say what you offer in exchange.')).toBeVisible();
  await buyerPage.getByLabel('Your offer').fill('A kite and two mangoes');
  await buyerPage.getByLabel('Delivery address').fill('12 Bay Street, Bridgetown');
  await screenshot(buyerPage, 'order-sheet');

  await press(buyerPage, 'Close');
  await buyerPage.context().setOffline(true);
  await expect(buyerPage.getByRole('button', { name: 'Offer trade' })).toBeDisabled();
  await expect(buyerPage.getByText('Orders need a connection.')).toBeVisible();
  await buyerPage.context().setOffline(false);
  await press(buyerPage, 'Offer trade');
  await press(buyerPage, 'Send offer');
  await expect(buyerPage.getByText('Waiting for the seller')).toBeVisible();

  const sellerPage = await openAs(seller, new URL(buyerPage.url()).pathname);
  await expect(sellerPage.getByText('A kite and two mangoes')).toBeVisible();
  await expect(sellerPage.getByText('12 Bay Street, Bridgetown')).toBeVisible();
  for (const step of ['Accept', 'Mark ready', 'Mark delivered', 'Yes, delivered'])
    await press(sellerPage, step);
  await press(buyerPage, 'Confirm I got it');

  for (const [page, words] of [
    [buyerPage, 'Just as described'],
    [sellerPage, 'Lovely kite'],
  ] as const) {
    await expect(sellerPage.getByText('Just as described')).toHaveCount(0);
    await press(page, 'Leave a review');
    await page.getByRole('radio', { name: '5 stars' }).click();
    await page.getByLabel('A few words').fill(words);
    await press(page, 'Send review');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(buyerPage.getByText('Lovely kite')).toBeVisible();
  await expect(buyerPage.getByText('5.0 (1 review)').filter({ visible: true })).toBeVisible();
  await expectAccessible(buyerPage);
  await screenshot(buyerPage, 'order-reviewed');
});

test('yard-sale wins move together once each has its address', async ({ server, openAs }) => {
  const [seller, buyer] = await Promise.all([
    server.member(),
    server.member({ displayName: 'Dwayne Greaves' }),
  ]);
  const yardSaleId = randomUUID();
  await award(server, (await listAuction(seller)).id, buyer, yardSaleId);
  const posted = await listAuction(seller, { title: 'Cricket bat', deliveryOptions: ['shipping'] });
  const order = await award(server, posted.id, buyer, yardSaleId);
  await orderAt('placed', buyer, seller, (await listGoods(seller)).id);
  const [sellerPage, buyerPage] = await Promise.all([
    openAs(seller, '/orders?role=seller', { viewport: { width: 320, height: 700 } }),
    openAs(buyer, `/orders/${order.id}`),
  ]);
  await expect(sellerPage.getByText('BBD 211.00')).toBeVisible();
  await expect(sellerPage.getByRole('button', { name: 'Accept all' })).toBeDisabled();

  await press(buyerPage, 'Add address');
  await buyerPage.getByLabel('Delivery address').fill('12 Bay Street');
  await press(buyerPage, 'Save');
  await expect(sellerPage.getByRole('button', { name: 'Accept all' })).toBeEnabled();
  await expectAccessible(sellerPage);
  await screenshot(sellerPage, 'orders');
  await press(sellerPage, 'Accept all');
  await expect(buyerPage.getByText('It is yours')).toBeVisible();

  await sellerPage.getByRole('radio', { name: 'Accepted' }).click();
  await expect(sellerPage.getByRole('button', { name: 'Mark all ready' })).toBeVisible();
  await expect(sellerPage.getByText('Brass lamp')).toHaveCount(0);
});

test('a teen picks up, thinks again, tells an adult and disputes a no-show', async ({ server, openAs }) => {
  const [seller, teen] = await Promise.all([server.member({ displayName: 'Marcia Holder' }), server.teen()]);
  const posted = await listGoods(seller, { deliveryOptions: ['shipping'] });
  const { id } = await listGoods(seller, { deliveryOptions: ['shipping', 'pickup'] });
  const page = await openAs(teen, `/listings/${posted.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(page.getByText("This seller doesn't offer pickup.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Order', exact: true })).toBeDisabled();

  await page.goto(`/listings/${id}`);
  await press(page, 'Order');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Pickup/]);
  await page.getByLabel('Note to the seller').fill('Call me on 555-0134');
  await press(page, 'Place order');
  await press(page, 'Keep editing');
  await page.getByLabel('Note to the seller').fill('Saturday suits me');
  await screenshot(page, 'order-sheet-teen');
  await press(page, 'Place order');
  await expect(page.getByText('Waiting for the seller')).toBeVisible();

  const orderId = page.url().split('/').at(-1) ?? '';
  await tryMove(seller, orderId, 'accepted');
  await press(page, 'Tell a trusted adult');
  await expect(page.getByText('Copied.')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toMatch(
    /Brass lamp.*Marcia Holder.*Cheapside Market \(13\.09751/s,
  );
  await screenshot(page, 'order-teen');
  await page.getByText('Exact pin').scrollIntoViewIfNeeded();
  await expectAccessible(page);

  const sellerPage = await openAs(seller, `/orders/${orderId}`);
  await expect(sellerPage.getByText('Saturday suits me')).toBeVisible();
  await expect(sellerPage.getByText('Meet safely')).toHaveCount(0);
  await press(sellerPage, 'Cancel order');
  await sellerPage.getByRole('radio', { name: "Buyer didn't show" }).click();
  await screenshot(sellerPage, 'order-cancel');
  await press(sellerPage, 'Cancel order');
  await expect(sellerPage.getByText('1 no-show')).toBeVisible();

  await press(page, 'Report a wrong no-show');
  await page.getByLabel('What happened?').fill('I waited an hour');
  await press(page, 'Send');
  await expect(page.getByText('A moderator has your request.')).toBeVisible();
});
