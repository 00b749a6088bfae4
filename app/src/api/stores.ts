import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { addEndpoints, mutation, paged, query } from './resource';

export const {
  useOwnStoreQuery,
  useStoreOverviewQuery,
  useStorePageQuery,
  useStoreListingsInfiniteQuery,
  useSaveStoreMutation,
} = addEndpoints({
  endpoints: (build) => ({
    ownStore: query(build, storeEndpoints.mine, ['stores']),
    storeOverview: query(build, storeEndpoints.overview, ['listings', 'auctions', 'orders']),
    storePage: query(build, storeEndpoints.get, ['stores', 'orders', 'people']),
    storeListings: paged(build, storeEndpoints.listings, ['listings']),
    saveStore: mutation(build, storeEndpoints.save, ['stores', 'listings', 'me']),
  }),
});
