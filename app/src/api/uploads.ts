import { mediaEndpoints } from '@social-commerce/domain/media/endpoints';
import type { MediaKind, UploadedMedia } from '@social-commerce/domain/media/schemas';

import { putFile } from '@/platform/keptFiles';

import { serverUrl } from './address';
import { call, withAccessToken } from './client';
import type { KeptFile, OnProgress } from './keptFile';

/** The file stays on the device, so a failed upload is simply called again. Discard the file once it is used. */
export async function uploadFile(
  file: KeptFile,
  kind: MediaKind,
  onProgress: OnProgress = (): void => undefined,
): Promise<UploadedMedia> {
  const { uploadUrl } = await call(mediaEndpoints.startUpload, {
    body: { kind, contentType: file.contentType, bytes: file.bytes },
  });
  const answer = await withAccessToken((token) => putFile(file, serverUrl(uploadUrl), token, onProgress));
  return answer as UploadedMedia;
}
