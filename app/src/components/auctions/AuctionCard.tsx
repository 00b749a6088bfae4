import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';

import { ListingTile } from '@/components/market/ListingTile';
import { Tag } from '@/components/ui/Tag';
import { useLiveAuction } from '@/hooks/useLiveAuction';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { plural } from '@/lib/plural';

import { formatCountdown, urgencyOf } from './countdown';

export function AuctionCard({ listing }: { listing: AuctionListing }): ReactElement {
  const auction = useLiveAuction(listing);
  const secondsLeft = useSecondsLeft(auction.auctionEndsAt);
  const running = auction.status === 'active' && secondsLeft > 0;
  return (
    <ListingTile listing={auction}>
      <Tag
        icon="gavel"
        tone={(running && urgencyOf(secondsLeft)) || 'overlay'}
        label={`${running ? formatCountdown(secondsLeft) : 'Ended'} · ${plural(auction.bidCount, 'bid')}`}
      />
    </ListingTile>
  );
}
