import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MediaStore } from './media-store';

export function mediaFolder(dataFolder: string): string {
  return path.join(dataFolder, 'media');
}

export async function folderMediaStore(dataFolder: string): Promise<MediaStore> {
  const folder = mediaFolder(dataFolder);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const fileOf = (key: string): string => path.join(folder, key);
  return {
    put: (key, localFile) =>
      pipeline(createReadStream(localFile), createWriteStream(fileOf(key), { flush: true })),
    size: async (key) => {
      try {
        return (await stat(fileOf(key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    read: async (key, range) => (await open(fileOf(key))).createReadStream(range),
    remove: async (keys) => {
      await Promise.all(keys.map((key) => rm(fileOf(key), { force: true })));
    },
  };
}
