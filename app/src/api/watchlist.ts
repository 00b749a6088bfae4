import { watchlistEndpoints } from '@social-commerce/domain/watchlist/endpoints';

import { addEndpoints, mutation, paged, query } from './resource';

export const {
  useAuctionInvolvementQuery,
  useWatchlistInfiniteQuery,
  useMyBidsInfiniteQuery,
  useAuctionRemindersQuery,
  useWatchAuctionMutation,
  useUnwatchAuctionMutation,
} = addEndpoints({
  endpoints: (build) => ({
    auctionInvolvement: query(build, watchlistEndpoints.involvement, ['auctions', 'orders']),
    watchlist: paged(build, watchlistEndpoints.watched, ['auctions', 'listings']),
    myBids: paged(build, watchlistEndpoints.myBids, ['auctions', 'listings', 'orders']),
    // A notification may say that an auction was cancelled, or the member may have turned reminders off.
    auctionReminders: query(build, watchlistEndpoints.reminders, ['auctions', 'listings', 'notifications']),
    watchAuction: mutation(build, watchlistEndpoints.watch, ['auctions']),
    unwatchAuction: mutation(build, watchlistEndpoints.unwatch, ['auctions']),
  }),
});
