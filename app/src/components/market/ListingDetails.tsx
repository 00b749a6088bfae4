import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDayAndClock } from '@/lib/dates';
import { CATEGORY_LABELS, DELIVERY_LABELS, TYPE_LABELS } from '@/lib/listingLabels';

import { PhotoCarousel } from './PhotoCarousel';

/** `children` is the price, under the title. */
export function ListingDetails({
  listing,
  children,
}: {
  listing: Listing;
  children: ReactNode;
}): ReactElement {
  const { seller, location } = listing;
  return (
    <ScrollView tabIndex={0} className="flex-1">
      <PhotoCarousel urls={listing.photoUrls} title={listing.title} />
      <View className="gap-4 p-4">
        <View className="gap-1">
          <Text variant="heading" role="heading">
            {listing.title}
          </Text>
          <Text variant="small" tone="secondary">
            {TYPE_LABELS[listing.type]} · {CATEGORY_LABELS[listing.category]}
            {listing.quantity > 1 && ` · ${listing.quantity.toLocaleString('en')} available`}
          </Text>
        </View>
        {children}
        <Section flush>
          <Row
            leading={<Avatar name={seller.displayName} uri={seller.avatarUrl} />}
            title={listing.storeName}
            subtitle={`${seller.displayName} · @${seller.handle}`}
          />
          <Row
            icon="local-shipping"
            title="Handover"
            subtitle={listing.deliveryOptions.map((option) => DELIVERY_LABELS[option]).join(', ')}
          />
          {location?.label ? <Row icon="place" title="Area" subtitle={location.label} /> : null}
          {listing.type === 'auction' && (
            <Row icon="schedule" title="Closing time" subtitle={formatDayAndClock(listing.auctionEndsAt)} />
          )}
        </Section>
        {listing.description !== '' && (
          <Section title="Description">
            <Text selectable>{listing.description}</Text>
          </Section>
        )}
      </View>
    </ScrollView>
  );
}
