import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildServer } from '../../scripts/build-server';
import { startEmbeddedDatabase } from '../src/platform/database/embedded';

/** Builds the server, and makes one empty database for test servers to copy, since making one takes seconds. */
export default async function setUp() {
  await buildServer();
  if (process.env.TEST_DATABASE_URL) return undefined;
  const template = await mkdtemp(path.join(tmpdir(), 'social-commerce-template-'));
  await (await startEmbeddedDatabase(template)).stop();
  process.env.TEST_TEMPLATE_DIR = template;
  return () => rm(template, { recursive: true, force: true });
}
