import type { Page } from '@playwright/test';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';

import { choosePhotos, expect, expectAccessible, screenshot, test } from './support/test';

const EARLIER_TRY = 'Your earlier try was published';
const TITLE = 'Mahogany rocking chair';

test('a newcomer opens a store and lists an auction that others see', async ({ server, openAs }) => {
  const page = await openAs(null);
  const button = (name: string) => page.getByRole('button', { name });
  const field = (name: string) => page.getByRole('textbox', { name });

  await test.step('sign up', async () => {
    await button('Create an account').click();
    await field('Name').fill('Nia Alleyne');
    await field('Handle').fill('nia');
    await field('E-mail').fill('nia@example.com');
    await field('Password').fill('flying fish and cou-cou');
    await page.getByLabel('Date of birth').fill('1990-05-17');
    await button('Create account').click();
    await button('Your profile').click();
    await expect(page.getByText('@nia')).toBeVisible();
    await screenshot(page, 'profile');
  });

  await test.step('open a store', async () => {
    await button('My store').click();
    await button('Open a store').click();
    await field('Store name').fill('Oistins Finds');
    await field('About your store').fill('Old furniture, mended and polished.');
    await screenshot(page, 'store-form');
    await button('Open store').click();
    await expect(page.getByRole('heading', { name: 'Oistins Finds' })).toBeVisible();
  });

  await test.step('a listing with gaps is refused, and loses nothing', async () => {
    await button('Create listing').click();
    await choosePhotos(button('Add photos'), 2);
    await page.getByRole('radio', { name: 'Auction' }).click();
    await field('Title').fill(TITLE);
    await screenshot(page, 'listing-form');
    await button('Publish listing').click();
    await expect(page.getByText('Choose a category.')).toBeVisible();
    await expect(page.getByText('Check these fields: category, starting bid.')).toBeVisible();
    await expect(field('Title')).toHaveValue(TITLE);
    await expectAccessible(page);
  });

  await test.step('publish the auction', async () => {
    await page.getByRole('radio', { name: 'Furniture' }).click();
    await field('Starting bid').fill('$1,250');
    await page.getByRole('radio', { name: '5 days' }).click();
    await screenshot(page, 'listing-terms');
    const answered = page.waitForResponse(
      (response) => response.url().endsWith('/listings') && response.request().method() === 'POST',
    );
    await button('Publish listing').click();
    const listing = await (await answered).json();
    expect(listing).toMatchObject({
      type: 'auction',
      category: 'furniture',
      startBid: '1250.00',
      auctionDays: 5,
    });
    expect(new Set(listing.photoUrls).size).toBe(2);
    await expect(page).toHaveURL(new RegExp(`/listings/${listing.id}$`));
    expect(await page.getByText(EARLIER_TRY).count()).toBe(0);
  });

  await test.step('it is in the store, and in the Market of another member', async () => {
    await button('Back').click();
    await expect(page.getByRole('heading', { name: 'Oistins Finds' })).toBeVisible();
    await page.getByRole('tab', { name: 'Listings' }).click();
    await expect(page.getByText(TITLE).filter({ visible: true })).toBeVisible();
    await screenshot(page, 'my-store');

    const other = await openAs(await server.member(), '/market');
    await expect(other.getByText(TITLE)).toBeVisible();
    await expect(other.getByText('BBD 1,250.00')).toBeVisible();
  });
});

test('a teen without a store names one first, and is told why auctions are missing', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.teen(), '/sell');
  await page.getByRole('textbox', { name: 'Store name' }).fill('Comics corner');
  await page.getByRole('button', { name: 'Open store' }).click();

  await expect(page.getByText('You can run auctions once you are 18.')).toBeVisible();
  await expect(page.getByRole('radio', { name: /Auction|Alcohol|Blades/ })).toHaveCount(0);
  await expect(page.getByRole('checkbox')).toHaveCount(1);

  await page.getByRole('radio', { name: 'Free' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Box of comics');
  await page.getByRole('radio', { name: 'Books' }).click();
  await page.getByRole('button', { name: 'Publish listing' }).click();
  await expect(page).toHaveURL(/\/listings\//);
});

async function publishWithoutAnswer(page: Page) {
  await page.getByRole('textbox', { name: 'Store name' }).fill('Book nook');
  await page.getByRole('button', { name: 'Open store' }).click();
  await page.getByRole('radio', { name: 'Free' }).click();
  await page.getByRole('radio', { name: 'Books' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Atlas');
  await page.route(
    '**/api/v1/listings',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const publish = page.getByRole('button', { name: 'Publish listing' });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() === 'POST'),
    publish.click(),
  ]);
  return publish;
}

test('a seller whose answer was lost can update the earlier try, even after a restart', async ({
  server,
  openAs,
}) => {
  const seller = await server.member();
  const page = await openAs(seller, '/sell');
  const publish = await publishWithoutAnswer(page);

  await page.reload();
  await page.getByRole('textbox', { name: 'Title' }).fill('School atlas');
  await publish.click();
  await expect(page.getByText(EARLIER_TRY)).toBeVisible();
  await page.getByRole('button', { name: 'Update it' }).click();
  await expect(page).toHaveURL(/\/listings\//);
  expect((await seller.call(listingEndpoints.mine, { query: {} })).items).toMatchObject([
    { title: 'School atlas' },
  ]);
});

test('a draft whose earlier try has been removed can be published afresh', async ({ server, openAs }) => {
  const seller = await server.member();
  const mine = async () => (await seller.call(listingEndpoints.mine, { query: {} })).items;
  const page = await openAs(seller, '/sell');
  const publish = await publishWithoutAnswer(page);
  for (const { id } of await mine()) await seller.call(listingEndpoints.remove, { params: { id } });

  await publish.click();
  await expect(page.getByText('has since been removed').first()).toBeVisible();
  await publish.click();
  await expect(page).toHaveURL(/\/listings\//);
  expect(await mine()).toMatchObject([{ title: 'Atlas', status: 'active' }]);
});
