import type { Page } from '@social-commerce/domain/api/page';

import { isTemporary, toApiError } from '@/api/errors';

/** The part of an RTK Query hook's result that the loading states need. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

export interface PagedQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: { refetchCachedPages?: boolean }) => PromiseLike<unknown>;
}

/** Cached data outlives a lost connection, but not a refusal: what was removed or blocked must not stay. */
export function showableData<Data>({ currentData, error }: QueryState<Data>): Data | undefined {
  return error && !isTemporary(toApiError(error)) ? undefined : currentData;
}
