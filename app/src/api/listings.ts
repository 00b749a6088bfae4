import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

export const listingsApi = addEndpoints({
  endpoints: (build) => ({
    listing: query(build, listingEndpoints.get, ['listings', 'auctions']),
    myListings: paged(build, listingEndpoints.mine, ['listings']),
    createListing: mutation(build, listingEndpoints.create, ['listings']),
    editListing: mutation(build, listingEndpoints.edit, ['listings', 'orders']),
    removeListing: mutation(build, listingEndpoints.remove, ['listings']),
    restockListing: mutation(build, listingEndpoints.restock, ['listings']),
    addListingNote: mutation(build, listingEndpoints.addNote, ['listings']),
    relistListing: mutation(build, listingEndpoints.relist, ['listings', 'auctions']),
  }),
});

export const {
  useListingQuery,
  useMyListingsInfiniteQuery,
  useCreateListingMutation,
  useEditListingMutation,
  useRemoveListingMutation,
  useRestockListingMutation,
  useAddListingNoteMutation,
  useRelistListingMutation,
} = listingsApi;
