import type { Page } from '@playwright/test';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';

import { MINUTE } from '../server/src/platform/clock';
import { lister } from '../server/testing/finding';
import { listAuction } from '../server/testing/market';
import { listGoods, tryMove } from '../server/testing/orders';
import { bidMinimum } from './support/bidding';
import { expect, expectAccessible, screenshot, test } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const idIn = (page: Page) => new URL(page.url()).pathname.split('/').at(-1)!;

test('a teen is welcomed, and buys, bids and sells by pickup', async ({ server, openAs }) => {
  const [teen, adult] = await Promise.all([lister(server.teen()), server.member({ displayName: 'Marcia' })]);
  const lamp = await listGoods(adult, { deliveryOptions: ['pickup', 'shipping'] });
  const posted = await listGoods(adult, { title: 'Kettle', deliveryOptions: ['shipping'] });
  const rum = await listGoods(adult, { title: 'Aged rum', category: 'alcohol' });
  const chair = await listAuction(adult);
  const page = await openAs(teen);

  await test.step('the welcome leads to the protections, and goes once it is read', async () => {
    await expect(page.getByText('Your account is protected')).toBeVisible();
    await screenshot(page, 'teen-welcome');
    await expectAccessible(page);
    await button(page, 'Your protections').click();
    await expect(page.getByText('Quiet nights')).toBeVisible();
    await screenshot(page, 'protections');
    await expectAccessible(page);
    await button(page, 'Back').click();
    await button(page, 'Got it').click();
    await expect(page.getByText('Your account is protected')).toHaveCount(0);
  });

  await test.step('adult goods are absent, and what has no pickup says why', async () => {
    await page.goto(`/listings/${rum.id}`);
    await expect(page.getByText("This listing isn't available.")).toBeVisible();
    await page.goto(`/listings/${posted.id}`);
    await expect(page.getByText("This seller doesn't offer pickup.")).toBeVisible();
    await expect(button(page, 'Order')).toBeDisabled();
  });

  await test.step('buying asks for no address, and ends in meeting advice', async () => {
    await page.goto(`/listings/${lamp.id}`);
    await button(page, 'Order').click();
    await expect(button(page, 'Place order')).toBeVisible();
    await expect(page.getByRole('textbox', { name: /address/i })).toHaveCount(0);
    await button(page, 'Place order').click();
    await expect(page.getByText('Waiting for the seller')).toBeVisible();
    await tryMove(adult, idIn(page), 'accepted');
    await expect(button(page, 'Tell a trusted adult')).toBeVisible();
  });

  await test.step('bidding', async () => {
    await page.goto(`/listings/${chair.id}`);
    await bidMinimum(page);
  });

  await test.step("selling, with both sides' phone numbers kept out", async () => {
    await page.goto('/sell');
    await expect(page.getByText('You can run auctions once you are 18.')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Auction' })).toHaveCount(0);
    await page.getByRole('textbox', { name: 'Title' }).fill('Chemistry textbook');
    await page.getByRole('radio', { name: 'Books' }).click();
    await page.getByRole('textbox', { name: 'Price' }).fill('20');
    await page.getByRole('textbox', { name: 'Description' }).fill('Call me on 246 555 0123');
    await button(page, 'Publish listing').click();
    await button(page, 'Keep editing').click();
    await page.getByRole('textbox', { name: 'Description' }).fill('Fourth edition');
    await button(page, 'Publish listing').click();
    await expect(page).toHaveURL(/\/listings\//);
    const order = await adult.call(orderEndpoints.place, {
      body: { listingId: idIn(page), delivery: 'pickup', note: 'Ring me on 246 555 0199' },
    });
    await page.goto(`/orders/${order.id}`);
    await expect(page.getByText('Ring me on')).not.toContainText('555');
    await button(page, 'Accept').click();
    await expect(button(page, 'Tell a trusted adult')).toBeVisible();
  });
});

test('at 18 the open app says what has changed, and the limits are gone', async ({ server, openAs }) => {
  server.clock.set('2040-06-14T23:58:00-04:00');
  const teen = await lister(server.member({ birthDate: '2022-06-15' }));
  const rum = await listGoods(await server.member(), { title: 'Old rum', category: 'alcohol' });
  const page = await openAs(teen);
  await expect(page.getByText('Your account is protected')).toBeVisible();

  server.clock.advance(2 * MINUTE);
  await server.runJobs();
  await expect(page.getByRole('heading', { name: "You're 18" })).toBeVisible();
  await screenshot(page, 'turned-18');
  await button(page, 'See what changed').click();
  await expect(page.getByText('You can run auctions and yard sales.')).toBeVisible();
  const approval = page.getByRole('switch', { name: 'Approve followers' });
  await expect(approval).toBeChecked();
  await screenshot(page, 'changed-at-18');
  await approval.click();
  await expect(approval).not.toBeChecked();

  await page.goto(`/listings/${rum.id}`);
  await expect(button(page, 'Order')).toBeEnabled();
  await page.goto('/sell');
  await expect(page.getByRole('radio', { name: 'Auction' })).toBeEnabled();
});
