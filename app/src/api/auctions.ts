import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';

import { addEndpoints, mutation } from './resource';

export const { usePlaceBidMutation } = addEndpoints({
  endpoints: (build) => ({
    placeBid: mutation(build, auctionEndpoints.bid, ['listings']),
  }),
});
