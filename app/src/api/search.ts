import { savedSearchEndpoints } from '@social-commerce/domain/saved-searches/endpoints';
import { searchEndpoints } from '@social-commerce/domain/search/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

export const {
  useMarketListingsInfiniteQuery,
  useMappedListingsQuery,
  useSavedSearchesInfiniteQuery,
  useSaveSearchMutation,
  useRemoveSavedSearchMutation,
} = addEndpoints({
  endpoints: (build) => ({
    marketListings: paged(build, searchEndpoints.browse, ['listings']),
    mappedListings: query(build, searchEndpoints.map, ['listings']),
    savedSearches: paged(build, savedSearchEndpoints.list, ['savedSearches']),
    saveSearch: mutation(build, savedSearchEndpoints.save, ['savedSearches']),
    removeSavedSearch: mutation(build, savedSearchEndpoints.remove, ['savedSearches']),
  }),
});
