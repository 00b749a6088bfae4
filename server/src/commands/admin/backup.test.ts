import { execFile, execFileSync } from 'node:child_process';
import { lstat, readdir, readFile, rename, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { liveFullLife, tableNames } from '../../../testing/full-life';
import { startTestServer, type TestServer } from '../../../testing/harness';
import { bid, listAuction } from '../../../testing/market';
import { programFile } from '../../../testing/postgres';
import { CLI } from '../../../testing/process';
import { createStorage, POSTGRES_URL } from '../../../testing/storage';
import type { Environment } from '../../platform/settings';

function admin(env: Environment, ...args: string[]) {
  return new Promise<string>((resolve) => {
    execFile(process.execPath, [CLI, 'admin', ...args], { env }, (error, output, problem) =>
      resolve(error ? `refused: ${problem}` : output),
    );
  });
}

async function everyRow(server: TestServer) {
  const contents: Record<string, string[]> = {};
  for (const name of await tableNames(server)) {
    const { rows } = await sql`select * from ${sql.id(name)}`.execute(server.db);
    contents[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}

const original = await createStorage(null);
afterAll(() => original.remove());
const first = await startTestServer({ settings: original.settings });
await liveFullLife(first);
// Exactly two of the batches in which rows are moved.
await sql`insert into discarded_media select 'later-' || n, 'infinity' from generate_series(1, 4000) as n`.execute(
  first.db,
);
const [seller, bidder] = [await first.member(), await first.member()];
const photo = await seller.upload();
const lot = await listAuction(seller, {
  title: 'Chair "№ 1" \\ 🪑',
  photoUrls: [photo.url],
  location: { lat: 13.0975123456, lng: -59.6145, label: 'Bridgetown' },
});
await bid(bidder, lot.id, '60');
const archive = path.join(original.settings.DATA_DIR, 'backup.tgz');
const whileRunning = await admin(original.settings, 'backup', archive);
await first.runJobs();
const rowsBefore = await everyRow(first);
await first.stop();
// As an operator does to keep the media on another disk.
const inData = (name: string) => path.join(original.settings.DATA_DIR, name);
await rename(inData('media'), inData('other-disk'));
await symlink(inData('other-disk'), inData('media'));

async function expectWhole(settings: Environment) {
  const server = await startTestServer({ settings, clock: first.clock });
  onTestFinished(server.stop);
  expect(await everyRow(server)).toEqual(rowsBefore);
  // The signing secret came along, so the member is still signed in.
  bidder.url = server.url;
  expect(await bidder.call(listingEndpoints.get, { params: { id: lot.id } })).toMatchObject({
    highBid: '60.00',
  });
  expect((await bidder.fetch(photo.url)).status).toBe(200);
  expect((await bid(bidder, lot.id, '70')).status).toBe(201);
}

test('a backup restores to the same rows and media, and overwrites nothing', async () => {
  expect(whileRunning).toMatch(/^refused: .*Stop the server/);
  expect(await admin(original.settings, 'backup', archive)).toMatch(/^Saved/);
  expect(await admin(original.settings, 'backup', archive)).toMatch(/^refused: .* exists/);
  expect(await admin(original.settings, 'restore', archive)).toMatch(/^refused: .*holds data already/);

  const restored = { DATA_DIR: inData('restored') };
  expect(await admin(restored, 'backup', `${archive}2`)).toMatch(/^refused: There is no database/);
  expect(await admin(restored, 'reset-code', 'ann')).toMatch(/^refused: There is no database/);
  const bytes = await readFile(archive);
  await writeFile(`${archive}.cut`, bytes.subarray(0, bytes.length / 2));
  expect(await admin(restored, 'restore', `${archive}.cut`)).toMatch(/^refused: .*can't be unpacked/);
  expect(await readdir(restored.DATA_DIR)).toEqual(['database.lock']);

  expect(await admin(restored, 'restore', archive)).toMatch(/^Restored/);
  expect((await lstat(path.join(restored.DATA_DIR, 'media'))).isDirectory()).toBe(true);
  await expectWhole(restored);
}, 120_000);

test.runIf(POSTGRES_URL)(
  "the embedded database moves into an empty PostgreSQL database, and survives that one's dump and restore",
  async () => {
    const [target, restored] = [await createStorage(), await createStorage()];
    onTestFinished(async () => void (await Promise.all([target.remove(), restored.remove()])));
    const DATABASE_URL = String(target.settings.DATABASE_URL);
    expect(await admin(original.settings, 'move-to-postgres', DATABASE_URL)).toMatch(/^Copied \d+ rows/);
    await expect(startTestServer({ settings: original.settings })).rejects.toThrow('was moved to PostgreSQL');
    await rm(inData('moved-to-postgres'));
    expect(await admin(original.settings, 'move-to-postgres', DATABASE_URL)).toMatch(
      /^refused: .*has members/,
    );
    const restoredUrl = String(restored.settings.DATABASE_URL);
    execFileSync(programFile('pg_dump'), ['--format=custom', '--file', inData('dump'), DATABASE_URL]);
    execFileSync(programFile('pg_restore'), ['--exit-on-error', '--dbname', restoredUrl, inData('dump')]);
    await expectWhole({ ...original.settings, DATABASE_URL: restoredUrl });
  },
  120_000,
);
