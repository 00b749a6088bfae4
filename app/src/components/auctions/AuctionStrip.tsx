import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';

import { ExtensionTag } from './ExtensionTag';
import { Figure } from './Figure';
import { TimeLeft } from './TimeLeft';

interface Props {
  auction: AuctionListing;
  /** Without the frame and the count, for the bid sheet. */
  brief?: boolean;
}

export function AuctionStrip({ auction, brief = false }: Props): ReactElement {
  const open = auction.status === 'active';
  const priceName = open ? 'High bid' : 'Final price';
  return (
    <View
      className={classes(
        'flex-row flex-wrap justify-between gap-x-4 gap-y-2',
        !brief && 'rounded-xl border border-divider bg-card p-4',
      )}
    >
      <Figure label={auction.highBid === null ? 'Starting bid' : priceName}>
        <Text variant="heading" tabular testID={brief ? undefined : 'high-bid'}>
          {formatMoney(auction.highBid ?? auction.startBid, auction.currency)}
        </Text>
      </Figure>
      <Figure label="Time left">
        {open && !auction.paused ? (
          <View className="flex-row items-center gap-2">
            <TimeLeft until={auction.auctionEndsAt} />
            <ExtensionTag endsAt={auction.auctionEndsAt} />
          </View>
        ) : (
          <Text variant="heading" role="timer" tone="secondary">
            {open ? 'Paused' : 'Ended'}
          </Text>
        )}
      </Figure>
      {!brief && (
        <Figure label="Bids">
          <Text variant="heading" tabular>
            {auction.bidCount}
          </Text>
        </Figure>
      )}
    </View>
  );
}
