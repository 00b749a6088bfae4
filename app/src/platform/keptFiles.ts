import { Directory, File, Paths } from 'expo-file-system';

import { newClientId } from '@/api/clientId';
import { refusal, unreachable } from '@/api/errors';
import type { Reply } from '@/api/http';
import type { KeptFile, OnProgress } from '@/api/keptFile';

import { readCredentials } from './credentialStore';

// iOS moves an app's folder at each update, so only the file's name is ever saved.
function folder(): Directory {
  return new Directory(Paths.document, 'kept', readCredentials()?.memberId ?? 'nobody');
}

/** For files handed to the share sheet, which another app may go on reading after it closes. */
export function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function fileOf(kept: KeptFile): File {
  const file = new File(folder(), kept.name);
  if (!file.exists) throw refusal('file_missing', 'This file is no longer on your device. Choose it again.');
  return file;
}

function parsedOrNull(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

export async function keepFile(uri: string, contentType: string): Promise<KeptFile> {
  const source = new File(uri);
  folder().create({ intermediates: true, idempotent: true });
  const copy = new File(folder(), newClientId() + source.extension);
  await source.copy(copy);
  return { name: copy.name, contentType, bytes: copy.size };
}

/** For showing or playing it. */
export async function keptFileUri(kept: KeptFile): Promise<string> {
  return fileOf(kept).uri;
}

export async function discardFile(kept: KeptFile): Promise<void> {
  const file = new File(folder(), kept.name);
  if (file.exists) file.delete();
}

export async function discardAllFiles(): Promise<void> {
  for (const each of [folder(), sharedFolder()]) if (each.exists) each.delete();
}

/** Streams from disk, so a long video is never held in memory. */
export async function putFile(
  kept: KeptFile,
  url: string,
  token: string,
  onProgress: OnProgress,
): Promise<Reply> {
  const result = await fileOf(kept)
    .upload(url, {
      httpMethod: 'PUT',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': kept.contentType },
      // A background session on iOS waits for a network for days instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent / kept.bytes),
    })
    .catch(() => Promise.reject(unreachable()));
  return { status: result.status, data: parsedOrNull(result.body) };
}
