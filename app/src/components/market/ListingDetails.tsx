import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { PinMap } from '@/components/map/PinMap';
import { HiddenNotice } from '@/components/reports/HiddenNotice';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDay, formatDayAndClock } from '@/lib/dates';
import { CATEGORY_LABELS, DELIVERY_LABELS, TYPE_LABELS } from '@/lib/listingLabels';
import { PhotoCarousel } from './PhotoCarousel';
import { SellerSection } from './SellerSection';

/** `children` is the price, under the title. */
export function ListingDetails({
  listing,
  children,
}: {
  listing: Listing;
  children: ReactNode;
}): ReactElement {
  const { location, notes = [] } = listing;
  return (
    <ScrollView tabIndex={0} className="flex-1">
      {listing.photoUrls.length > 0 && (
        <PhotoCarousel key={listing.photoUrls.join()} urls={listing.photoUrls} title={listing.title} />
      )}
      <View className="gap-4 p-4">
        <View className="gap-1">
          <Text variant="heading" role="heading">
            {listing.title}
          </Text>
          <Text variant="small" tone="secondary">
            {TYPE_LABELS[listing.type]} · {CATEGORY_LABELS[listing.category]} · Listed{' '}
            {formatDay(listing.createdAt)}
          </Text>
        </View>
        {children}
        {listing.underReview && <HiddenNotice id={listing.id} />}
        {listing.flagged && (
          <Notice
            tone="warning"
            title="Hidden from under-18s"
            message="Its words suggest adult or banned goods, so only adults see it unless a moderator clears it."
          />
        )}
        {notes.length > 0 && (
          <Section title="Notes from the seller">
            {notes.map((note) => (
              <View key={note.id} className="gap-0.5 border-l-2 border-accent pl-3">
                <Text variant="caption" tone="secondary">
                  {formatDayAndClock(note.createdAt)}
                </Text>
                <Text selectable>{note.text}</Text>
              </View>
            ))}
          </Section>
        )}
        <SellerSection listing={listing} />
        <Section flush>
          <Row
            icon="local-shipping"
            title="Handover"
            subtitle={listing.deliveryOptions.map((option) => DELIVERY_LABELS[option]).join(', ')}
          />
          {listing.type === 'auction' && (
            <Row icon="schedule" title="Closing time" subtitle={formatDayAndClock(listing.auctionEndsAt)} />
          )}
        </Section>
        {listing.description !== '' && (
          <Section title="Description">
            <Text selectable>{listing.description}</Text>
          </Section>
        )}
        {location && (
          <Section
            title={location.label || 'Where it is'}
            description={
              listing.locationIsExact
                ? 'The exact spot. Only the seller and buyers with an accepted order see it.'
                : 'Shown to about 100 m. You get the exact spot once your order is accepted.'
            }
          >
            <PinMap pin={location} exact={listing.locationIsExact} />
          </Section>
        )}
      </View>
    </ScrollView>
  );
}
