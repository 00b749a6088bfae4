import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Endpoint } from '@social-commerce/domain/api/endpoint';
import { topicSchema } from '@social-commerce/domain/socket/topics';
import { REHYDRATE } from 'redux-persist';

import { request } from './client';
import { toApiError, type ApiError } from './errors';
import type { RequestParts } from './http';

export const CACHE_KEY = 'cache';

export type ServerQuery = BaseQueryFn<{ endpoint: Endpoint; parts: RequestParts }, unknown, ApiError>;

const baseQuery: ServerQuery = async ({ endpoint, parts }) => {
  try {
    return { data: await request(endpoint, parts) };
  } catch (thrown) {
    return { error: toApiError(thrown) };
  }
};

/** The cache of everything that the server said. Resource modules add their endpoints with `addEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: topicSchema.options,
  // A screen shows what is cached at once, and always asks again.
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo(action: UnknownAction): never | undefined {
    if (action.type !== REHYDRATE || action.key !== CACHE_KEY || !action.payload) return undefined;
    return { queries: {}, mutations: {}, provided: { tags: {}, keys: {} }, ...action.payload } as never;
  },
  endpoints: () => ({}),
});
