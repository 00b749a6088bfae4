import type { Page } from '@playwright/test';
import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { chatEndpoints } from '@social-commerce/domain/chat/endpoints';
import { notificationEndpoints } from '@social-commerce/domain/notifications/endpoints';

import { inboxOf, openThread, orderFrom, say, textsIn } from '../server/testing/chat';
import { listAuction } from '../server/testing/market';
import { choosePhotos, expect, expectAccessible, screenshot, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const inChat = (page: Page, text: string) => page.getByRole('log').getByText(text, { exact: true });

async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await button(page, 'Send').click();
}

async function attachPhoto(page: Page) {
  await button(page, 'Add a photo').click();
  await choosePhotos(button(page, 'Choose from library'), 1);
  await expect(button(page, 'Remove the photo')).toBeVisible();
}

test('a buyer and a seller chat live about an order, until one blocks the other', async ({
  server,
  openAs,
}) => {
  const [buyer, seller, friend] = await Promise.all([
    server.member({ displayName: 'Ann Alleyne' }),
    server.member({ displayName: 'Ben Brathwaite' }),
    server.member({ displayName: 'Cal Cumberbatch' }),
  ]);
  await say(friend, await openThread(friend, seller), 'Cricket on Saturday?');
  const { threadId } = await orderFrom(buyer, seller, { photoUrls: [(await seller.upload()).url] });
  const [buyerPage, sellerPage] = await Promise.all([
    openAs(buyer, `/chats/${threadId}`),
    openAs(seller, '/inbox'),
  ]);
  await expect(button(buyerPage, /Mahogany chair.*Order placed/)).toBeVisible();
  await expect(buyerPage.getByText(/may not be seen/)).toBeVisible();

  await write(buyerPage, 'Good morning <b>Ben</b> 👋🏽');
  await attachPhoto(buyerPage);
  await write(buyerPage, 'Will it match this table? I can collect it after work tomorrow.');
  const row = button(sellerPage, /^Ann Alleyne, Selling · Mahogany chair, 2 unread/);
  await expect(row).toBeVisible();
  await expect(sellerPage.getByRole('tab', { name: 'Inbox, 4 unread' })).toBeVisible();
  await expectAccessible(sellerPage);
  await screenshot(sellerPage, 'inbox');

  await row.click();
  await expect(inChat(sellerPage, 'Good morning <b>Ben</b> 👋🏽')).toBeVisible();
  await expect(button(sellerPage, 'Open photo')).toBeVisible();
  await expect.poll(() => seller.call(chatEndpoints.unread)).toEqual({ count: 1 });
  await sellerPage.getByRole('textbox', { name: 'Message' }).fill('It will. See you at five.');
  await sellerPage.keyboard.press('Enter');
  await expect(inChat(buyerPage, 'It will. See you at five.')).toBeVisible();
  await write(buyerPage, 'x'.repeat(2000));
  await buyerPage.getByRole('textbox', { name: 'Message' }).fill('x'.repeat(2001));
  await expect(buyerPage.getByText('Use at most 2000 characters.')).toBeVisible();
  await expect(button(buyerPage, 'Send')).toBeDisabled();
  await expectAccessible(buyerPage);

  await button(sellerPage, 'Block').click();
  await sellerPage.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await expect(button(sellerPage, /^Cal Cumberbatch/)).toBeVisible();
  await expect(button(sellerPage, /^Ann Alleyne/)).toBeHidden();
  await expect(buyerPage.getByText("This chat isn't available.")).toBeVisible();
});

test('the queue outlives a restart and a lost acknowledgement, in order and once each', async ({
  server,
  openAs,
}) => {
  const [ann, ben] = await Promise.all([server.member(), server.member({ displayName: 'Ben' })]);
  const id = await openThread(ann, ben);
  await say(ben, id, 'Earlier');
  const page = await openAs(ann, '/inbox');
  let losing = true;
  await page.routeWebSocket(/socket/, (socket) => {
    socket.connectToServer().onMessage((frame) => {
      if (!losing || !String(frame).includes('"message.new"')) socket.send(frame);
    });
  });
  await page.goto(`/chats/${id}`);
  await write(page, 'A');
  await attachPhoto(page);
  await write(page, 'B');
  await page.getByRole('textbox', { name: 'Message' }).fill('Unfinished');
  await expect.poll(() => textsIn(ben, id)).toEqual(['Earlier', 'A']);
  await page.waitForFunction((key) => localStorage.getItem(key)?.includes('Unfinished'), `${ann.id}:state`);

  losing = false;
  await page.reload();
  await expect(button(page, 'Open photo')).toBeVisible();
  await expect(inChat(page, 'A')).toHaveCount(1);
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Unfinished');
  expect(await textsIn(ben, id)).toEqual(['Earlier', 'A', 'B']);
  await screenshot(page, 'chat');

  // A server that is merely slow counts as offline, and the inbox shows what it saved.
  await page.waitForFunction((key) => localStorage.getItem(key)?.includes('lastMessage'), `${ann.id}:cache`);
  await page.route('**/api/v1/**', () => undefined);
  await page.goto('/inbox');
  await expect(button(page, /^Ben/)).toBeVisible();
  await expect(page.getByText('The connection is slow. Showing what was saved.')).toBeVisible();
});

test('a teen shares a listing, and thinks again before sending a phone number', async ({
  server,
  openAs,
}) => {
  const [teen, seller] = await Promise.all([server.teen(), server.member({ displayName: 'Dee Dottin' })]);
  const listing = await listAuction(seller);
  const page = await openAs(teen, `/listings/${listing.id}`, { viewport: { width: 320, height: 640 } });
  await button(page, /^Share/).click();
  await page.getByRole('searchbox', { name: 'Search people' }).fill('dee dot');
  await button(page, 'Send to Dee Dottin').click();
  await expect(page.getByRole('dialog').getByText('Sent', { exact: true })).toBeVisible();
  await screenshot(page, 'share-sheet');

  await page.goto('/inbox');
  await button(page, 'New message').click();
  await page.getByRole('searchbox', { name: 'Search people' }).fill('dottin');
  await button(page, /Dee Dottin.*@/).click();
  const shared = button(page, /Mahogany chair/);
  await expect(shared).toBeVisible();
  await write(page, 'Call me on 555 0123');
  await expect(page.getByRole('dialog', { name: 'Think again before you send' })).toBeVisible();
  await screenshot(page, 'think-again');
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Call me on 555 0123');
  await write(page, 'Can we meet at the library?');
  await expect(page.getByText(/^Sent · /)).toBeVisible();
  await screenshot(page, 'chat-narrow');
  await expect
    .poll(async () => textsIn(seller, (await inboxOf(seller))[0]!.id))
    .toEqual([null, 'Can we meet at the library?']);
  await shared.press('Enter');
  await expect(page).toHaveURL(/\/listings\//);
});

test('a notification reaches the device and the list, and opens its screen', async ({ server, openAs }) => {
  const [seller, buyer] = await Promise.all([server.member(), server.member({ displayName: 'Ann Alleyne' })]);
  const page = await openAs(seller, '/inbox');
  // A test can't press the system's own notifications, so this stands in for the browser's class.
  await page.addInitScript(`
    window.shown = [];
    window.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title) { shown.push(Object.assign(this, { title })); }
      close() {}
    };`);
  const ready = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await Promise.all([page.reload(), ready]);
  await expect.poll(async () => (await seller.call(accountEndpoints.me)).pushToken).toMatch(/^local:/);

  const order = await orderFrom(buyer, seller);
  await say(buyer, order.threadId, 'When can I come?');
  await expect
    .poll(() => page.evaluate('shown.map((one) => one.title)'))
    .toEqual(['New order', 'Ann Alleyne']);
  await page.evaluate('shown[1].onclick()');
  await expect(inChat(page, 'When can I come?')).toBeVisible();
  await screenshot(page, 'order-chat');
  await button(page, 'Back').click();

  await button(page, 'Notifications, 1 unread').click();
  await expectAccessible(page);
  await screenshot(page, 'notifications');
  await button(page, /^Unread, New order/).click();
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}`));
  await button(page, 'Back').click();
  await expect(button(page, /^New order/)).toBeVisible();

  await button(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Order updates' }).click();
  await expect.poll(() => seller.call(notificationEndpoints.choices)).toEqual({ mutedKinds: ['order'] });
  await expect(page.getByRole('switch', { name: 'Order updates' })).not.toBeChecked();
  await expectAccessible(page);
  await screenshot(page, 'notification-choices');
});

test('a long thread opens at its newest message and scrolls back to its first', async ({
  server,
  openAs,
}) => {
  const [ann, ben] = await Promise.all([server.member(), server.member()]);
  const id = await openThread(ben, ann);
  for (let n = 1; n <= 60; n++) await say(ben, id, `Line ${n}`);
  await say(ben, id, 'w'.repeat(200));
  const page = await openAs(ann, `/chats/${id}`);
  await expect(inChat(page, 'Line 60')).toBeInViewport();
  await screenshot(page, 'chat-long');
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(inChat(page, 'Line 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
