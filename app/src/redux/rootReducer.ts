import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from '@/api/cache';

import { appearanceReducer } from './appearanceSlice';
import { memberSlices } from './memberSlices';
import { appearancePersistence, cachePersistence, memberPersistence } from './persistence';
import { signedOut } from './sessionSlice';

function persisted<State>(config: typeof memberPersistence, reducer: Reducer<State>): Reducer<State> {
  return persistReducer(config as never, reducer as Reducer) as Reducer;
}

const slices = { api: api.reducer, appearance: appearanceReducer, ...memberSlices };

export type RootState = StateFromReducersMapObject<typeof slices>;

/** The cache, the theme and the member's own state are saved in a row each. */
export function createRootReducer(): Reducer<RootState> {
  const combined = combineReducers({
    ...slices,
    api: persisted(cachePersistence, slices.api),
    appearance: persisted(appearancePersistence, slices.appearance),
  });
  return persisted<RootState>(memberPersistence, (state, action) =>
    combined(
      state && signedOut.match(action) ? { api: state.api, appearance: state.appearance } : state,
      action,
    ),
  );
}
