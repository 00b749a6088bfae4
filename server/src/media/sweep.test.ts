import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { reelEndpoints } from '@social-commerce/domain/reels/endpoints';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';

import { liveFullLife } from '../../testing/full-life';
import { startTestServer } from '../../testing/harness';
import { listAuction } from '../../testing/market';
import { about } from '../../testing/people';
import { makeVideo } from '../../testing/video';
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

test('each kind of use keeps an upload, even as its only use', async () => {
  const { member, listing, photo } = await liveFullLife(server);
  // Only the listing's orders still show its first photo.
  await member.call(listingEndpoints.edit, { ...about(listing), body: { photoUrls: [await photo()] } });
  const video = await member.upload(await makeVideo(), 'video');
  await member.call(reelEndpoints.create, { body: { videoUrl: video.url, thumbUrl: await photo() } });

  server.clock.advance(8 * DAY);
  await server.runJobs();
  for (const { table, column } of MEDIA_USES) {
    const { rows } = await sql<{ held: string | string[] | null }>`
      select ${sql.id(column)} as held from ${sql.id(table)}`.execute(server.db);
    const urls = rows.flatMap(({ held }) => held ?? []);
    const statuses = await Promise.all(urls.map(async (url) => (await member.fetch(url)).status));
    expect(new Set(statuses), `${table}.${column}`).toEqual(new Set([200]));
  }
});
