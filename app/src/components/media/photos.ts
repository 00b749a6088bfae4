import { useSyncExternalStore } from 'react';

import { toApiError } from '@/api/errors';
import type { KeptFile } from '@/api/keptFile';
import { createSignal } from '@/api/signal';
import { uploadFile } from '@/api/uploads';
import { discardFile } from '@/platform/keptFiles';

/** The URL of a photo that the server has, or a file on this device. Plain data, so a draft can be saved. */
export type Photo = string | KeptFile;

export type UploadState =
  { stage: 'sending'; fraction: number } | { stage: 'sent' } | { stage: 'failed'; message: string };

/** The server sweeps an upload that stays unused for a week, and a draft can wait longer than that. */
const UPLOAD_GOOD_FOR_MS = 24 * 60 * 60 * 1000;

// Uploads live outside the fields, so they go on when a form is left and a queue can finish them.
const uploads = new Map<string, { url: Promise<string>; startedAt: number }>();
const states = new Map<string, UploadState>();
const changed = createSignal();

function note(file: KeptFile, state: UploadState): void {
  states.set(file.name, state);
  changed.emit();
}

async function upload(file: KeptFile): Promise<string> {
  note(file, { stage: 'sending', fraction: 0 });
  try {
    const { url } = await uploadFile(file, 'image', (fraction) => note(file, { stage: 'sending', fraction }));
    note(file, { stage: 'sent' });
    return url;
  } catch (thrown) {
    uploads.delete(file.name);
    note(file, { stage: 'failed', message: toApiError(thrown).message });
    throw thrown;
  }
}

export function photoKey(photo: Photo): string {
  return typeof photo === 'string' ? photo : photo.name;
}

/** The photo's URL. It joins an upload that is under way, and tries again after one that failed. */
export function uploadPhoto(photo: Photo): Promise<string> {
  if (typeof photo === 'string') return Promise.resolve(photo);
  const earlier = uploads.get(photo.name);
  if (earlier && Date.now() - earlier.startedAt < UPLOAD_GOOD_FOR_MS) return earlier.url;
  const url = upload(photo);
  uploads.set(photo.name, { url, startedAt: Date.now() });
  return url;
}

export function uploadPhotos(photos: Photo[]): Promise<string[]> {
  return Promise.all(photos.map(uploadPhoto));
}

/** Starts early, while the member is still typing. A failure shows on the photo itself. */
export function startUpload(photo: Photo): void {
  uploadPhoto(photo).catch(() => undefined);
}

/** Frees the device's copies, once what they belong to is saved or thrown away. */
export function discardPhotos(photos: (Photo | null)[]): void {
  for (const photo of photos) {
    if (photo === null || typeof photo === 'string') continue;
    uploads.delete(photo.name);
    states.delete(photo.name);
    void discardFile(photo);
  }
}

export function useUploadState(photo: Photo): UploadState | undefined {
  return useSyncExternalStore(changed.listen, () => states.get(photoKey(photo)));
}

/** Why the first of these photos that failed did so. */
export function useUploadFailure(photos: Photo[]): string | undefined {
  return useSyncExternalStore(
    changed.listen,
    () =>
      photos.map((photo) => states.get(photoKey(photo))).find((state) => state?.stage === 'failed')?.message,
  );
}
