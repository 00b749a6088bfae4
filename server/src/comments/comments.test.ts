import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { commentEndpoints as endpoints } from '@social-commerce/domain/comments/endpoints';
import { notificationEndpoints } from '@social-commerce/domain/notifications/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import type { Member } from '../../testing/member';
import { follow } from '../../testing/people';
import { groupOf, publish } from '../../testing/posts';

const server = await startTestServer();
afterAll(() => server.stop());

type Thing = { id: string };
const three = () => Promise.all([server.member(), server.member(), server.member()]);
const say = (author: Member, { id }: Thing, text: string, parent?: Thing, clientId?: string) =>
  author.attempt(endpoints.addToPost, { params: { id }, body: { text, parentId: parent?.id, clientId } });

async function read(reader: Member, { id }: Thing, limit = 20) {
  const lines: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await reader.call(endpoints.listForPost, { params: { id }, query: { limit, cursor } });
    lines.push(...page.items.map(({ parentId, text }) => (parentId ? `> ${text}` : text)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect((await reader.call(postEndpoints.get, { params: { id } })).commentCount).toBe(lines.length);
  return lines;
}

async function told(member: Member) {
  const { items } = await member.call(notificationEndpoints.list, { query: {} });
  return items.filter(({ kind }) => kind === 'comment').map(({ body }) => body);
}

test('threads have one level and read the same at any page size', async () => {
  const [ann, ben, cat] = await three();
  const post = await publish(ann, 'a post');
  const first = (await say(ben, post, 'first', undefined, 'once')).body;
  await say(ben, post, 'first', undefined, 'once');
  await say(cat, post, 'second');
  const reply = (await say(ann, post, 'reply', first)).body;
  expect((await say(cat, post, 'to the reply', reply)).body).toMatchObject({
    parentId: first.id,
    postId: post.id,
  });
  for (const limit of [1, 2, 20])
    expect(await read(ann, post, limit)).toEqual(['second', 'first', '> reply', '> to the reply']);
  expect(await told(ben)).toEqual([`${ann.user.displayName} replied to your comment.`]);
  expect(await told(ann)).toHaveLength(1);

  expect((await cat.attempt(endpoints.remove, { params: { id: first.id } })).status).toBe(404);
  await ben.call(endpoints.remove, { params: { id: first.id } });
  expect(await read(ann, post)).toEqual(['second']);
});

test('an empty or long comment, or a parent from elsewhere, is refused', async () => {
  const ann = await server.member();
  const [post, other] = [await publish(ann, 'one'), await publish(ann, 'two')];
  const elsewhere = (await say(ann, other, '🌴'.repeat(500))).body;
  expect((await say(ann, post, ' ')).error.fields).toHaveProperty('text');
  expect((await say(ann, post, '🌴'.repeat(501))).error.fields).toHaveProperty('text');
  expect((await say(ann, post, 'a', elsewhere)).error.fields).toHaveProperty('parentId');
});

test('blocks, reviews and purges take comments out of the list and the count', async () => {
  const [ann, ben, cat] = await three();
  const post = await publish(ann, 'a post');
  const bens = (await say(ben, post, 'ben')).body;
  await say(ann, post, 'to ben', bens);
  const cats = (await say(cat, post, 'cat')).body;
  await cat.call(peopleEndpoints.block, { params: { id: ben.id } });
  expect(await read(cat, post)).toEqual(['cat']);
  expect(await read(ben, post)).toEqual(['ben', '> to ben']);
  expect((await say(ben, post, 'hello', cats)).status).toBe(422);
  expect((await say(ben, await publish(cat, 'mine'), 'hello')).status).toBe(404);

  await server.db.updateTable('comments').set({ hidden: true }).where('id', '=', cats.id).execute();
  await server.db.deleteFrom('users').where('id', '=', ben.id).execute();
  expect([await read(ann, post), await read(cat, post)]).toEqual([[], ['cat']]);
});

test("a private group's comments are as closed as its posts", async () => {
  const [admin, outsider] = await three();
  const post = await publish(admin, 'members only', { groupId: (await groupOf(admin, 'private')).id });
  expect((await say(outsider, post, 'hello')).status).toBe(404);
  expect((await outsider.attempt(endpoints.listForPost, { params: { id: post.id } })).status).toBe(404);
});

test("only followers and the group comment on a teen's post, and the refusal is the same as for an adult", async () => {
  const [careful, friend, stranger] = await three();
  const teen = await server.teen();
  await careful.call(accountEndpoints.editMe, { body: { approveFollowers: true } });
  await follow(friend, teen);
  const post = await publish(teen, 'public', { visibility: 'public' });
  const refusal = await say(stranger, post, 'hello');
  expect(refusal.status).toBe(403);
  expect(refusal.error).toEqual((await say(stranger, await publish(careful, 'public'), 'hello')).error);
  expect((await stranger.call(postEndpoints.get, { params: { id: post.id } })).viewer.canComment).toBe(false);
  expect((await say(friend, post, 'hello')).status).toBe(201);

  const group = await groupOf(stranger, 'public', [teen]);
  expect(
    (await say(stranger, await publish(teen, 'in a group', { groupId: group.id }), 'hello')).status,
  ).toBe(201);
  expect((await say(stranger, post, 'sharing a group opens nothing else')).status).toBe(403);
});

test("a stranger's reply to a teen's comment is accepted, and doesn't notify them", async () => {
  const [ann, teen] = await Promise.all([server.member(), server.teen()]);
  const post = await publish(ann, 'a post');
  const comment = (await say(teen, post, 'nice')).body;
  expect((await say(ann, post, 'thanks', comment)).status).toBe(201);
  expect(await told(teen)).toEqual([]);
  await follow(teen, ann);
  await say(ann, post, 'thanks again', comment);
  expect(await told(teen)).toHaveLength(1);
});
