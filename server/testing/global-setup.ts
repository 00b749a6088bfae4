import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildServer } from '../../scripts/build-server';
import { openDatabase } from '../src/platform/database/open';
import { createLog } from '../src/platform/log';
import { readSettings } from '../src/platform/settings';

/** Builds the server, and makes one migrated database for test servers to copy, since making one takes seconds. */
export default async function setUp() {
  await buildServer();
  if (process.env.TEST_DATABASE_URL) return undefined;
  const template = await mkdtemp(path.join(tmpdir(), 'social-commerce-template-'));
  const settings = readSettings({ DATA_DIR: template });
  await (await openDatabase(settings, createLog(settings))).close();
  process.env.TEST_TEMPLATE_DIR = template;
  return () => rm(template, { recursive: true, force: true });
}
