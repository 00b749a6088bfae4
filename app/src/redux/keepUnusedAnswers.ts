import type { Middleware } from '@reduxjs/toolkit';

import { api } from '@/api/cache';

const MAX_UNUSED_ANSWERS = 60;

const { removeQueryResult } = api.internalActions;

type CacheKey = Parameters<typeof removeQueryResult>[0]['queryCacheKey'];

/**
 * RTK Query drops an answer that no screen shows as soon as it goes stale, which would leave nothing to read
 * offline. This keeps the most recently used ones instead. A screen that opens asks again in any case.
 */
export const keepUnusedAnswers: Middleware = () => {
  const unused = new Set<CacheKey>();
  return (next) => (action) => {
    if (removeQueryResult.match(action)) {
      unused.add(action.payload.queryCacheKey);
      const [oldest] = unused;
      if (!oldest || unused.size <= MAX_UNUSED_ANSWERS) return action;
      unused.delete(oldest);
      return next(removeQueryResult({ queryCacheKey: oldest }));
    }
    const requested = (action as { meta?: { arg?: { queryCacheKey?: CacheKey } } }).meta?.arg?.queryCacheKey;
    if (requested) unused.delete(requested);
    if (api.util.resetApiState.match(action)) unused.clear();
    return next(action);
  };
};
