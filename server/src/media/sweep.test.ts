import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { listAuction } from '../../testing/market';
import { DAY } from '../platform/clock';
import { MEDIA_USES } from './uses';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(() => server.stop());
const folderOf = (name: string) => path.join(String(server.storage.DATA_DIR), name);

test('the sweep knows every column that holds a URL', async () => {
  const { rows } = await sql<{ name: string }>`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and column_name ~ '_urls?$'`.execute(server.db);
  expect(MEDIA_USES.map(({ table, column }) => `${table}.${column}`).sort()).toEqual(
    rows.map(({ name }) => name).sort(),
  );
});

test('what nothing uses goes after a week, and so does what a failed upload left', async () => {
  const member = await server.member();
  const [used, unused] = [await member.upload(), await member.upload()];
  await listAuction(member, { photoUrls: [used.url] });
  const { media } = server.context;
  const put = media.put;
  vi.spyOn(media, 'put').mockImplementationOnce(put).mockRejectedValueOnce(new Error('Cut off'));
  await expect(member.upload()).rejects.toThrow('500');
  await mkdir(path.join(folderOf('incoming'), 'left-by-a-kill'));
  expect(await readdir(folderOf('media'))).toHaveLength(5);

  server.clock.advance(6 * DAY);
  await server.runJobs();
  expect((await member.fetch(unused.url)).status).toBe(200);
  expect(await readdir(folderOf('media'))).toHaveLength(4);
  expect(await readdir(folderOf('incoming'))).toEqual([]);

  server.clock.advance(2 * DAY);
  await server.runJobs();
  expect((await member.fetch(unused.url)).status).toBe(404);
  expect((await member.fetch(used.url)).status).toBe(200);
  expect(await readdir(folderOf('media'))).toHaveLength(2);
});
