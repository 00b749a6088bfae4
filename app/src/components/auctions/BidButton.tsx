import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useOnline } from '@/hooks/useOnline';
import { useAppSelector } from '@/redux/hooks';

import { standingMaximum } from './bidAmounts';
import { BidForm } from './BidForm';

export function BidButton({
  auction,
  timeIsUp,
}: {
  auction: AuctionListing;
  timeIsUp: boolean;
}): ReactElement {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  // Until it is known whether the last bid leads, another could raise the bidder's own price.
  const unsure = useAppSelector((state) => state.sentBids[auction.id]?.fate === 'unknown');
  const hasMaximum = standingMaximum(auction) !== null;
  return (
    <>
      <Button
        label={hasMaximum ? 'Change' : 'Bid'}
        accessibilityLabel={hasMaximum ? 'Change your maximum' : undefined}
        icon="gavel"
        className="max-w-44 grow"
        disabled={!online || unsure || timeIsUp}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Place a bid">
        <BidForm auction={auction} timeIsUp={timeIsUp} onDone={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
