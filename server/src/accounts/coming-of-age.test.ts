import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { commentEndpoints } from '@social-commerce/domain/comments/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { reelEndpoints } from '@social-commerce/domain/reels/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../testing/harness';
import { about, idsOf, noticeTitles } from '../../testing/people';
import { publish, publishReel } from '../../testing/posts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test('a teen is welcomed, and told once, at midnight in Barbados, that they are 18', async () => {
  server.clock.set('2042-02-28T12:00:00Z');
  const teen = await server.member({ birthDate: '2024-02-29' });
  const joinedAt18 = await server.member({ birthDate: '2024-02-28' });
  const read = (ageNoteRead: 'welcome' | 'adult') =>
    teen.call(accountEndpoints.editMe, { body: { ageNoteRead } });
  expect([teen.user.ageNote, joinedAt18.user.ageNote]).toEqual(['welcome', null]);
  expect((await read('welcome')).ageNote).toBeNull();

  server.clock.set('2042-03-01T03:58:00Z');
  await server.runJobs();
  expect(await noticeTitles(server, teen)).toEqual([]);

  server.clock.set('2042-03-01T04:00:00Z');
  await server.runJobs();
  await server.runJobs();
  expect(await noticeTitles(server, teen)).toEqual(["You're 18. Happy birthday!"]);
  expect(await noticeTitles(server, joinedAt18)).toEqual([]);
  expect(await teen.call(accountEndpoints.me)).toMatchObject({ isTeen: false, ageNote: 'adult' });
  expect((await read('adult')).ageNote).toBeNull();
});

test('the birthday opens nothing to strangers until the member turns off Approve followers', async () => {
  server.clock.set('2044-06-15T03:59:00Z');
  const [member, stranger] = [await server.member({ birthDate: '2026-06-15' }), await server.member()];
  const reel = await publishReel(member, 'Sports day');
  const post = await publish(member, 'We won', { visibility: 'public' });
  const strangerGets = async () => [
    (await stranger.attempt(reelEndpoints.get, about(reel))).status,
    (await stranger.attempt(commentEndpoints.addToPost, { ...about(post), body: { text: 'Hi' } })).status,
  ];

  server.clock.set('2044-06-15T04:01:00Z');
  await server.runJobs();
  expect(await member.call(accountEndpoints.me)).toMatchObject({ isTeen: false, approveFollowers: true });
  await stranger.call(peopleEndpoints.follow, about(member));
  expect(idsOf(await member.call(peopleEndpoints.requests, { query: {} }))).toEqual([stranger.id]);
  expect(await strangerGets()).toEqual([404, 403]);

  await stranger.call(peopleEndpoints.unfollow, about(member));
  await member.call(accountEndpoints.editMe, { body: { approveFollowers: false } });
  expect(await strangerGets()).toEqual([200, 201]);
});
