import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { endOfRun } from '@social-commerce/domain/promotions/terms';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLiveAuction } from '@/hooks/useLiveAuction';
import { useAtServerTime } from '@/hooks/useSecondsLeft';
import { formatDayAndClock } from '@/lib/dates';

export function AuctionEndWarning({
  listing,
  days,
}: {
  listing: AuctionListing;
  days: number;
}): ReactElement | null {
  const { auctionEndsAt } = useLiveAuction(listing);
  const endsFirst = useAtServerTime((nowMs) => new Date(auctionEndsAt) < endOfRun(new Date(nowMs), days));
  if (!endsFirst) return null;
  return (
    <Notice
      tone="warning"
      title="Your auction ends first"
      message={`It closes on ${formatDayAndClock(auctionEndsAt)}. The promotion and its bill end with it.`}
    />
  );
}
