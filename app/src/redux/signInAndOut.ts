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

/** Returns to sign-in at once. Drafts and queues stay on the device for the same member's next sign-in. */
export async function endSession(): Promise<void> {
  if (!store.getState().session.me) return;
  const credentials = readCredentials();
  void memberStorage.removeItem(cachePersistence.key);
  saveCredentials(null);
  store.dispatch(signedOut());
  store.dispatch(api.util.resetApiState());
  // Photos from chats and private groups are cached apart from the answers that name them. A browser drops its own
  // only on the server's answer. If the server can't be told, the token is gone from here and lapses there.
  await Promise.allSettled([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    credentials && call(accountEndpoints.signOut, { body: { refreshToken: credentials.refreshToken } }),
  ]);
}

/** Ends the sign-in, and discards the member's drafts and queues too. It works offline. */
export async function signOut(): Promise<void> {
  await Promise.all([memberStorage.removeItem(memberPersistence.key), discardAllFiles(), endSession()]);
}
