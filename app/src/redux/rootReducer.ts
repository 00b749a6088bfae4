import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from '@/api/cache';

import { appearanceReducer } from './appearanceSlice';
import { memberSlices } from './memberSlices';
import { appearancePersistence, cachePersistence, memberPersistence } from './persistence';
import { signedOut } from './sessionSlice';

function persisted<State>(config: typeof memberPersistence, reducer: Reducer<State>): Reducer<State> {
  return persistReducer(config as never, reducer as Reducer) as Reducer;
}

const combined = combineReducers({
  api: persisted(cachePersistence, api.reducer),
  appearance: persisted(appearancePersistence, appearanceReducer),
  ...memberSlices,
});

export type RootState = ReturnType<typeof combined>;

export const rootReducer = persisted<RootState>(memberPersistence, (state, action) =>
  combined(
    state && signedOut.match(action) ? { api: state.api, appearance: state.appearance } : state,
    action,
  ),
);
