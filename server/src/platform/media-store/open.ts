import type { Settings } from '../settings';
import { folderMediaStore } from './folder';
import type { MediaStore } from './media-store';

export async function openMediaStore(settings: Settings): Promise<MediaStore> {
  // The SDK is large, so only a server that uses it loads it.
  return settings.S3_BUCKET
    ? (await import('./s3')).s3MediaStore(settings)
    : folderMediaStore(settings.DATA_DIR);
}
