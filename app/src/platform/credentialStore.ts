import * as SecureStore from 'expo-secure-store';

import type { Credentials } from '@/api/credentials';

const KEY = 'credentials';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let known: Credentials | null | undefined;

export function readCredentials(): Credentials | null {
  if (known === undefined)
    known = JSON.parse(SecureStore.getItem(KEY, OPTIONS) ?? 'null') as Credentials | null;
  return known;
}

export function saveCredentials(credentials: Credentials | null): void {
  known = credentials;
  SecureStore.setItem(KEY, JSON.stringify(credentials), OPTIONS);
}

/** A phone runs one copy of the app, so there is nobody to take turns with. */
export function withCredentialsLock<Result>(work: () => Promise<Result>): Promise<Result> {
  return work();
}
