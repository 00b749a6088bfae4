import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { priceLabel } from '@/components/market/priceLabel';
import { HiddenTag } from '@/components/reports/HiddenTag';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { formatDayAndClock } from '@/lib/dates';
import { plural } from '@/lib/plural';
import { stockLabel } from './stockLabel';

function progressOf(listing: Listing): string {
  if (listing.type !== 'auction') return stockLabel(listing);
  if (listing.status === 'active')
    return `${plural(listing.bidCount, 'bid')}\nEnds ${formatDayAndClock(listing.auctionEndsAt)}`;
  if (listing.relistedAsId) return 'Relisted';
  return listing.canRelist || listing.highBid === null ? 'Unsold' : 'Sold';
}

export function OwnListingRow({
  listing,
  onManage,
}: {
  listing: Listing;
  onManage: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const [cover] = listing.photoUrls;
  return (
    <Row
      leading={<Picture uri={cover && thumbnailUrl(cover)} className="h-16 w-16 rounded-xl" />}
      title={listing.title}
      subtitle={`${priceLabel(listing)} · ${progressOf(listing)}`}
      onPress={() => navigation.navigate('Listing', { id: listing.id })}
      trailing={<IconButton icon="more-vert" label={`Manage ${listing.title}`} onPress={onManage} />}
      className="pr-2"
    >
      {(listing.underReview || listing.flagged) && (
        <View className="items-start pt-1">
          {listing.underReview ? (
            <HiddenTag id={listing.id} />
          ) : (
            <Tag tone="warning" label="Hidden from under-18s" />
          )}
        </View>
      )}
    </Row>
  );
}
