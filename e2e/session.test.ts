import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/test';

const HOUR_MS = 60 * 60 * 1000;

async function reloadedAs(page: Page) {
  const answered = page.waitForResponse((response) => response.url().endsWith('/api/v1/me') && response.ok());
  await page.reload();
  await answered;
  return page.evaluate(() => sessionStorage.getItem('member'));
}

test('a sign-in survives a typo, an expired token and a second tab', async ({ server, openAs }) => {
  const ann = await server.member();
  const page = await openAs(null);
  const signIn = page.getByRole('button', { name: 'Sign in' });

  await page.getByRole('textbox', { name: 'E-mail' }).fill(` ${ann.email.toUpperCase()} `);
  await page.getByRole('textbox', { name: 'Password' }).fill('not her password');
  await signIn.click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Password' }).fill(ann.password);
  await signIn.click();
  await expect(signIn).toHaveCount(0);

  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  for (let round = 0; round < 2; round++) {
    server.clock.advance(HOUR_MS);
    expect(await Promise.all([reloadedAs(page), reloadedAs(secondTab)])).toEqual([ann.id, ann.id]);
  }
});

test('a member who is already signed in opens straight into the app', async ({ server, openAs }) => {
  const ben = await server.member();
  const page = await openAs(ben);

  expect(await reloadedAs(page)).toBe(ben.id);
  await expect(page.getByRole('button', { name: 'Sign in' })).toHaveCount(0);
});

test("the browser's cache never holds a member's answers, and loses their photos at sign-out", async ({
  server,
  openAs,
}) => {
  const ann = await server.member();
  const photo = (await ann.upload()).url;
  const page = await openAs(ann, '/settings');
  const isCached = (url: string) =>
    page.evaluate(
      (url) =>
        fetch(url, { cache: 'only-if-cached', mode: 'same-origin' }).then(
          ({ ok }) => ok,
          () => false,
        ),
      url,
    );

  await reloadedAs(page);
  await page.evaluate(async (url) => void (await (await fetch(url)).blob()), photo);
  expect(await isCached(photo)).toBe(true);
  expect.soft(await isCached('/api/v1/me')).toBe(false);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => isCached(photo)).toBe(false);
});
