import type { Listing } from '@social-commerce/domain/listings/schemas';
import { memo, type ReactElement } from 'react';

import { AuctionCard } from '@/components/auctions/AuctionCard';
import { Tag } from '@/components/ui/Tag';
import { TYPE_LABELS } from '@/lib/listingLabels';

import { ListingTile } from './ListingTile';

/** A cell of a two-column grid. It brings 8 points of padding, and the grid adds the other 8 of the gutter. */
export const ListingCard = memo(function ListingCard({ listing }: { listing: Listing }): ReactElement {
  if (listing.type === 'auction') return <AuctionCard listing={listing} />;
  return (
    <ListingTile listing={listing}>
      <Tag tone="overlay" label={TYPE_LABELS[listing.type]} />
    </ListingTile>
  );
});
