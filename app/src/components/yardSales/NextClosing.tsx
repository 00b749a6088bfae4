import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';

import { useClosingVigil } from '@/components/auctions/useClosingVigil';
import { Text } from '@/components/ui/Text';
import { useFollowedAuction, type Refetchable } from '@/hooks/useFollowedAuction';
import { formatDayAndClock } from '@/lib/dates';

/** Follows the lot that closes next, even off screen, so that the page moves on when it does. */
export function NextClosing({ lot, page }: { lot: AuctionListing; page: Refetchable }): ReactElement {
  const { auction } = useFollowedAuction(lot, page);
  useClosingVigil(auction, page.refetch);
  return (
    <Text variant="small" tone="secondary">
      The next closes {formatDayAndClock(auction.auctionEndsAt)}
    </Text>
  );
}
