import { postEndpoints } from '@social-commerce/domain/posts/endpoints';

import { choosePhotos, expect, expectAccessible, screenshot, test } from '../support/test';

const GROUP = 'Bathsheba Surf Club';
const POST = 'Dawn session at Soup Bowl on Saturday 🏄🏾';

test('A invites B to a private group: B sees its feed, and C only the Request button', async ({
  server,
  openAs,
}) => {
  const ann = await server.member({ displayName: 'Ann Alleyne', handle: 'ann' });
  const bob = await server.member({ displayName: 'Bob Best', handle: 'bob' });
  const cai = await server.member({ displayName: 'Cai Cumberbatch', handle: 'cai' });
  const [a, b, c] = [
    await openAs(ann, '/groups'),
    await openAs(bob, '/groups'),
    await openAs(cai, '/groups'),
  ];

  await test.step('A creates the group and invites B', async () => {
    await expect(a.getByText('No groups yet')).toBeVisible();
    await a.getByRole('button', { name: 'Create a group' }).click();
    await a.getByRole('textbox', { name: 'Name' }).fill(GROUP);
    await a.getByRole('button', { name: 'Create', exact: true }).click();
    await expect(a.getByText('Choose a topic.')).toBeVisible();
    await a.getByRole('radio', { name: 'Sports' }).click();
    await a.getByRole('textbox', { name: 'Description' }).fill('Swell reports and lifts to the east coast.');
    await a.getByRole('radio', { name: 'Private' }).click();
    await expectAccessible(a);
    await screenshot(a, 'group-form');
    await choosePhotos(a.getByRole('button', { name: 'Choose cover' }), 1);
    await expect(a.getByRole('button', { name: 'Remove cover' })).toBeVisible();
    await a.getByRole('button', { name: 'Create', exact: true }).click();
    await expect(a.getByRole('heading', { name: GROUP, level: 2 })).toBeVisible();
    await ann.call(postEndpoints.create, { body: { text: POST, groupId: a.url().split('/').at(-1) } });

    await a.getByRole('button', { name: 'Invite people' }).click();
    await a.getByRole('searchbox').fill('@Bob');
    await a.getByRole('button', { name: 'Invite Bob Best' }).click();
    await expect(a.getByText('Invited', { exact: true })).toBeVisible();
    await screenshot(a, 'group-invite');
    await a.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('B accepts and sees the feed', async () => {
    await expect(b.getByText('Ann Alleyne invited you.')).toBeVisible();
    await expectAccessible(b);
    await screenshot(b, 'groups-invitation');
    await b.getByRole('button', { name: `Accept invitation to ${GROUP}` }).click();
    await b.getByRole('button', { name: /2 members/ }).click();
    await expect(b.getByText(POST)).toBeVisible();
    await expectAccessible(b);
    await screenshot(b, 'group-feed');
  });

  await test.step('C finds it, and sees only the Request button', async () => {
    await c.getByRole('tab', { name: 'Discover' }).click();
    await c.getByRole('searchbox').fill('surf');
    await screenshot(c, 'groups-discover');
    await c.getByRole('button', { name: /2 members/ }).click();
    await expect(c.getByText('Swell reports')).toBeVisible();
    await expect(c.getByRole('button', { name: /^Request to join/ })).toBeVisible();
    await expect(c.getByRole('button', { name: /^(Join|Invite|Post)/ })).toHaveCount(0);
    await expect(c.getByRole('tab', { name: /Posts|Members/ })).toHaveCount(0);
    await expect(c.getByText(POST)).toHaveCount(0);
    await screenshot(c, 'group-outside');
  });

  await test.step('an approved request opens the feed, and removal closes it', async () => {
    await c.getByRole('button', { name: /^Request to join/ }).click();
    await a.getByRole('tab', { name: 'Members (1 new)' }).click();
    await expect(a.getByRole('button', { name: 'Decline Cai Cumberbatch' })).toBeVisible();
    await expectAccessible(a);
    await screenshot(a, 'group-requests');
    await a.getByRole('button', { name: 'Approve Cai Cumberbatch' }).click();
    await expect(c.getByText(POST)).toBeVisible();

    await a.getByRole('radio', { name: 'Joined' }).click();
    await a.getByRole('button', { name: 'Manage Cai Cumberbatch' }).click();
    await a.getByRole('button', { name: 'Remove from group' }).click();
    await a.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(c.getByRole('button', { name: /^Request to join/ })).toBeVisible();
    await expect(c.getByText(POST)).toHaveCount(0);
  });

  await test.step('A can leave only once B is an admin', async () => {
    const leave = async () => {
      await a.getByRole('button', { name: 'More', exact: true }).click();
      await a.getByRole('button', { name: 'Leave group' }).click();
      await a.getByRole('button', { name: 'Leave', exact: true }).click();
    };
    await leave();
    await expect(a.getByText("You're the only admin.")).toBeVisible();
    await a.getByRole('button', { name: 'Manage Bob Best' }).click();
    await a.getByRole('button', { name: 'Make admin' }).click();
    await a
      .getByRole('dialog', { name: 'Make Bob Best an admin?' })
      .getByRole('button', { name: 'Make admin' })
      .click();
    await expect(b.getByRole('button', { name: 'Invite people' })).toBeVisible();
    await screenshot(a, 'group-members');
    await leave();
    await expect(a.getByRole('button', { name: /^Request to join/ })).toBeVisible();
  });
});
