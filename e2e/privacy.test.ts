import { readFile } from 'node:fs/promises';

import { listGoods, orderAt, tryMove } from '../server/testing/orders';
import { expect, expectAccessible, screenshot, test } from './support/test';

test('the rules can be read from sign-up without losing what was typed', async ({ openAs }) => {
  const page = await openAs(null, '/sign-up');
  await page.getByRole('textbox', { name: 'Name' }).fill('Kai');
  const pages = {
    Terms: 'A bid is a promise',
    Privacy: 'Who sees it',
    'Banned goods': 'Adults only',
    Safety: 'In danger now?',
  };
  for (const [name, heading] of Object.entries(pages)) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expect(page.getByText("They haven't given an address yet.")).toBeVisible();
    await screenshot(page, `info-${name}`);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Kai');
  await screenshot(page, 'sign-up-links');
});

test('a member downloads their data, finishes an order and deletes their account', async ({
  server,
  openAs,
}) => {
  const [member, buyer] = await Promise.all([server.member({ displayName: 'Marcia' }), server.member()]);
  const order = await orderAt('delivered', buyer, member, (await listGoods(member)).id);
  const page = await openAs(member, '/settings');

  await test.step('the download', async () => {
    const downloading = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Download my data' }).click();
    expect(JSON.parse(await readFile(await (await downloading).path(), 'utf8'))).toMatchObject({
      account: { email: member.email },
      records: { listings: [{ title: 'Brass lamp' }] },
    });
    await screenshot(page, 'settings-data');
  });

  await test.step('the open order is in the way, and is a link', async () => {
    await page.getByRole('button', { name: 'Delete account' }).click();
    await expect(page.getByText('Finish these first')).toBeVisible();
    await screenshot(page, 'delete-blocked');
    await page.getByRole('button', { name: /Brass lamp/ }).click();
    await expect(page).toHaveURL(new RegExp(order.id));
    await tryMove(buyer, order.id, 'completed');
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('it takes the right password, and leaves nothing in the browser', async () => {
    const tryPassword = async (password: string) => {
      await page.getByRole('textbox', { name: 'Password' }).fill(password);
      await page.getByRole('button', { name: 'Delete my account' }).click();
      await page.getByRole('button', { name: 'Delete for good' }).click();
    };
    await tryPassword('not my password');
    await expect(page.getByText("That isn't your current password.")).toBeVisible();
    await screenshot(page, 'delete-account');
    await expectAccessible(page);
    await tryPassword(member.password);
    await expect(page.getByText('Your account is deleted')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(JSON.stringify(await page.context().storageState())).not.toContain(member.id);
  });

  await test.step("a moderator purges it, and the buyer's order still opens", async () => {
    const desk = await openAs(await server.moderator(), '/desk?panel=deletions');
    await expect(desk.getByText('Purge due')).toBeVisible();
    await screenshot(desk, 'desk-deletions');
    await desk.getByRole('button', { name: 'Purge Marcia' }).click();
    await desk.getByRole('button', { name: 'Purge now' }).click();
    await expect(desk.getByText('No pending deletions')).toBeVisible();

    const record = await openAs(buyer, `/orders/${order.id}`);
    await expect(record.getByText('Deleted member').first()).toBeVisible();
    await expect(record.getByText('BBD 45.00').first()).toBeVisible();
    await expect(record.getByText(/Marcia|Brass lamp|Cheapside/)).toHaveCount(0);
    await screenshot(record, 'order-after-purge');
  });
});
