import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { api } from '@/api/cache';

import { keepUnusedAnswers } from './keepUnusedAnswers';
import { createRootReducer } from './rootReducer';

export const store = configureStore({
  reducer: createRootReducer(),
  // Both checks walk the whole cache on every action, which makes a development build crawl.
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(keepUnusedAnswers, api.middleware),
});

export const persistor = persistStore(store);

export type AppDispatch = typeof store.dispatch;
