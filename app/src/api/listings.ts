import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

export const listingsApi = addEndpoints({
  endpoints: (build) => ({
    listing: query(build, listingEndpoints.get, ['listings']),
    marketListings: paged(build, listingEndpoints.browse, ['listings']),
    myListings: paged(build, listingEndpoints.mine, ['listings']),
    createListing: mutation(build, listingEndpoints.create, ['listings']),
  }),
});

export const { useListingQuery, useMarketListingsInfiniteQuery, useMyListingsInfiniteQuery, useCreateListingMutation } =
  listingsApi;
