import { expect, test } from './support/test';

test('a keyboard reaches tabs, buttons and switches, and works them with Space and Enter', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.member());
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });

  await tab('Home').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(tab('Groups')).toHaveAttribute('aria-selected', 'true');
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(tab('Home')).toHaveAttribute('aria-selected', 'true');

  await page.getByRole('button', { name: 'Your profile' }).press('Space');
  await page.getByRole('button', { name: 'Back' }).press('Enter');
  await expect(tab('Home')).toBeVisible();
  await expect(page.locator('[aria-label=Back]'), 'the closed screen is gone').toHaveCount(0);

  await page.goto('/settings');
  const approval = page.getByRole('switch', { name: 'Approve followers' });
  await approval.press('Space');
  await expect(approval).toBeChecked();
  await expect(approval).toBeEnabled();
  await expect(approval, 'saving leaves the focus where it was').toBeFocused();
});

test('Escape closes a sheet that is still being built', async ({ server, openAs }) => {
  const page = await openAs(await server.member(), '/market');
  await page.getByRole('button', { name: 'Category' }).evaluate(async (opener: HTMLElement) => {
    opener.click();
    await Promise.resolve();
    opener.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape', bubbles: true }));
  });
  await page.getByRole('button', { name: 'Price' }).click({ timeout: 5000 });
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(['Price']);
});
