import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { notificationEndpoints } from '@social-commerce/domain/notifications/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { postEndpoints as endpoints } from '@social-commerce/domain/posts/endpoints';
import { reactionEndpoints } from '@social-commerce/domain/reactions/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import type { Member } from '../../testing/member';
import { about, follow } from '../../testing/people';
import { groupOf, publish } from '../../testing/posts';

const server = await startTestServer();
afterAll(() => server.stop());

const three = () => Promise.all([server.member(), server.member(), server.member()]);
const statusOf = async (reader: Member, post: { id: string }) =>
  (await reader.attempt(endpoints.get, about(post))).status;

async function home(reader: Member, limit = 20) {
  const texts: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await reader.call(endpoints.feed, { query: { limit, cursor } });
    texts.push(...page.items.flatMap((item) => (item.kind === 'post' ? [item.post.text] : [])));
    cursor = page.nextCursor ?? undefined;
    if (cursor) expect(page.items).toHaveLength(limit);
  } while (cursor);
  return texts;
}

test("a post with photos tops its author's profile and a follower's Home, and is made once", async () => {
  const [ann, ben, cat] = await three();
  await follow(ben, ann);
  await publish(ann, 'older');
  const mediaUrls = [(await ann.upload()).url, (await ann.upload()).url];
  const text = "<b>Crop Over</b> 👩🏾‍🌾 مرحبا '); --";
  const [post, repeat] = await Promise.all(
    [1, 2].map(() => publish(ann, text, { mediaUrls, clientId: 'one' })),
  );
  expect(repeat).toEqual(post);
  expect(post).toMatchObject({ text, mediaUrls, visibility: 'public', authorId: ann.id, groupId: null });
  expect((await cat.call(endpoints.byMember, about(ann))).items[0]?.id).toBe(post?.id);
  expect(await home(ben)).toEqual([text, 'older']);
  expect(await home(ann)).toEqual([text, 'older']);
  expect(await home(cat)).toEqual([]);
});

test('a post needs text or a photo, within the limits, and only its own uploads', async () => {
  const [ann, ben] = await three();
  const { url } = await ann.upload();
  const refused = async (body: object) =>
    Object.keys((await ann.attempt(endpoints.create, { body })).error.fields ?? {});
  expect(await refused({ text: '  ' })).toEqual(['text']);
  expect(await refused({ text: '🌴'.repeat(2001) })).toEqual(['text']);
  expect(await refused({ text: 'a', mediaUrls: Array(5).fill(url) })).toEqual(['mediaUrls']);
  expect(await refused({ text: 'a', mediaUrls: [(await ben.upload()).url] })).toEqual(['mediaUrls']);
  await publish(ann, '🌴'.repeat(2000));
  await publish(ann, '', { mediaUrls: [url] });
  expect((await ann.attempt(endpoints.feed, { query: { cursor: 'x' } })).status).toBe(422);
});

test('Home merges people and groups in order, once each, at any page size, past posts that it must skip', async () => {
  const [reader, outsider] = await three();
  const followed = [...(await three()), ...(await three())];
  for (const author of followed) await follow(reader, author);
  const joined = await groupOf(outsider, 'private', [reader, followed[0]!]);
  const closed = await groupOf(outsider, 'private', followed);
  const expected: string[] = [];
  for (let turn = 0; turn < 24; turn++) {
    const author = followed[(turn * turn) % followed.length]!;
    if (turn % 4 === 0) await publish(turn % 8 ? outsider : followed[0]!, `${turn}`, { groupId: joined.id });
    else await publish(turn % 7 ? author : reader, `${turn}`, { visibility: 'followers' });
    expected.unshift(`${turn}`);
    await publish(followed[turn % followed.length]!, 'in a closed group', { groupId: closed.id });
  }
  await publish(outsider, 'by someone not followed');
  for (const limit of [1, 2, 5, 24, 50]) expect(await home(reader, limit)).toEqual(expected);
});

test("followers-only posts need an approved follow, and a teen's start that way", async () => {
  const [teen, ben] = await Promise.all([server.teen(), server.member()]);
  const post = await publish(teen, 'for friends');
  const open = await publish(teen, 'for all', { visibility: 'public' });
  await ben.call(peopleEndpoints.follow, { params: { id: teen.id } });
  expect(post.visibility).toBe('followers');
  expect([await statusOf(ben, post), await statusOf(ben, open), await home(ben)]).toEqual([404, 200, []]);
  await teen.call(peopleEndpoints.approveFollower, { params: { id: ben.id } });
  expect(await home(ben)).toEqual(['for all', 'for friends']);
});

test("a private group's post reaches a non-member by no route, even a follower or someone who left", async () => {
  const [admin, ben, cat] = await three();
  const group = await groupOf(admin, 'private', [ben]);
  await follow(cat, admin);
  await cat.attempt(groupEndpoints.join, about(group));
  const post = await publish(admin, 'members only', { groupId: group.id, visibility: 'public' });
  expect((await ben.call(endpoints.inGroup, about(group))).items).toMatchObject([
    { id: post.id, group: { id: group.id } },
  ]);
  await ben.attempt(groupEndpoints.leave, about(group));

  for (const outsider of [ben, cat]) {
    expect(await statusOf(outsider, post)).toBe(404);
    expect(await home(outsider)).toEqual([]);
    expect((await outsider.call(endpoints.byMember, about(admin))).items).toEqual([]);
    expect((await outsider.attempt(endpoints.inGroup, about(group))).status).toBe(404);
    expect((await outsider.attempt(reactionEndpoints.likePost, about(post))).status).toBe(404);
    expect((await outsider.attempt(endpoints.remove, about(post))).status).toBe(404);
    expect(
      (await outsider.attempt(endpoints.create, { body: { text: 'a', groupId: group.id } })).error.code,
    ).toBe('not_member');
  }
});

test("an author or the group's admin deletes a post, and the author is told of a removal", async () => {
  const [admin, ben, cat] = await three();
  const group = await groupOf(admin, 'public', [ben, cat]);
  const inGroup = await publish(ben, 'off topic', { groupId: group.id });
  const own = await publish(ben, 'mine');
  expect((await cat.attempt(endpoints.remove, about(inGroup))).status).toBe(403);
  expect((await admin.attempt(endpoints.remove, about(own))).status).toBe(403);
  await admin.call(endpoints.remove, about(inGroup));
  await ben.call(endpoints.remove, about(own));
  expect(await home(ben)).toEqual([]);
  expect((await ben.call(notificationEndpoints.list, { query: {} })).items[0]?.title).toBe(
    'Your post was removed',
  );
});

test('a block, either way, and a review take posts out of sight', async () => {
  const [ann, ben, cat] = await three();
  const group = await groupOf(cat, 'public', [ann, ben]);
  const anns = await publish(ann, 'ann', { groupId: group.id });
  const bens = await publish(ben, 'ben', { groupId: group.id });
  await ann.call(peopleEndpoints.block, { params: { id: ben.id } });
  expect([await home(ann), await home(ben), await home(cat)]).toEqual([['ann'], ['ben'], ['ben', 'ann']]);
  expect([await statusOf(ann, bens), await statusOf(ben, anns)]).toEqual([404, 404]);
  expect((await ben.attempt(endpoints.byMember, about(ann))).status).toBe(404);

  await server.db.updateTable('posts').set({ hidden: true }).where('id', '=', anns.id).execute();
  expect(await home(cat)).toEqual(['ben']);
  expect((await ann.call(endpoints.get, about(anns))).hidden).toBe(true);
});

test('a like counts once however often it is sent', async () => {
  const [ann, ben] = await three();
  const post = await publish(ann, 'like me');
  await Promise.all([ben, ben, ben, ann].map((fan) => fan.call(reactionEndpoints.likePost, about(post))));
  expect(await ben.call(endpoints.get, about(post))).toMatchObject({
    reactionCount: 2,
    viewer: { liked: true },
  });
  await Promise.all([ben, ben].map((fan) => fan.call(reactionEndpoints.unlikePost, about(post))));
  expect(await ben.call(endpoints.get, about(post))).toMatchObject({
    reactionCount: 1,
    viewer: { liked: false },
  });
});
