import { useNavigation } from '@react-navigation/native';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/lib/places';
import { Tappable } from '@/platform/Tappable';
import { useAppSelector } from '@/redux/hooks';
import { selectMarketPlace } from '@/redux/marketSlice';

import { priceLabel } from './priceLabel';

/** `children` is the badge on the photo. */
export function ListingTile({ listing, children }: { listing: Listing; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const place = useAppSelector(selectMarketPlace);
  const { location } = listing;
  return (
    <Tappable
      role="button"
      onPress={() => navigation.navigate('Listing', { id: listing.id })}
      className="gap-0.5 p-2 active:opacity-70"
    >
      <Picture
        uri={listing.photoUrls[0] && thumbnailUrl(listing.photoUrls[0])}
        className="mb-1.5 aspect-square w-full rounded-xl"
      >
        <View className="absolute inset-x-2 top-2 items-start">{children}</View>
      </Picture>
      <Text variant="strong" tabular className="font-bold">
        {priceLabel(listing)}
      </Text>
      <Text variant="small" numberOfLines={2}>
        {listing.title}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {place && location && `${formatDistance(place, location)} · `}
        {location?.label || listing.storeName}
      </Text>
    </Tappable>
  );
}
