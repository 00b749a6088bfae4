import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { yardSaleEndpoints } from '@social-commerce/domain/yard-sales/endpoints';

import { bid } from '../server/testing/market';
import { choosePhotos, expect, expectAccessible, screenshot, test } from './support/test';

test('a yard sale is drafted from photos, outlives a restart, and gets one live page', async ({
  server,
  openAs,
}) => {
  const [seller, buyer] = await Promise.all([server.member(), server.member()]);
  await seller.call(storeEndpoints.save, { body: { name: 'Moving out' } });
  const page = await openAs(seller, '/new-yard-sale');
  const lot = (number: number) => page.getByRole('group', { name: `Lot ${number}` });

  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Add at least one lot.')).toBeVisible();
  await choosePhotos(page.getByRole('button', { name: 'Add photos' }), 2);
  await lot(2).waitFor();
  await page.getByRole('button', { name: 'No photo' }).click();
  const typed = [
    ['Table fan', '2,55'],
    ['Cricket bat', '$45'],
    ['Box of novels', '1.234'],
  ] as const;
  for (const [index, [title, startBid]] of typed.entries()) {
    await lot(index + 1)
      .getByRole('textbox', { name: 'Title' })
      .fill(title);
    await lot(index + 1)
      .getByRole('textbox', { name: 'Starting bid' })
      .fill(startBid);
  }
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('1.234'));

  await page.reload();
  await expect(lot(2).getByRole('textbox', { name: 'Title' })).toHaveValue('Cricket bat');
  await screenshot(page, 'yard-sale-form');
  await page.getByRole('button', { name: 'Publish 3 lots' }).click();
  await expect(lot(3).getByText('1.234 could mean thousands or cents.')).toBeVisible();
  await expect(page.getByText('Check lot 3.')).toBeVisible();
  await expectAccessible(page);
  await lot(3).getByRole('textbox', { name: 'Starting bid' }).fill('12');
  await page.getByRole('radio', { name: '1 day' }).click();
  await screenshot(page, 'yard-sale-terms');
  await page.getByRole('button', { name: 'Publish 3 lots' }).click();

  await page.waitForURL('**/yard-sales/*');
  const id = page.url().split('/').at(-1) ?? '';
  const { lots } = await buyer.call(yardSaleEndpoints.get, { params: { id } });
  expect(lots.map(({ startBid, photoUrls }) => [startBid, photoUrls.length])).toEqual([
    ['2.55', 1],
    ['45.00', 1],
    ['12.00', 0],
  ]);
  await bid(buyer, lots[1]?.id ?? '', '48');
  await expect(page.getByRole('button', { name: /BBD 48\.00.*Cricket bat/ })).toContainText('1 bid');
  await screenshot(page, 'yard-sale');
  await expectAccessible(page);

  const buyerPage = await openAs(buyer, `/yard-sales/${id}`);
  await expect(buyerPage.getByRole('button', { name: /Cricket bat/ })).toContainText('Leading');
  server.clock.set(lots[2]?.auctionEndsAt ?? '');
  await server.runJobs();
  await expect(buyerPage.getByText('This yard sale has ended.')).toBeVisible();
  await buyerPage.getByRole('button', { name: /You won 1 lot/ }).click();
  await buyerPage.waitForURL('**/orders?role=buyer');

  await page.goto('/new-yard-sale');
  await expect(page.getByText('0 of 30 added.')).toBeVisible();
});

test('a teen is told why yard sales are closed to them', async ({ server, openAs }) => {
  const page = await openAs(await server.teen(), '/new-yard-sale');
  await expect(page.getByText('Yard sales open at 18')).toBeVisible();
});
