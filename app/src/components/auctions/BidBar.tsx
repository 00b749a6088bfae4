import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import { useAppSelector } from '@/redux/hooks';

import { standingMaximum } from './bidAmounts';
import { BidForm } from './BidForm';
import { Figure } from './Figure';
import { WatchButton } from './WatchButton';

export function BidBar({ auction, timeIsUp }: { auction: AuctionListing; timeIsUp: boolean }): ReactElement {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  // Until it is known whether the last bid leads, another could raise the bidder's own price.
  const unsure = useAppSelector((state) => state.sentBids[auction.id]?.fate === 'unknown');
  const maximum = standingMaximum(auction);
  const label = maximum === null ? 'Minimum bid' : 'Your maximum';
  return (
    <View className="flex-row flex-wrap items-center gap-3 border-t border-divider bg-page px-4 py-3">
      <Figure label={online ? label : 'Bidding needs a connection'}>
        <Text variant="strong" tabular>
          {formatMoney(maximum ?? auction.minimumBid, auction.currency)}
        </Text>
      </Figure>
      <View className="grow flex-row items-center justify-end gap-2">
        <WatchButton listingId={auction.id} />
        <Button
          label={maximum === null ? 'Bid' : 'Change'}
          accessibilityLabel={maximum === null ? undefined : 'Change your maximum'}
          icon="gavel"
          className="max-w-44 grow"
          disabled={!online || unsure || timeIsUp}
          onPress={() => setOpen(true)}
        />
      </View>
      <Sheet open={open} onClose={() => setOpen(false)} title="Place a bid">
        <BidForm auction={auction} timeIsUp={timeIsUp} onDone={() => setOpen(false)} />
      </Sheet>
    </View>
  );
}
