import { createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { create, extract } from 'tar';

import { databaseFolder } from '../../platform/database/embedded';
import { lockFolder } from '../../platform/database/folder-lock';
import { mediaFolder } from '../../platform/media-store/folder';
import { OperatorError } from '../../platform/settings';
import type { AdminCommand } from './command';
import { embeddedSettings, requireDatabaseIn } from './embedded-folder';

/** The database comes last, so a restore that is cut short never looks whole. */
function partsOf(dataFolder: string): string[] {
  return [mediaFolder(dataFolder), databaseFolder(dataFolder)].filter(existsSync);
}

async function writeBackup(file: string): Promise<string> {
  const { DATA_DIR, S3_BUCKET } = embeddedSettings();
  requireDatabaseIn(DATA_DIR);
  if (existsSync(file)) throw new OperatorError(`${file} exists. Name a new file.`);
  if (!existsSync(path.dirname(file))) throw new OperatorError(`There is no folder ${path.dirname(file)}.`);
  const unlock = lockFolder(DATA_DIR);
  const unfinished = `${file}.unfinished`;
  try {
    const parts = partsOf(DATA_DIR).map((part) => path.basename(part));
    await pipeline(
      // Either folder may be a link to another disk.
      create({ cwd: DATA_DIR, follow: true, gzip: { level: 1 }, portable: true, strict: true }, parts),
      createWriteStream(unfinished, { mode: 0o600, flush: true }),
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
    unlock();
  }
  return `Saved ${DATA_DIR} to ${file}.${S3_BUCKET ? ' The media in the S3 bucket is not in it.' : ''}`;
}

function unpack(file: string, folder: string): void {
  try {
    // Synchronous, so that nothing is still being written when a failure is cleaned up.
    extract({ file, cwd: folder, sync: true, strict: true, preserveOwner: false });
  } catch (error) {
    throw new OperatorError(`${file} can't be unpacked: ${(error as Error).message}`);
  }
}

async function restoreBackup(file: string): Promise<string> {
  const { DATA_DIR } = embeddedSettings();
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  const unlock = lockFolder(DATA_DIR);
  const unpacked = await mkdtemp(path.join(DATA_DIR, 'restoring-'));
  try {
    if (partsOf(DATA_DIR).length > 0)
      throw new OperatorError(`${DATA_DIR} holds data already. Set DATA_DIR to a new folder.`);
    unpack(file, unpacked);
    if (!existsSync(databaseFolder(unpacked))) throw new OperatorError(`${file} is not a backup.`);
    for (const part of partsOf(unpacked)) await rename(part, path.join(DATA_DIR, path.basename(part)));
  } finally {
    await rm(unpacked, { recursive: true, force: true });
    unlock();
  }
  return `Restored ${file} to ${DATA_DIR}.`;
}

export const backup: AdminCommand = { name: 'backup', argument: 'FILE', run: writeBackup };
export const restore: AdminCommand = { name: 'restore', argument: 'FILE', run: restoreBackup };
