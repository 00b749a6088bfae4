import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

/** Set `TEST_DATABASE_URL` to run the tests on that PostgreSQL server, each file in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of a fresh database and media folder. Give `null` to insist on the embedded database. */
export async function createStorage(postgresUrl: string | null = POSTGRES_URL ?? null) {
  const folder = await mkdtemp(path.join(tmpdir(), 'social-commerce-test-'));
  const settings: { DATA_DIR: string; DATABASE_URL?: string } = { DATA_DIR: folder };
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) {
    await administer(postgresUrl, `create database ${database}`);
    settings.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: database }).href;
  } else if (process.env.TEST_TEMPLATE_DIR) {
    await cp(process.env.TEST_TEMPLATE_DIR, folder, { recursive: true });
  }
  return {
    settings,
    async remove() {
      if (postgresUrl) await administer(postgresUrl, `drop database ${database} with (force)`);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
