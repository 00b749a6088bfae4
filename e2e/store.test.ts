import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';

import { bid, listAuction } from '../server/testing/market';
import { listItem, sell } from '../server/testing/selling';
import { choosePhotos, expect, expectAccessible, screenshot, test } from './support/test';

const PIN = { lat: 13.070_81, lng: -59.543_29, label: 'Oistins' };

test('a seller restocks, edits, copies and removes from My store', async ({ server, openAs }) => {
  const [seller, buyer] = await Promise.all([server.member({ displayName: 'Nia Alleyne' }), server.member()]);
  const photoUrls = [(await seller.upload()).url];
  const fan = await listItem(seller, { title: 'Standing fan', quantity: 2, photoUrls, location: PIN });
  await sell(seller, buyer, fan.id);
  await sell(seller, buyer, fan.id, { steps: ['accepted'] });
  const auction = await listAuction(seller, { photoUrls });
  await bid(buyer, auction.id, '50');

  const page = await openAs(seller, '/my-store', { viewport: { width: 320, height: 640 } });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const stored = (id: string) => seller.call(listingEndpoints.get, { params: { id } });
  async function manage(title: string, action: RegExp) {
    await button(`Manage ${title}`).click();
    await page.getByRole('dialog').getByRole('button', { name: action }).click();
  }

  await test.step('the overview leads to what is sold out', async () => {
    await expect(page.getByText('1 order to get ready')).toBeVisible();
    await expect(page.getByText('1 auction ending within a day')).toBeVisible();
    await expect(page.getByText('BBD 45.50')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'my-store-overview');
    await page.getByText('1 listing sold out').click();
    await manage('Standing fan', /Restock/);
    await field('How many more?').fill('1,000');
    await button('Add to stock').click();
    await expect(page.getByText('Nothing is sold out')).toBeVisible();
    await page.getByRole('radio', { name: 'Active' }).click();
    await expect(button('Manage Standing fan')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'my-store-listings');
  });

  await test.step('an edit leaves alone the stock that sold meanwhile', async () => {
    await manage('Standing fan', /Edit/);
    await field('Price').fill('39,95');
    await screenshot(page, 'listing-edit');
    await sell(seller, buyer, fan.id, { steps: ['accepted'] });
    await button('Save changes').click();
    await expect(page.getByText('BBD 39.95 · 999 available')).toBeVisible();
  });

  await test.step('an auction with a bid takes only more photos', async () => {
    await manage('Mahogany chair', /Add photos/);
    await expect(page.getByText('Bidding has started')).toBeVisible();
    await expect(field('Title')).toHaveCount(0);
    await choosePhotos(page.getByLabel('Add photos', { exact: true }), 1);
    await expect(button('Remove photo 2')).toBeVisible();
    await expect(button('Remove photo 1')).toHaveCount(0);
    await screenshot(page, 'listing-frozen');
    await button('Save changes').click();
    await expect(page).toHaveURL(/my-store$/);
    expect((await stored(auction.id)).photoUrls).toHaveLength(2);
  });

  await test.step('a copy is a listing of its own, and can be removed', async () => {
    await manage('Standing fan', /Copy/);
    await field('Title').fill('Table fan');
    await button('Publish listing').click();
    await expect(page.getByRole('heading', { name: 'Table fan' })).toBeVisible();
    const id = new URL(page.url()).pathname.split('/').at(-1) ?? '';
    expect(await stored(id)).toMatchObject({ price: '39.95', photoUrls, location: PIN });
    await screenshot(page, 'listing-own');

    await button('More').click();
    await button('Remove').click();
    await button('Remove listing').click();
    await expect(page).toHaveURL(/my-store$/);
    await expect(button('Manage Table fan')).toHaveCount(0);
    await expect(button('Manage Standing fan')).toBeVisible();
  });
});

test('a draft and its failed photo outlast the app, and are gone once published', async ({
  server,
  openAs,
}) => {
  const seller = await server.member();
  await seller.call(storeEndpoints.save, { body: { name: 'Bay Finds' } });
  const page = await openAs(seller, '/sell');
  const button = (name: string) => page.getByRole('button', { name });

  await page.route('**/api/v1/uploads', (route) => route.abort());
  await choosePhotos(button('Add photos'), 1);
  await expect(page.getByText('Not uploaded yet')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Old rum');
  await expect(page.getByText('This mentions “rum”')).toBeVisible();
  await screenshot(page, 'listing-warning');
  await page.getByRole('radio', { name: 'Alcohol' }).click();
  await expect(page.getByText('This mentions “rum”')).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Price' }).fill('80');
  await button('Cancel').click();
  await button('Keep draft').click();

  await page.goto('/my-store');
  await button('Finish your draft').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Old rum');
  await expect(page.getByText('Not uploaded yet')).toBeVisible();
  await page.unroute('**/api/v1/uploads');
  await button('Retry upload').click();
  await button('Publish listing').click();
  await expect(page).toHaveURL(/\/listings\//);
  const { items } = await seller.call(listingEndpoints.mine, { query: {} });
  expect(items).toMatchObject([{ title: 'Old rum', price: '80.00', photoUrls: [expect.any(String)] }]);

  await button('Back').click();
  await expect(page.getByText("You're up to date")).toBeVisible();
});

test('a shared link opens after sign-in, and leads to the store and its seller', async ({
  server,
  openAs,
}) => {
  const [seller, buyer] = await Promise.all([
    server.member({ displayName: 'Nia Alleyne', handle: 'nia' }),
    server.member(),
  ]);
  const photoUrls = [(await seller.upload()).url, (await seller.upload()).url];
  const description = 'Three speeds, and quiet enough to sleep beside.';
  const fan = await listItem(seller, {
    title: 'Standing fan',
    description,
    quantity: 3,
    photoUrls,
    location: PIN,
  });
  await listItem(seller, { title: 'Box of comics', type: 'free' });
  await sell(seller, buyer, fan.id);
  const visitor = await server.member();

  const page = await openAs(null, `/listings/${fan.id}`);
  const button = (name: string) => page.getByRole('button', { name });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(visitor.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(visitor.password);
  await button('Sign in').click();
  await expect(page.getByRole('heading', { name: 'Standing fan' })).toBeVisible();
  await expect(page.getByText('Shown to about 100 m')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'listing');

  await button('Bay Finds').click();
  await expect(page.getByText('Box of comics')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'store');
  await button('Back').click();

  await button('Message seller').click();
  await expect(page.getByRole('heading', { name: 'Nia Alleyne' })).toBeVisible();
});
