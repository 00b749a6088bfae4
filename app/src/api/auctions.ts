import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

export const {
  usePlaceBidMutation,
  useBidHistoryInfiniteQuery,
  useOwnBiddingQuery,
  useWithdrawBidMutation,
  useCancelAuctionMutation,
  useSecondChanceOptionsQuery,
  useSecondChanceQuery,
  useOfferSecondChanceMutation,
  useAcceptSecondChanceMutation,
  useDeclineSecondChanceMutation,
} = addEndpoints({
  endpoints: (build) => ({
    placeBid: mutation(build, auctionEndpoints.bid, ['listings', 'auctions']),
    bidHistory: paged(build, auctionEndpoints.history, ['auctions']),
    ownBidding: query(build, auctionEndpoints.ownBidding, ['auctions']),
    withdrawBid: mutation(build, auctionEndpoints.withdraw, ['listings', 'auctions']),
    cancelAuction: mutation(build, auctionEndpoints.cancel, ['listings', 'auctions']),
    secondChanceOptions: query(build, auctionEndpoints.secondChanceOptions, ['auctions', 'orders']),
    secondChance: query(build, auctionEndpoints.secondChance, ['auctions']),
    offerSecondChance: mutation(build, auctionEndpoints.offerSecondChance, ['listings', 'auctions']),
    acceptSecondChance: mutation(build, auctionEndpoints.acceptSecondChance, ['auctions', 'orders']),
    declineSecondChance: mutation(build, auctionEndpoints.declineSecondChance, ['auctions']),
  }),
});
