import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { SignedIn } from '@social-commerce/domain/accounts/schemas';
import { Image } from 'expo-image';
import { getStoredState, REHYDRATE } from 'redux-persist';

import { api } from '@/api/cache';
import { call } from '@/api/client';
import { readCredentials, saveCredentials } from '@/platform/credentialStore';
import { discardAllFiles } from '@/platform/keptFiles';

import { memberStorage } from './memberStorage';
import { cachePersistence, memberPersistence } from './persistence';
import { signedIn, signedOut } from './sessionSlice';
import { persistor, store } from './store';

/** Enters the app, with any drafts that this same member left when their last sign-in lapsed. */
export async function beginSession({ user, accessToken, refreshToken }: SignedIn): Promise<void> {
  await persistor.flush();
  saveCredentials({ memberId: user.id, accessToken, refreshToken });
  const saved = await getStoredState(memberPersistence);
  store.dispatch(api.util.resetApiState());
  store.dispatch({ type: REHYDRATE, key: memberPersistence.key, payload: saved });
  store.dispatch(signedIn(user));
}

/** Returns to sign-in. Drafts and queues stay on the device for the same member's next sign-in. */
export function endSession(): void {
  if (!store.getState().session.me) return;
  void memberStorage.removeItem(cachePersistence.key);
  saveCredentials(null);
  store.dispatch(signedOut());
  store.dispatch(api.util.resetApiState());
  // Photos from chats and private groups are cached apart from the answers that name them.
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Signs out and leaves nothing of the member on the device. It works offline too. */
export async function signOut(): Promise<void> {
  const credentials = readCredentials();
  const cleared = Promise.all([memberStorage.removeItem(memberPersistence.key), discardAllFiles()]);
  endSession();
  await cleared;
  if (!credentials) return;
  // If the server can't be told, the token is gone from here and lapses there.
  await call(accountEndpoints.signOut, { body: { refreshToken: credentials.refreshToken } }).catch(
    () => undefined,
  );
}
