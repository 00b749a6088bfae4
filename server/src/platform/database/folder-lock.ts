import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { OperatorError } from '../settings';

/** The operating system holds this lock, so a killed process never leaves it stuck. Returns its release. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(path.join(folder, 'database.lock'), 'a+');
  if (!tryLock(file)) {
    closeSync(file);
    throw new OperatorError(
      `The embedded database in ${folder} is in use. Stop the server that is running on it, then try again.`,
    );
  }
  return () => closeSync(file);
}
