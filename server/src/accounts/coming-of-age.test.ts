import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../testing/harness';
import { noticeTitles } from '../../testing/people';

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
