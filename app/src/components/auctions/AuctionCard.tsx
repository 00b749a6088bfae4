import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';

import { ListingTile } from '@/components/market/ListingTile';
import { useLiveAuction } from '@/hooks/useLiveAuction';

import { CountdownTag } from './CountdownTag';

export function AuctionCard({ listing }: { listing: AuctionListing }): ReactElement {
  const auction = useLiveAuction(listing);
  return (
    <ListingTile listing={auction}>
      <CountdownTag auction={auction} calm="overlay" />
    </ListingTile>
  );
}
