import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import type { AnswerOf, Endpoint } from '@social-commerce/domain/api/endpoint';
import type { Page } from '@social-commerce/domain/api/page';
import type { Topic } from '@social-commerce/domain/socket/topics';

import { api, type ServerQuery } from './cache';
import type { ArgumentOf } from './client';
import type { RequestParts } from './http';

type Builder = EndpointBuilder<ServerQuery, Topic, 'api'>;

/** Names are shared by all resources. A repeated one fails, except under Fast Refresh, which repeats them all. */
export const addEndpoints: typeof api.injectEndpoints = (options) =>
  api.injectEndpoints({ overrideExisting: __DEV__ || 'throw', ...options });

function partsOf(argument: unknown): RequestParts {
  return argument ?? {};
}

/** A read, fetched again whenever one of `topics` changes. */
export function query<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  topics: Topic[],
): QueryDefinition<ArgumentOf<E>, ServerQuery, Topic, AnswerOf<E>, 'api'> {
  return build.query<AnswerOf<E>, ArgumentOf<E>>({
    query: (argument: unknown) => ({ endpoint, parts: partsOf(argument) }),
    providesTags: topics,
  });
}

/** A list that is read a page at a time, for `PagedList`. */
export function paged<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  topics: Topic[],
): InfiniteQueryDefinition<ArgumentOf<E>, string | null, ServerQuery, Topic, AnswerOf<E>, 'api'> {
  return build.infiniteQuery<AnswerOf<E>, ArgumentOf<E>, string | null>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => (lastPage as Page<unknown>).nextCursor,
    },
    query: ({ queryArg, pageParam }: { queryArg: unknown; pageParam: string | null }) => {
      const parts = partsOf(queryArg);
      const filters = parts.query as object | undefined;
      return { endpoint, parts: { ...parts, query: { ...filters, cursor: pageParam ?? undefined } } };
    },
    providesTags: topics,
  });
}

/** A write. `topics` go stale even when it is refused, as a refusal often means that the screen was behind. */
export function mutation<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  topics: Topic[],
  giveUpAfterMs?: number,
): MutationDefinition<ArgumentOf<E>, ServerQuery, Topic, AnswerOf<E>, 'api'> {
  return build.mutation<AnswerOf<E>, ArgumentOf<E>>({
    query: (argument: unknown) => ({ endpoint, parts: { ...partsOf(argument), giveUpAfterMs } }),
    invalidatesTags: topics,
  });
}
