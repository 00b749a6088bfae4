import type { Page } from '@playwright/test';

import { expect, expectAccessible, screenshot, test } from '../support/test';

const AGE_MESSAGE = 'You must be at least 13 years old to join.';

async function fillSignUp(page: Page) {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kai Brathwaite');
  await page.getByRole('textbox', { name: 'Handle' }).fill('@Kai');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(' Kai@Example.com ');
  await page.getByRole('textbox', { name: 'Password' }).fill('flying fish and cou-cou');
}

test('someone born 12 years ago is refused with the age message', async ({ server, openAs }) => {
  const year = server.clock.now().getUTCFullYear();
  const child = await openAs(null);
  await fillSignUp(child);
  await screenshot(child, 'sign-up');

  await test.step('the birth date starts empty, and the form needs one', async () => {
    await child.getByRole('button', { name: 'Create account' }).click();
    await expect(child.getByText('Enter your date of birth.')).toBeVisible();
    await expectAccessible(child);
  });

  await test.step('12 is too young, and the device gets no second try', async () => {
    await child.getByLabel('Date of birth').fill(`${year - 12}-01-01`);
    await child.getByRole('button', { name: 'Create account' }).click();
    await expect(child.getByText(AGE_MESSAGE)).toBeVisible();
    await screenshot(child, 'under-age');

    await child.reload();
    await expect(child.getByText(AGE_MESSAGE)).toBeVisible();
    await expect(child.getByLabel('Date of birth')).toHaveCount(0);
  });

  await test.step('nothing was stored, so the same details join elsewhere at 14', async () => {
    const teen = await openAs(null);
    await fillSignUp(teen);
    await teen.getByLabel('Date of birth').fill(`${year - 14}-01-01`);
    const answered = teen.waitForResponse('**/api/v1/me');
    await teen.getByRole('button', { name: 'Create account' }).click();
    expect(await (await answered).json()).toMatchObject({ handle: 'kai', birthDate: `${year - 14}-01-01` });
    await expect(teen.getByRole('button', { name: 'Create account' })).toHaveCount(0);
  });
});
