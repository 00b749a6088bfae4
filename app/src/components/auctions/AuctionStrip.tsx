import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

import { formatCountdown, urgencyOf } from './countdown';

const EXTENSION_SHOWN_MS = 8000;

export function AuctionStrip({
  auction,
  secondsLeft,
}: {
  auction: AuctionListing;
  secondsLeft: number;
}): ReactElement {
  const endsAt = Date.parse(auction.auctionEndsAt);
  const [announcedEnd, setAnnouncedEnd] = useState(endsAt);
  useEffect(() => {
    const timer = setTimeout(() => setAnnouncedEnd(endsAt), EXTENSION_SHOWN_MS);
    return (): void => clearTimeout(timer);
  }, [endsAt]);

  const addedSeconds = Math.round((endsAt - announcedEnd) / 1000);
  const isOpen = auction.status === 'active';
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2 rounded-xl border border-divider bg-card p-4">
      <View>
        <Text variant="caption" tone="secondary">
          {auction.highBid === null ? 'Starting bid' : 'High bid'}
        </Text>
        <Text variant="heading" tabular testID="high-bid">
          {formatMoney(auction.highBid ?? auction.startBid, auction.currency)}
        </Text>
      </View>
      <View>
        <Text variant="caption" tone="secondary">
          Time left
        </Text>
        <View className="flex-row items-center gap-2">
          <Text variant="heading" tabular role="timer" tone={isOpen ? urgencyOf(secondsLeft) : 'secondary'}>
            {isOpen ? formatCountdown(secondsLeft) : 'Ended'}
          </Text>
          <View aria-live="polite">
            {isOpen && addedSeconds > 0 && <Tag tone="warning" label={`+${formatCountdown(addedSeconds)}`} />}
          </View>
        </View>
      </View>
      <View>
        <Text variant="caption" tone="secondary">
          Bids
        </Text>
        <Text variant="heading" tabular>
          {auction.bidCount}
        </Text>
      </View>
    </View>
  );
}
