import type { Page } from '@playwright/test';
import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';

import { expect, expectAccessible, test } from './support/test';

const HOUR_MS = 60 * 60 * 1000;

async function reloadedAs(page: Page) {
  const answered = page.waitForResponse((response) => response.url().endsWith('/api/v1/me') && response.ok());
  await page.reload();
  await answered;
  return page.evaluate(() => sessionStorage.getItem('member'));
}

function isCached(page: Page, url: string) {
  return page.evaluate(
    (url) =>
      fetch(url, { cache: 'only-if-cached', mode: 'same-origin' }).then(
        ({ ok }) => ok,
        () => false,
      ),
    url,
  );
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

test("a browser's cache holds none of a member's answers, and loses their photos when the sign-in ends", async ({
  server,
  openAs,
}) => {
  const ann = await server.member();
  const photo = (await ann.upload()).url;
  const [leaving, lapsing] = await Promise.all([openAs(ann, '/settings'), openAs(ann)]);
  for (const page of [leaving, lapsing]) {
    await reloadedAs(page);
    await page.evaluate(async (url) => void (await (await fetch(url)).blob()), photo);
    expect(await isCached(page, photo)).toBe(true);
    expect(await isCached(page, '/api/v1/me')).toBe(false);
  }

  await leaving.getByRole('button', { name: 'Sign out' }).click();
  await leaving.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => isCached(leaving, photo)).toBe(false);

  await ann.call(accountEndpoints.changePassword, {
    body: { currentPassword: ann.password, newPassword: 'flying fish and cou-cou' },
  });
  await expect.poll(() => isCached(lapsing, photo)).toBe(false);
});
