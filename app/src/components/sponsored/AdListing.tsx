import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { priceLabel } from '@/components/market/priceLabel';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/useIsCramped';

import { LivePrice } from './LivePrice';

export function AdListing({ listing, low }: { listing: Listing; low: boolean }): ReactElement {
  const [cover] = listing.photoUrls;
  const cramped = useIsCramped();
  const sideBySide = !cramped && (low || !cover);
  return (
    <View className={sideBySide ? 'flex-row items-center gap-3' : 'gap-3'}>
      <Picture
        uri={cover}
        className={sideBySide ? 'h-24 w-24 rounded-lg' : 'aspect-[4/3] w-full rounded-lg'}
      />
      <View className={sideBySide ? 'flex-1 gap-0.5' : 'gap-0.5'}>
        {listing.type === 'auction' ? (
          <LivePrice listing={listing} />
        ) : (
          <Text variant="subheading" tabular className="font-bold">
            {priceLabel(listing)}
          </Text>
        )}
        <Text numberOfLines={2}>{listing.title}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {[listing.storeName, listing.location?.label].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
