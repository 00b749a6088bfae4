import type { Page } from '@playwright/test';

import { lister, scroll } from '../../server/testing/finding';
import { expect, expectAccessible, screenshot, test } from '../support/test';

async function describeFreeBooks(page: Page) {
  await page.getByRole('radio', { name: 'Free' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Box of books');
  await page.getByRole('radio', { name: 'Books' }).click();
}

async function publish(page: Page) {
  await page.getByRole('button', { name: 'Publish listing' }).click();
  await expect(page).toHaveURL(/\/listings\//);
}

test('with location denied, a pin is placed by hand and saved', async ({ server, openAs }) => {
  const seller = await lister(server.member());
  const page = await openAs(seller, '/sell', { permissions: [] });
  await describeFreeBooks(page);
  await page.getByRole('button', { name: 'Use my location' }).click();
  const picker = page.getByRole('dialog', { name: 'Pickup pin' });
  await expect(picker.getByText('Location is turned off for this app')).toBeVisible();
  await expect(picker.getByRole('region', { name: 'Map' })).toBeVisible();
  await screenshot(page, 'pin-denied');
  await expectAccessible(page);

  // Dragging the map down and to the left moves the pin north-east of the town.
  await picker.getByRole('radio', { name: 'Oistins' }).click();
  await page.mouse.move(200, 250);
  await page.mouse.down();
  await page.mouse.move(170, 280, { steps: 5 });
  await page.mouse.up();
  await picker.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('textbox', { name: 'Name of the area' }).fill('Above Oistins');
  await screenshot(page, 'pin-field');
  await publish(page);

  const [listing] = await scroll(seller, { lat: 13.069, lng: -59.543, radiusKm: 8 });
  expect(listing?.location?.label).toBe('Above Oistins');
  expect(listing?.location?.lat).toBeGreaterThan(13.07);
  expect(listing?.location?.lng).toBeGreaterThan(-59.542);
});

test('a teen is offered no location, and confirms that the place is public', async ({ server, openAs }) => {
  const teen = await lister(server.teen());
  const page = await openAs(teen, '/sell');
  await describeFreeBooks(page);
  await page.getByRole('button', { name: 'Place a pin' }).click();
  await page.getByRole('radio', { name: 'Holetown' }).click();
  await expect(page.getByText('Use my location')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Done' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'This is a public meeting place' }).click();
  await screenshot(page, 'pin-teen');
  await page.getByRole('button', { name: 'Done' }).click();
  await publish(page);
  expect(await scroll(teen, { lat: 13.187, lng: -59.637, radiusKm: 0.1 })).toMatchObject([
    { location: { label: 'Holetown' } },
  ]);
});
