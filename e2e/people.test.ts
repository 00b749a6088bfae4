import type { Page } from '@playwright/test';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';

import { issueResetCode } from '../server/src/accounts/reset-codes';
import { DAY } from '../server/src/platform/clock';
import { transact } from '../server/src/platform/transaction';
import { choosePhotos, expect, expectAccessible, screenshot, test } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

test('a teen edits their profile, approves a follower, and later blocks them', async ({ server, openAs }) => {
  const kai = await server.teen({ displayName: 'Kai', handle: 'kai' });
  const ann = await server.member({ displayName: 'Ann Alleyne', handle: 'ann' });
  await server.member({ displayName: 'Bob Best', handle: 'bob' });
  await kai.call(postEndpoints.create, { body: { text: 'Made the school team!', visibility: 'followers' } });
  const teen = await openAs(kai, '/profile');
  const adult = await openAs(ann, '/people', { viewport: { width: 320, height: 640 } });

  await test.step('edit the profile', async () => {
    await button(teen, 'Edit profile').click();
    await choosePhotos(button(teen, 'Choose picture'), 1);
    await expect(button(teen, 'Remove picture')).toBeVisible();
    await field(teen, 'Name').fill('Kaï Brathwaite 🏏');
    await field(teen, 'Bio').fill('Left-arm spin. <b>Selling</b> my old bats.');
    await field(teen, 'Handle').fill('@Ann');
    await button(teen, 'Save').click();
    await expect(teen.getByText('This handle is taken.')).toBeVisible();
    await screenshot(teen, 'edit-profile');
    await field(teen, 'Handle').fill('kai.b');
    await button(teen, 'Save').click();
    await expect(teen.getByText('@kai.b', { exact: true })).toBeVisible();
  });

  await test.step('the teen is found but not suggested, and a follow waits for them', async () => {
    await expect(button(adult, 'Follow Bob Best')).toBeVisible();
    await expect(adult.getByText('@kai')).toHaveCount(0);
    await screenshot(adult, 'people');
    await adult.getByRole('searchbox').fill('kai brath');
    await adult.getByText('@kai.b', { exact: true }).click();
    await expect(adult.getByText('<b>Selling</b> my old bats.')).toBeVisible();
    await button(adult, 'Follow Kaï Brathwaite 🏏').click();
    await expect(adult.getByText('Once they approve your request')).toBeVisible();
    await expectAccessible(adult);
    await screenshot(adult, 'profile-requested');

    await expect(
      teen.getByText('Ann Alleyne asks to follow you.').filter({ visible: true }).first(),
    ).toBeVisible();
    await screenshot(teen, 'profile-own');
    await button(teen, 'See requests').click();
    await screenshot(teen, 'follow-requests');
    await button(teen, 'Approve Ann Alleyne').click();
    await expect(button(adult, 'Made the school team!')).toBeVisible();
    await button(teen, 'Back').click();
  });

  await test.step('a block takes the open profile away', async () => {
    await button(teen, '1 follower').click();
    await expect(button(teen, 'Remove Ann Alleyne')).toBeVisible();
    await screenshot(teen, 'followers');
    await teen.getByRole('button', { name: '@ann' }).click();
    await button(teen, 'More').click();
    await button(teen, 'Block').click();
    await teen
      .getByRole('dialog', { name: 'Block Ann Alleyne?' })
      .getByRole('button', { name: 'Block' })
      .click();
    await expect(teen.getByText('No followers yet')).toBeVisible();
    await expect(adult.getByText("This member isn't available.")).toBeVisible();
    await expect(button(adult, 'Made the school team!')).toHaveCount(0);
  });

  await test.step('Settings explains the locked switch, and lifts the block', async () => {
    await button(teen, 'Back').click();
    await button(teen, 'Settings').click();
    await expect(teen.getByRole('switch', { name: /turn this off once you are 18/ })).toBeDisabled();
    await expectAccessible(teen);
    await screenshot(teen, 'settings');
    await button(teen, 'Blocked people').click();
    await button(teen, 'Unblock Ann Alleyne').click();
    await button(teen, 'Unblock').click();
    await expect(teen.getByText('Nobody is blocked')).toBeVisible();
    await expect(button(adult, 'Follow Kaï Brathwaite 🏏')).toBeVisible();
  });
});

test('a member changes their password, signs out, and resets it with a code', async ({ server, openAs }) => {
  const nia = await server.member();
  const page = await openAs(nia, '/settings');
  const elsewhere = await openAs(nia, '/settings');

  await page.getByRole('switch', { name: 'Approve followers' }).click();
  await expect(elsewhere.getByRole('switch', { name: 'Approve followers' })).toBeChecked();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a wrong guess');
  await field(page, 'New password').fill('soon to be forgotten');
  await button(page, 'Save password').click();
  await expect(page.getByText("That isn't your current password.")).toBeVisible();
  await screenshot(page, 'change-password');
  await field(page, 'Current password').fill(nia.password);
  await button(page, 'Save password').click();
  await expect(button(elsewhere, 'Sign in')).toBeVisible();

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await screenshot(page, 'sign-in');
  await button(page, 'Forgot your password?').click();
  await field(page, 'E-mail').fill(nia.email);
  await button(page, 'Get a code').click();
  await expect(page.getByText('Ask for your code')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'reset-password');

  const { code } = await transact(server.context, (tx) => issueResetCode(server.context, tx, nia.id, DAY));
  await field(page, 'Code').fill(code.toLowerCase());
  await field(page, 'New password').fill('flying fish and cou-cou');
  await button(page, 'Save and sign in').click();
  await expect(button(page, 'Your profile')).toBeVisible();
});
