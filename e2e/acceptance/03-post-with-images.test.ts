import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';

import { about, follow } from '../../server/testing/people';
import { groupOf, publish } from '../../server/testing/posts';
import { choosePhotos, expect, expectAccessible, screenshot, test } from '../support/test';

const TEXT = 'First mangoes of the year 🥭 <b>Come and pick some.</b>';

test("a post with 2 images tops its author's profile and a follower's Home", async ({ server, openAs }) => {
  const ann = await server.member({ displayName: 'Ann Clarke', handle: 'ann' });
  const ben = await server.member({ displayName: 'Ben Holder', handle: 'ben' });
  await follow(ben, ann);
  await publish(ann, 'Does anyone have okra seedlings?', { groupId: (await groupOf(ann, 'public')).id });

  const author = await openAs(ann);
  await author.getByRole('button', { name: 'New post' }).click();
  await author.getByRole('textbox', { name: 'Your post' }).fill(TEXT);
  await choosePhotos(author.getByRole('button', { name: 'Add photos' }), 2);
  await expect(author.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
  await expectAccessible(author);
  await screenshot(author, 'composer');
  await author.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(author.getByRole('article')).toHaveCount(2);
  await author.goto('/profile');

  const reader = await openAs(ben);
  for (const page of [author, reader]) {
    const top = page.getByRole('article').first();
    await expect(top).toContainText(TEXT);
    await expect(top.locator('img[alt^="Photo"]')).toHaveCount(2);
    await expect(top.locator('img[alt^="Photo"]').first()).toHaveJSProperty('naturalWidth', 1600);
  }

  await test.step('the follower likes it and comments, and the author replies', async () => {
    await reader.getByRole('button', { name: 'Like, 0 likes' }).first().click();
    await expect(reader.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
    await expectAccessible(reader);
    await screenshot(reader, 'home');
    await reader.getByRole('button', { name: 'Comment, 0 comments' }).first().click();
    await reader.getByRole('textbox', { name: 'Your comment' }).fill('Save me two!');
    await reader.getByRole('button', { name: 'Send comment' }).click();

    await author.getByRole('button', { name: 'Comment, 1 comment' }).click();
    await author.getByRole('button', { name: 'Reply to Ben Holder' }).click();
    await author.getByRole('textbox', { name: 'Your comment' }).fill('They are by the gate.');
    await author.getByRole('button', { name: 'Send comment' }).click();
    await expect(reader.getByRole('article', { name: 'Reply by Ann Clarke' })).toContainText('by the gate');
    await expectAccessible(reader);
    await screenshot(reader, 'post');
  });

  await test.step('each deletes their own', async () => {
    const comment = reader.getByRole('article', { name: 'Comment by Ben Holder' });
    await comment.getByRole('button', { name: 'More for this comment' }).click();
    await reader.getByRole('button', { name: 'Delete comment' }).click();
    await reader.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(reader.getByText('No comments yet')).toBeVisible();

    await author.getByRole('button', { name: 'More for this post' }).click();
    await author.getByRole('button', { name: 'Delete post' }).click();
    await author.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(author.getByRole('article')).toHaveText([/okra seedlings/]);
  });
});

test('a post written offline survives a restart with its photo, and is sent once', async ({
  server,
  openAs,
}) => {
  const cat = await server.member({ displayName: 'Cat Best' });
  const page = await openAs(cat, '/compose');
  await page.getByRole('textbox', { name: 'Your post' }).fill('Power is out in St Lucy.');
  await page.context().setOffline(true);
  await choosePhotos(page.getByRole('button', { name: 'Add photos' }), 1);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText("It will be posted when you're back online.")).toBeVisible();
  await screenshot(page, 'home-draft');

  // The restarted app's first try reaches the server, and its answer is lost.
  await page.goto('about:blank');
  let tries = 0;
  await page.route('**/api/v1/posts', async (route) => {
    if (++tries > 1) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await page.context().setOffline(false);
  await page.goto('/');
  await expect(page.getByRole('article')).toContainText('Power is out in St Lucy.');
  await expect(page.getByRole('button', { name: 'Discard draft' })).toHaveCount(0);
  expect(tries).toBeGreaterThan(1);
  expect((await cat.call(postEndpoints.byMember, about(cat))).items).toMatchObject([
    { mediaUrls: [expect.any(String)] },
  ]);
});

test('a draft that the server refuses can be edited and posted', async ({ server, openAs }) => {
  const [admin, dee] = await Promise.all([server.member(), server.member()]);
  const group = await groupOf(admin, 'private', [dee]);
  const page = await openAs(dee, '/compose');
  await page.getByRole('button', { name: 'Your profile' }).click();
  await page.getByRole('radio', { name: group.name }).click();
  await expect(page.getByText('only its members can see the post')).toBeVisible();
  await page.getByRole('textbox', { name: 'Your post' }).fill('Seed swap on Saturday?');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Discard draft' })).toBeVisible();
  await dee.call(groupEndpoints.leave, about(group));
  await page.context().setOffline(false);

  await expect(page.getByText('Join this group before you post in it.')).toBeVisible();
  await page.getByRole('button', { name: 'Edit draft' }).click();
  await page.getByRole('button', { name: group.name }).click();
  await page.getByRole('radio', { name: 'Your profile' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('article')).toContainText('Seed swap on Saturday?');
  await expect(page.getByRole('button', { name: 'Discard draft' })).toHaveCount(0);
});
