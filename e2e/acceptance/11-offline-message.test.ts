import { openThread, say, textsIn } from '../../server/testing/chat';
import { listAuction } from '../../server/testing/market';
import { expect, screenshot, test } from '../support/test';

test('offline, a message is queued and later delivered, and the Bid button is disabled', async ({
  server,
  openAs,
}) => {
  const [ann, ben] = await Promise.all([
    server.member({ displayName: 'Ann' }),
    server.member({ displayName: 'Ben' }),
  ]);
  const id = await openThread(ben, ann);
  await say(ben, id, { shared: { type: 'listing', id: (await listAuction(ben)).id } });
  const page = await openAs(ann, `/chats/${id}`);
  const bid = page.getByRole('button', { name: 'Bid', exact: true });
  const back = page.getByRole('button', { name: 'Back' });
  await page.getByRole('button', { name: /Mahogany chair/ }).click();
  await expect(bid).toBeEnabled();

  await page.context().setOffline(true);
  await expect(bid).toBeDisabled();
  await expect(page.getByText('Bidding needs a connection')).toBeVisible();
  await back.click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Is the seat cane?');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await screenshot(page, 'chat-queued');
  await say(ben, id, 'Missed while offline');
  expect(await textsIn(ben, id)).not.toContain('Is the seat cane?');

  const caughtUp = page.waitForResponse((response) => response.url().includes('since=') && response.ok());
  await page.context().setOffline(false);
  await caughtUp;
  await expect(page.getByText(/^Sent · /)).toBeVisible();
  await expect(page.getByRole('log').getByText('Missed while offline')).toBeVisible();
  await expect(page.getByRole('log').getByText('Is the seat cane?')).toHaveCount(1);
  expect(await textsIn(ben, id)).toEqual([null, 'Missed while offline', 'Is the seat cane?']);
});
