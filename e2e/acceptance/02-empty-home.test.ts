import { publish } from '../../server/testing/posts';
import { expect, expectAccessible, screenshot, test } from '../support/test';

test('a new account lands on an empty Home, and following someone fills it', async ({ server, openAs }) => {
  await publish(
    await server.member({ displayName: 'Ann Clarke', handle: 'ann' }),
    'Breadfruit is in season.',
  );
  const page = await openAs(null);
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ben Holder');
  await page.getByRole('textbox', { name: 'Handle' }).fill('ben');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('ben@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('flying fish and cou-cou');
  await page.getByLabel('Date of birth').fill('1990-05-17');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('heading', { name: 'Follow people or join a group' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search for people' })).toBeVisible();
  const follow = page.getByRole('button', { name: 'Follow Ann Clarke' });
  await expect(follow).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home-empty');

  await follow.click();
  await expect(page.getByText('Breadfruit is in season.')).toBeVisible();
});
