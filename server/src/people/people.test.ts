import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { peopleEndpoints as endpoints } from '@social-commerce/domain/people/endpoints';
import { afterAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import type { Member } from '../../testing/member';
import { about, idsOf, noticeTitles } from '../../testing/people';
import { DAY } from '../platform/clock';

const server = await startTestServer();
afterAll(() => server.stop());

const edit = (member: Member, body: object) => member.attempt(accountEndpoints.editMe, { body });

async function guardedAdult() {
  const member = await server.member();
  await edit(member, { approveFollowers: true });
  return member;
}

describe('a profile', () => {
  test('changes only the fields sent, and keeps other scripts whole', async () => {
    const [ann, bob] = await Promise.all([server.member(), server.member()]);
    const changes = { displayName: '安 Zoë 👩🏾‍🌾', bio: '🐟'.repeat(160), avatarUrl: (await ann.upload()).url };
    await edit(ann, { ...changes, handle: ' @Ann.Edited ' });
    await edit(ann, { birthDate: '2012-01-01', isModerator: true });
    expect((await edit(ann, {})).body).toEqual({ ...ann.user, ...changes, handle: 'ann.edited' });
    expect(await bob.call(endpoints.profile, about(ann))).toMatchObject({ ...changes, handle: 'ann.edited' });
    expect((await edit(ann, { avatarUrl: null })).body).toMatchObject({ avatarUrl: null, bio: changes.bio });
  });

  test("refuses a taken handle, a long bio and another member's picture", async () => {
    const [ann, bob] = await Promise.all([server.member(), server.member()]);
    expect((await edit(ann, { handle: bob.user.handle })).error.code).toBe('handle_taken');
    expect((await edit(ann, { bio: 'x'.repeat(161) })).error.fields).toHaveProperty('bio');
    expect((await edit(ann, { avatarUrl: (await bob.upload()).url })).error.fields).toHaveProperty(
      'avatarUrl',
    );
    expect(await ann.call(accountEndpoints.me)).toEqual(ann.user);
  });

  test('of a suspended member is gone, and so is their follow', async () => {
    const [ann, bob] = await Promise.all([server.member(), server.member()]);
    await bob.call(endpoints.follow, about(ann));
    await server.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', bob.id).execute();
    expect((await ann.attempt(endpoints.profile, about(bob))).status).toBe(404);
    expect((await ann.call(endpoints.profile, about(ann))).followerCount).toBe(0);
    expect(idsOf(await ann.call(endpoints.followers, about(ann)))).toEqual([]);
  });
});

describe('following', () => {
  test('starts at once, counts once, and can be ended by either side', async () => {
    const [ann, bob, cai] = await Promise.all([server.member(), server.member(), server.member()]);
    const socket = await ann.socket();
    await Promise.all([bob.call(endpoints.follow, about(ann)), bob.call(endpoints.follow, about(ann))]);
    await socket.next('changed', ({ topics }) => topics.includes('people'));
    await cai.call(endpoints.follow, about(ann));
    expect(await bob.call(endpoints.profile, about(ann))).toMatchObject({
      follow: 'following',
      followerCount: 2,
      followingCount: 0,
    });
    expect(await noticeTitles(server, ann)).toEqual(['New follower', 'New follower']);

    const first = await bob.call(endpoints.followers, { ...about(ann), query: { limit: 1 } });
    const second = await bob.call(endpoints.followers, {
      ...about(ann),
      query: { cursor: first.nextCursor ?? '' },
    });
    expect([...idsOf(first), ...idsOf(second)]).toEqual([cai.id, bob.id]);
    expect(idsOf(await ann.call(endpoints.following, about(bob)))).toEqual([ann.id]);

    await bob.call(endpoints.unfollow, about(ann));
    await ann.call(endpoints.removeFollower, about(cai));
    expect(idsOf(await ann.call(endpoints.followers, about(ann)))).toEqual([]);
    expect((await ann.attempt(endpoints.follow, about(ann))).status).toBe(422);
    await socket.close();
  });

  test.each([
    ['a teen', () => server.teen()],
    ['an adult who approves followers', guardedAdult],
  ])('%s waits for approval, and looks the same from outside', async (_, create) => {
    const [owner, ann, bob] = await Promise.all([create(), server.member(), server.member()]);
    await ann.call(endpoints.follow, about(owner));
    await bob.call(endpoints.follow, about(owner));
    expect(await ann.call(endpoints.profile, about(owner))).toMatchObject({
      follow: 'requested',
      followerCount: 0,
      followListsOpen: false,
    });
    expect((await ann.attempt(endpoints.following, about(owner))).error.code).toBe('followers_only');
    expect(idsOf(await bob.call(endpoints.following, about(ann)))).toEqual([]);
    expect(idsOf(await owner.call(endpoints.requests, { query: {} }))).toEqual([bob.id, ann.id]);
    expect(idsOf(await bob.call(endpoints.suggestions))).not.toContain(owner.id);
    expect((await ann.attempt(endpoints.approveFollower, about(owner))).error.code).toBe('no_request');

    await owner.call(endpoints.approveFollower, about(ann));
    await owner.call(endpoints.removeFollower, about(bob));
    await ann.call(endpoints.follow, about(owner));
    expect(idsOf(await ann.call(endpoints.followers, about(owner)))).toEqual([ann.id]);
    expect((await bob.call(endpoints.profile, about(owner))).follow).toBe('none');
    expect([await noticeTitles(server, ann), await noticeTitles(server, bob)]).toEqual([
      ['Request approved'],
      [],
    ]);
  });

  test('turning approval off admits nobody who was waiting', async () => {
    const [owner, ann] = await Promise.all([guardedAdult(), server.member()]);
    await ann.call(endpoints.follow, about(owner));
    await edit(owner, { approveFollowers: false });
    expect(idsOf(await owner.call(endpoints.requests, { query: {} }))).toEqual([ann.id]);
  });
});

describe('finding people', () => {
  test('reads a name as people type it, and takes no character for a wildcard', async () => {
    const [seeker, zoe, fan, yuri] = await Promise.all([
      server.member(),
      server.member({ displayName: 'Zoë O’Neal', handle: 'zoe' }),
      server.member({ displayName: 'A fan of Zoe', handle: 'a_fan' }),
      server.member({ displayName: 'Юрий 李' }),
    ]);
    const find = async (q: string) => idsOf(await seeker.call(endpoints.search, { query: { q } }));
    for (const q of ["o'neal ZOE", ' oneal ', 'zoë  o’ne']) expect(await find(q)).toEqual([zoe.id]);
    for (const q of ['юрий', '李']) expect(await find(q)).toEqual([yuri.id]);
    for (const q of ['%', 'z_e', '\\', "'", '\u0301', '@', '']) expect(await find(q), q).toEqual([]);

    await seeker.call(endpoints.follow, about(fan));
    expect(await find('')).toEqual([fan.id]);
    const first = await seeker.call(endpoints.search, { query: { q: '@Zoe', limit: 1 } });
    const second = await seeker.call(endpoints.search, {
      query: { q: '@Zoe', limit: 1, cursor: first.nextCursor ?? '' },
    });
    expect([...idsOf(first), ...idsOf(second)]).toEqual([zoe.id, fan.id]);
    expect((await seeker.attempt(endpoints.search, { query: { q: 'z', cursor: 'nonsense' } })).status).toBe(
      422,
    );
  });

  test('suggests the most followed first, and nobody already followed', async () => {
    const [newcomer, star, ...fans] = await Promise.all([
      server.member(),
      server.member(),
      server.member(),
      server.member(),
      server.member(),
    ]);
    for (const fan of fans) await fan.call(endpoints.follow, about(star));
    const suggested = idsOf(await newcomer.call(endpoints.suggestions));
    expect(suggested[0]).toBe(star.id);
    expect(suggested).not.toContain(newcomer.id);
    await newcomer.call(endpoints.follow, about(star));
    expect(idsOf(await newcomer.call(endpoints.suggestions))).not.toContain(star.id);
  });
});

test('a teen is never suggested and cannot turn approval off, until they turn 18', async () => {
  const [teen, seeker, ...fans] = await Promise.all([
    server.teen(),
    server.member(),
    ...Array.from({ length: 5 }, () => server.member()),
  ]);
  for (const fan of fans) {
    await fan.call(endpoints.follow, about(teen));
    await teen.call(endpoints.approveFollower, about(fan));
  }
  expect(idsOf(await seeker.call(endpoints.suggestions))).not.toContain(teen.id);
  expect((await edit(teen, { approveFollowers: false })).status).toBe(403);

  server.clock.advance((3 * 365 + 2) * DAY);
  expect((await edit(await teen.signInAgain(), { approveFollowers: false })).body.approveFollowers).toBe(
    false,
  );
  expect(idsOf(await (await seeker.signInAgain()).call(endpoints.suggestions))[0]).toBe(teen.id);
});
