import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, type PersistConfig, type PersistedState } from 'redux-persist';

import { CACHE_KEY } from '@/api/cache';

import appPackage from '../../package.json';
import { cacheSnapshot, type CacheEntry } from './cacheSnapshot';
import { memberSlices } from './memberSlices';
import { memberStorage } from './memberStorage';

type Config = Omit<PersistConfig<unknown>, 'stateReconciler'>;

// The default timeout starts the app with empty state on a slow phone, and then saves that over the real one.
const common = { keyPrefix: '', timeout: 0 };

/** 1.2.3 becomes 1002003. */
const appVersion = appPackage.version
  .split('.')
  .reduce((total, part) => total * 1000 + parseInt(part, 10), 0);

export const appearancePersistence: Config = { ...common, key: 'appearance', storage: AsyncStorage };

export const memberPersistence: Config = {
  ...common,
  key: 'state',
  version: 1,
  storage: memberStorage,
  whitelist: Object.keys(memberSlices),
};

export const cachePersistence: Config & { stateReconciler: false } = {
  ...common,
  key: CACHE_KEY,
  storage: memberStorage,
  whitelist: ['queries'],
  throttle: 1000,
  transforms: [
    createTransform<Record<string, CacheEntry>, Record<string, CacheEntry>>(cacheSnapshot, null, {
      whitelist: ['queries'],
    }),
  ],
  // RTK Query merges the saved answers in by itself.
  stateReconciler: false,
  // Answers saved by another release may have another shape.
  version: appVersion,
  migrate: (saved): Promise<PersistedState> =>
    Promise.resolve(saved?._persist.version === appVersion ? saved : undefined),
};
