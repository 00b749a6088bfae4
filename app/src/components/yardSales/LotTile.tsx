import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';

import { CountdownTag } from '@/components/auctions/CountdownTag';
import { badgeOf } from '@/components/auctions/standing';
import { ListingTile } from '@/components/market/ListingTile';
import { Tag } from '@/components/ui/Tag';
import { useFollowedAuction, type Refetchable } from '@/hooks/useFollowedAuction';

/** A lot with the member's standing in it, as they may be bidding on several that close a minute apart. */
export function LotTile({ lot, page }: { lot: AuctionListing; page: Refetchable }): ReactElement {
  const { auction, catchingUp } = useFollowedAuction(lot, page);
  const badge = badgeOf(auction, { order: null, catchingUp });
  return (
    <ListingTile listing={auction}>
      <CountdownTag auction={auction} calm="overlay" />
      {badge && <Tag {...badge} className="mt-1" />}
    </ListingTile>
  );
}
