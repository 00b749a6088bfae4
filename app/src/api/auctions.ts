import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import type { AuctionFields } from '@social-commerce/domain/auctions/schemas';

import { listingsApi } from './listings';
import { addEndpoints, mutation, paged, query } from './resource';

// In a lot's last minute, the usual wait for an answer would use up the time to bid again.
const BID_GIVE_UP_MS = 6000;

/** Shows what the server said of a member's bid at once, as the refetch may be slow or never come. */
export function bidAnswered(
  id: string,
  auction: AuctionFields,
  placed: boolean,
): ReturnType<typeof listingsApi.util.updateQueryData> {
  return listingsApi.util.updateQueryData('listing', { params: { id } }, (listing) => {
    // A change of maximum keeps the version.
    if (listing.type !== 'auction' || auction.version < listing.version) return;
    Object.assign(listing, auction, { viewerHasBid: placed || listing.viewerHasBid });
  });
}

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
    placeBid: mutation(build, auctionEndpoints.bid, ['listings', 'auctions'], BID_GIVE_UP_MS),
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
