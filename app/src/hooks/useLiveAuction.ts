import type { PublicAuction } from '@social-commerce/domain/auctions/schemas';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { useEffect, useState } from 'react';

import { watchAuction } from '@/realtime/auctionWatch';

/** The listing with the newest public state laid over it. Its `viewer` is still that of `listing.version`. */
export function useLiveAuction(listing: AuctionListing): AuctionListing {
  const { id } = listing;
  const [heard, setHeard] = useState<PublicAuction & { id: string }>();

  useEffect(
    () =>
      watchAuction(id, (auction) =>
        setHeard((last) => (last?.id === id && last.version >= auction.version ? last : { ...auction, id })),
      ),
    [id],
  );

  return heard?.id === id && heard.version > listing.version ? { ...listing, ...heard } : listing;
}
