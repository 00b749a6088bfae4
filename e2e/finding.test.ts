import { lister } from '../server/testing/finding';
import { expect, expectAccessible, screenshot, test } from './support/test';

const BRIDGETOWN = { lat: 13.097, lng: -59.614, label: 'Bridgetown' };

test('a buyer searches, filters, saves the search and finds things on the map', async ({
  server,
  openAs,
}) => {
  const seller = await lister(server.member());
  for (let n = 1; n <= 30; n++)
    await seller.list(`Plant pot ${n}`, {
      location: { lat: 13.13 + (n % 6) * 0.004, lng: -59.58 + (n % 5) * 0.004 },
    });
  await seller.list('Mahogany chair', { category: 'furniture', price: '180', location: BRIDGETOWN });
  await seller.list('Beach chair', {
    price: '25',
    location: { lat: 13.069, lng: -59.543, label: 'Oistins' },
  });
  await seller.list('Surfboard', { location: { lat: 13.25, lng: -59.641, label: 'Speightstown' } });

  const page = await openAs(await server.member(), '/market', {
    permissions: ['geolocation'],
    geolocation: { latitude: 13.100_44, longitude: -59.600_44 },
  });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const choose = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  const search = page.getByRole('searchbox', { name: 'Search the market' });

  await test.step('scrolling reaches the oldest listing', async () => {
    await page.getByText('Beach chair').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(page.getByText('Plant pot 1', { exact: true })).toBeInViewport({ timeout: 500 });
    }).toPass();
  });

  await test.step('a typo is forgiven, and the price is read as typed', async () => {
    await search.pressSequentially('Chiars');
    await expect(button(/chair/)).toHaveCount(2);
    await expect(page.getByText('Surfboard')).toBeHidden();
    await expect(search).toBeFocused();
    await button('Price').click();
    await page.getByRole('textbox', { name: 'From' }).fill('0');
    await page.getByRole('textbox', { name: 'To', exact: true }).fill('$99,50');
    await screenshot(page, 'market-price');
    await button('Show listings').click();
    await expect(button('BBD 0 to 99.50')).toBeVisible();
    await expect(page.getByText('Mahogany chair')).toBeHidden();
    await screenshot(page, 'market-filtered');
    await expectAccessible(page);
  });

  await test.step('a saved search runs again', async () => {
    await search.fill('chair');
    await button('Save search').click();
    await button('Clear all').click();
    await expect(page.getByText('Surfboard')).toBeVisible();
    await button('Saved searches').click();
    await expect(button('Remove chair')).toBeVisible();
    await screenshot(page, 'saved-searches');
    await button(/chair.*99\.50/).click();
    await expect(search).toHaveValue('chair');
    await expect(page.getByText('Surfboard')).toBeHidden();
    await button('Clear all').click();
  });

  await test.step('nearest first shows distances', async () => {
    await button('Newest').click();
    await choose('Nearest');
    await expect(page.getByText('1.6 km · Bridgetown')).toBeInViewport();
    await screenshot(page, 'market-nearest');
  });

  await test.step('the map clusters what is within the radius', async () => {
    await button('Show map').click();
    await expect(page.getByText('32 listings within 10 km')).toBeVisible();
    await expect(button('30 listings')).toBeVisible();
    await screenshot(page, 'market-map');
    await expectAccessible(page);
    await button('30 listings').click();
    await expect(button('30 listings')).toBeHidden();
    await button('Within 10 km').click();
    await screenshot(page, 'market-distance');
    await choose('2 km');
    await button('Mahogany chair, BBD 180').click();
    await screenshot(page, 'market-map-listing');
    await page.getByRole('dialog').getByText('Mahogany chair').click();
    await expect(page).toHaveURL(/\/listings\//);
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('region', { name: 'Map of the pickup area' })).toBeAttached();
    expect(requests.filter((url) => url.includes('lat=13.1&'))).not.toEqual([]);
    expect(requests.filter((url) => url.includes('13.10044'))).toEqual([]);
  });
});

test('with location denied, the map starts from a pin placed by hand', async ({ server, openAs }) => {
  await (await lister(server.member())).list('Fish pot', { location: { lat: 13.211, lng: -59.525 } });
  const page = await openAs(await server.member(), '/market', {
    permissions: [],
    viewport: { width: 320, height: 568 },
  });
  await expect(page.getByText('Fish pot')).toBeVisible();
  await screenshot(page, 'market-narrow');
  await page.getByRole('button', { name: 'Show map' }).click();
  await expect(page.getByText('Location is turned off for this app')).toBeVisible();
  await page.getByRole('radio', { name: 'Bathsheba' }).click();
  await screenshot(page, 'place-narrow');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Fish pot, BBD 10' })).toBeVisible();
});
