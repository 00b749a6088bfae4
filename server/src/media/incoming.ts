import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Context } from '../platform/context';

/** Where files lie while they are received and cleaned, each in a folder of its own. */
export async function incomingFolder({ settings }: Context): Promise<string> {
  const folder = path.join(settings.DATA_DIR, 'incoming');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}
