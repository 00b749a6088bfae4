import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, Tuple } from '@reduxjs/toolkit';
import type { Me } from '@social-commerce/domain/accounts/schemas';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { persistStore } from 'redux-persist';

import { api } from '@/api/cache';
import { http } from '@/api/http';
import { meApi } from '@/api/me';
import { readCredentials } from '@/platform/credentialStore';
import { discardAllFiles } from '@/platform/keptFiles';

import { cacheSnapshot } from './cacheSnapshot';
import { createRootReducer } from './rootReducer';
import { beginSession, endSession, signOut } from './signInAndOut';
import { persistor, store } from './store';

// The cache's write throttle would otherwise outlive the tests.
jest.useFakeTimers({ advanceTimers: true });
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('@/platform/keptFiles', () => ({ discardAllFiles: jest.fn() }));
jest.mock('./memberSlices', () => ({
  memberSlices: {
    session: jest.requireActual('./sessionSlice').sessionReducer,
    draft: (state = { text: '' }, action: { type: string; text: string }) =>
      action.type === 'typed' ? { text: action.text } : state,
  },
}));

const signIn = (id: string) => beginSession({ user: { id } as Me, accessToken: id, refreshToken: id });
const draft = () => (store.getState() as unknown as { draft: { text: string } }).draft.text;
const cachedMe = () => meApi.endpoints.me.select()(store.getState()).data;
const rowsOf = async (id: string) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(id));

async function leaveDraftAndCache(id: string) {
  await signIn(id);
  store.dispatch({ type: 'typed', text: 'Half a thought' });
  await store.dispatch(meApi.endpoints.me.initiate(undefined, { subscribe: false }));
  await persistor.flush();
}

beforeAll(() => waitFor(() => expect(persistor.getState().bootstrapped).toBe(true)));
beforeEach(() => {
  http.defaults.adapter = async (config) => ({
    status: 200,
    data: { id: readCredentials()?.memberId },
    headers: {},
    config,
    statusText: '',
  });
});
afterEach(async () => {
  await signOut();
  await persistor.flush();
});

test('after a lapsed sign-in, drafts wait for their author and nobody else sees them', async () => {
  await leaveDraftAndCache('ann');
  await endSession();

  await signIn('ben');
  expect(draft()).toBe('');
  expect(cachedMe()).toBeUndefined();
  await signOut();

  await signIn('ann');
  expect(draft()).toBe('Half a thought');
});

test('signing out leaves no token, cache, draft, file or photo', async () => {
  await leaveDraftAndCache('cat');
  expect(await rowsOf('cat')).toHaveLength(2);
  jest.clearAllMocks();

  await signOut();
  await persistor.flush();

  expect(await rowsOf('cat')).toEqual([]);
  expect(readCredentials()).toBeNull();
  expect(cachedMe()).toBeUndefined();
  expect(draft()).toBe('');
  expect(discardAllFiles).toHaveBeenCalledTimes(1);
  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test('after a restart, the member, their draft and the cache are there before any request', async () => {
  await leaveDraftAndCache('eve');

  const restarted = configureStore({ reducer: createRootReducer(), middleware: () => new Tuple() });
  const restoring = persistStore(restarted);
  await waitFor(() => expect(restoring.getState().bootstrapped).toBe(true));
  await restoring.flush();

  expect(restarted.getState()).toMatchObject({
    session: { me: { id: 'eve' } },
    draft: { text: 'Half a thought' },
  });
  expect(meApi.endpoints.me.select()(restarted.getState()).data).toEqual({ id: 'eve' });
});

test('a stale answer that no screen shows stays readable for offline use', async () => {
  await leaveDraftAndCache('dee');

  store.dispatch(api.util.invalidateTags(['me']));

  expect(cachedMe()).toEqual({ id: 'dee' });
});

test('the saved cache keeps the newest first pages that fit, and nothing that was since refused', () => {
  const page = { items: ['x'.repeat(200_000)] };
  const entry = (time: number) => ({
    status: 'pending',
    fulfilledTimeStamp: time,
    data: { pages: [page, page, page], pageParams: [null, 'a', 'b'] },
  });
  const gone = { ...entry(4), error: { status: 404, code: 'not_found', extras: {} } };

  const saved = cacheSnapshot({ old: entry(1), newest: entry(3), newer: entry(2), gone });

  expect(Object.keys(saved)).toEqual(['newest', 'newer']);
  expect(saved.newest).toMatchObject({ status: 'fulfilled', data: { pages: [page], pageParams: [null] } });
});
