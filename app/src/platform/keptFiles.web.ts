import { newClientId } from '@/api/clientId';
import { refusal, unreachable } from '@/api/errors';
import { http, type Reply } from '@/api/http';
import type { KeptFile, OnProgress } from '@/api/keptFile';

import { readCredentials } from './credentialStore';

const STORE = 'files';

const objectUrls = new Map<string, string>();

async function inStore<Result>(work: (files: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  const opening = indexedDB.open(`kept:${readCredentials()?.memberId ?? 'nobody'}`);
  opening.onupgradeneeded = (): void => void opening.result.createObjectStore(STORE);
  return new Promise((resolve, reject) => {
    const fail = (): void =>
      reject(refusal('no_storage', "Your browser couldn't store this file. Free some space."));
    opening.onerror = fail;
    opening.onsuccess = (): void => {
      const transaction = opening.result.transaction(STORE, 'readwrite');
      const request = work(transaction.objectStore(STORE));
      transaction.oncomplete = (): void => resolve(request.result);
      transaction.onabort = fail;
      opening.result.close();
    };
  });
}

async function blobOf(kept: KeptFile): Promise<Blob> {
  const blob = await inStore<Blob | undefined>((files) => files.get(kept.name));
  if (!blob) throw refusal('file_missing', 'This file is no longer in your browser. Choose it again.');
  return blob;
}

export async function keepFile(uri: string, contentType: string): Promise<KeptFile> {
  const blob = await (await fetch(uri)).blob();
  const name = newClientId();
  await inStore((files) => files.put(blob, name));
  return { name, contentType, bytes: blob.size };
}

export async function keptFileUri(kept: KeptFile): Promise<string> {
  const url = objectUrls.get(kept.name) ?? URL.createObjectURL(await blobOf(kept));
  objectUrls.set(kept.name, url);
  return url;
}

function forgetUrl(name: string): void {
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}

export async function discardFile(kept: KeptFile): Promise<void> {
  forgetUrl(kept.name);
  await inStore((files) => files.delete(kept.name));
}

export async function discardAllFiles(): Promise<void> {
  for (const name of objectUrls.keys()) forgetUrl(name);
  await inStore((files) => files.clear());
}

export async function putFile(
  kept: KeptFile,
  url: string,
  token: string,
  onProgress: OnProgress,
): Promise<Reply> {
  return http
    .put<unknown>(url, await blobOf(kept), {
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': kept.contentType },
      onUploadProgress: ({ loaded }) => onProgress(loaded / kept.bytes),
    })
    .catch(() => Promise.reject(unreachable()));
}
