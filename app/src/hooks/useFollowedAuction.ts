import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { useEffect } from 'react';

import { useLiveAuction } from './useLiveAuction';
import { useOnline } from './useOnline';

const ASK_AGAIN_MS = 250;

export interface Refetchable {
  refetch: () => unknown;
  isFetching: boolean;
}

/**
 * A live auction with the member's own standing in it. A frame is the same for everyone, so who leads has to be
 * asked for: `catchingUp` is true until that answer has come.
 */
export function useFollowedAuction(
  listing: AuctionListing,
  { refetch, isFetching }: Refetchable,
): { auction: AuctionListing; catchingUp: boolean } {
  const online = useOnline();
  const auction = useLiveAuction(listing);
  // Bids alone tell an onlooker nothing that the frame didn't, and a crowd must not all ask at each one.
  const onlyBids = auction.version - listing.version === auction.bidCount - listing.bidCount;
  const catchingUp = auction.version > listing.version && (listing.viewerHasBid || !onlyBids);

  useEffect(() => {
    if (!catchingUp || isFetching || !online) return undefined;
    // Asking during a fetch would be dropped, and the pause keeps a failing server from being hammered.
    const timer = setTimeout(refetch, ASK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [catchingUp, isFetching, online, refetch]);

  return { auction, catchingUp };
}
