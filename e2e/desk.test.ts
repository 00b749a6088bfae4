import type { Page } from '@playwright/test';
import { latestBirthDate } from '@social-commerce/domain/age/calendar';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';

import { openThread, say } from '../server/testing/chat';
import { listAuction } from '../server/testing/market';
import { report, target } from '../server/testing/moderation';
import { listGoods, orderAt, reload } from '../server/testing/orders';
import { about } from '../server/testing/people';
import { publish } from '../server/testing/posts';
import { expect, expectAccessible, screenshot, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

async function sendReport(page: Page, reason: string) {
  await page.getByRole('radio', { name: reason }).click();
  await button(page, 'Send report').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function decide(page: Page, label: string, reason: string) {
  await button(page, label).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByLabel('Reason').fill(reason);
  await sheet.getByRole('button', { name: label }).click();
  await expect(sheet).toHaveCount(0);
}

test('a moderator works through the queue, and members see each decision', async ({ server, openAs }) => {
  test.slow();
  const [moderator, ann, ben, rogue, kid] = await Promise.all([
    server.moderator({ displayName: 'Mia Moderator', handle: 'mia' }),
    server.member({ displayName: 'Ann Alleyne', handle: 'ann' }),
    server.member({ displayName: 'Ben Best', handle: 'ben' }),
    server.member({ displayName: 'Rex Rogue', handle: 'rex' }),
    server.member({ displayName: 'Kit Young', handle: 'kit' }),
  ]);
  const post = await publish(ben, 'Fish fry at Oistins on Friday');
  const thread = await openThread(rogue, ann);
  await say(ann, thread, 'Is the phone still for sale?');
  await say(rogue, thread, 'Yes');
  await say(rogue, thread, 'Send a deposit first, or else');
  const auction = await listAuction(kid);
  const order = await orderAt('ready', ann, ben, (await listGoods(ben)).id);
  await ann.call(orderEndpoints.askForHelp, { ...about(order), body: { message: 'It never came.' } });
  await listGoods(ben, { title: 'The history of rum', photoUrls: [(await ben.upload()).url] });
  for (const reporter of [rogue, kid]) await report(reporter, target('post', post));

  const member = await openAs(ann, `/posts/${post.id}`);
  await test.step('a member reports a post, a person and a message', async () => {
    await button(member, 'More for this post').click();
    await button(member, 'Report post').click();
    await sendReport(member, 'Spam');
    await expect(shown(member, "This post isn't available.")).toBeVisible();

    await member.goto(`/profile/${kid.id}`);
    await button(member, 'More').click();
    await button(member, 'Report').click();
    await expect(member.getByRole('radio')).toHaveCount(6);
    await screenshot(member, 'report-reasons');
    await sendReport(member, 'May be under 13');

    await member.goto('/inbox');
    await button(member, /Rex Rogue/).click();
    await expect(button(member, 'Report message')).toHaveCount(2);
    await screenshot(member, 'report-chat');
    await member.getByRole('group').filter({ hasText: 'Send a deposit' }).getByRole('button').click();
    await member.getByRole('radio', { name: 'Scam' }).click();
    await member.getByLabel('Anything to add?').fill('He has no phone.');
    await expectAccessible(member);
    await screenshot(member, 'report-note');
    await sendReport(member, 'Scam');
  });

  const desk = await openAs(moderator, '/settings');
  await button(desk, /Moderator's desk/).click();
  const cases = button(desk, /\d reports? ·/);

  await test.step('the possible child comes first, and the corrected date ends their auction', async () => {
    await expect(cases).toHaveText([
      /Profile of Kit Young/,
      /Post by Ben Best.*Hidden.*3 reports/,
      /Message by Rex/,
    ]);
    await expectAccessible(desk);
    await expect(desk.getByRole('tab', { name: 'work waiting' })).toHaveText([
      'Reports',
      'Orders',
      'Flagged',
    ]);
    await screenshot(desk, 'desk-queue');
    await cases.first().click();
    await button(desk, /@kit/).click();
    await button(desk, 'Correct birth date').click();
    const sheet = desk.getByRole('dialog');
    await sheet
      .getByLabel('Date of birth')
      .fill(latestBirthDate(15, server.context.localTime(server.clock.now()).date));
    await sheet.getByLabel('Reason').fill('A guardian wrote to us');
    await screenshot(desk, 'desk-birth-date');
    await button(desk, 'Save birth date').click();
    await expect(sheet).toHaveCount(0);
    await expect(shown(desk, '0 open, 1 upheld')).toBeVisible();
    await screenshot(desk, 'desk-member');
    expect((await ann.call(listingEndpoints.get, about(auction))).status).toBe('ended');
    await desk.goto('/desk');
  });

  await test.step('the post is hidden and restored, and the message hidden and its sender suspended', async () => {
    const author = await openAs(ben, `/posts/${post.id}`);
    await expect(shown(author, 'Under review')).toBeVisible();
    await button(desk, /Post by Ben Best/).click();
    await button(desk, 'Hide post').click();
    await desk.getByRole('radio', { name: 'It is spam' }).click();
    await screenshot(desk, 'desk-decision');
    await desk.getByRole('dialog').getByRole('button', { name: 'Hide post' }).click();
    await expect(shown(author, 'Their reason: It is spam')).toBeVisible();
    await screenshot(author, 'hidden-post');
    await desk.getByRole('radio', { name: 'Settled' }).click();
    await button(desk, /Post by Ben Best/).click();
    await decide(desk, 'Restore post', 'An ordinary notice');
    await expect(shown(author, 'Only you can see it')).toHaveCount(0);
    await desk.getByRole('radio', { name: 'Open' }).click();
    await button(desk, /Message by Rex/).click();
    await expect(shown(desk, 'Is the phone still for sale?')).toBeVisible();
    await expect(shown(desk, 'He has no phone.')).toBeVisible();
    await expectAccessible(desk);
    await screenshot(desk, 'desk-case');
    await expect(shown(member, 'Send a deposit first')).toBeVisible();
    await decide(desk, 'Hide message', 'A threat');
    await expect(shown(member, 'Send a deposit first')).toHaveCount(0);
    await expect(shown(desk, 'No open reports')).toBeVisible();

    await desk.getByRole('tab', { name: 'Members' }).click();
    await desk.getByRole('searchbox').fill(' @REX');
    await button(desk, /Rex Rogue/).click();
    await decide(desk, 'Suspend', 'Threatening a buyer');
  });

  await test.step('the suspended member sees why, until reinstated', async () => {
    const suspended = await openAs(rogue, '/market');
    await expect(shown(suspended, 'Threatening a buyer')).toBeVisible();
    await expectAccessible(suspended);
    await screenshot(suspended, 'suspended');
    await button(suspended, 'Delete account').click();
    await expect(suspended.getByLabel('Password').first()).toBeVisible();
    await suspended.reload();
    await button(suspended, 'Back').click();
    await decide(desk, 'Reinstate', 'Appeal accepted');
    await button(suspended, 'Check again').click();
    await expect(suspended.getByRole('tab', { name: 'Market' })).toBeVisible();
  });

  await test.step('a stuck order and a flag are settled, and the log has it all', async () => {
    await desk.setViewportSize({ width: 320, height: 640 });
    await desk.goto('/desk?panel=flagged');
    await expect(desk.getByRole('tab', { name: 'Flagged' })).toBeInViewport({ ratio: 0.95 });
    await desk.getByRole('tab', { name: 'Orders' }).click();
    await expect(shown(desk, 'It never came.')).toBeVisible();
    await screenshot(desk, 'desk-orders');
    await decide(desk, 'Cancel order', 'The seller does not answer');
    await expect(shown(desk, 'No orders need you')).toBeVisible();
    expect((await reload(ann, order)).status).toBe('cancelled');

    await desk.getByRole('tab', { name: 'Flagged' }).click();
    await expect(shown(desk, 'The history of rum')).toBeVisible();
    await screenshot(desk, 'desk-flags');
    await decide(desk, 'Clear flag', 'It is a book');
    await expect(shown(desk, 'No flagged listings')).toBeVisible();

    await desk.getByRole('tab', { name: 'Log' }).click();
    await expect(shown(desk, 'By @mia')).toHaveCount(8);
    await expect(shown(desk, 'Threatening a buyer')).toBeVisible();
    await screenshot(desk, 'desk-log');
  });

  await member.goto('/desk');
  await expect(shown(member, 'For moderators only')).toBeVisible();
});
