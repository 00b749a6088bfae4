import fs from 'node:fs';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createStorage } from '../../../testing/storage';
import { openDurablePGlite } from './durable-pglite';

// The hook leans on PGlite's internals, so this is what catches an upgrade that breaks it.
test('each commit reaches fsync', async () => {
  const storage = await createStorage(null);
  const database = await openDurablePGlite(path.join(storage.settings.DATA_DIR, 'database'));
  await database.exec('create table notes (n integer)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(async () => {
    fsync.mockRestore();
    await database.close();
    await storage.remove();
  });
  for (let n = 0; n < 5; n++) await database.query('insert into notes values ($1)', [n]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(5);
});
