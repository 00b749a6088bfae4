import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';

import { standingMaximum } from './bidAmounts';
import { BidButton } from './BidButton';
import { Figure } from './Figure';
import { WatchButton } from './WatchButton';

export function BidBar({ auction, timeIsUp }: { auction: AuctionListing; timeIsUp: boolean }): ReactElement {
  const online = useOnline();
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
        <BidButton auction={auction} timeIsUp={timeIsUp} />
      </View>
    </View>
  );
}
