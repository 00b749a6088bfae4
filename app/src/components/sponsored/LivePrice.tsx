import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountdownTag } from '@/components/auctions/CountdownTag';
import { priceLabel } from '@/components/market/priceLabel';
import { Text } from '@/components/ui/Text';
import { useLiveAuction } from '@/hooks/useLiveAuction';

export function LivePrice({ listing }: { listing: AuctionListing }): ReactElement {
  const auction = useLiveAuction(listing);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
      <Text variant="subheading" tabular className="font-bold">
        {priceLabel(auction)}
      </Text>
      <CountdownTag auction={auction} calm="accent" />
    </View>
  );
}
