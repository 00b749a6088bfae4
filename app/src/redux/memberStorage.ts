import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

import { readCredentials } from '@/platform/credentialStore';

function ownKey(key: string): string | undefined {
  const memberId = readCredentials()?.memberId;
  return memberId && `${memberId}:${key}`;
}

/** Each member has rows of their own. While nobody is signed in, nothing is read or written. */
export const memberStorage = {
  async getItem(key: string): Promise<string | null> {
    const row = ownKey(key);
    return row ? AsyncStorage.getItem(row) : null;
  },
  async setItem(key: string, value: string): Promise<void> {
    const row = ownKey(key);
    if (row) await AsyncStorage.setItem(row, value);
  },
  async removeItem(key: string): Promise<void> {
    const row = ownKey(key);
    if (row) await AsyncStorage.removeItem(row);
  },
} satisfies Storage;
