import { useNavigation } from '@react-navigation/native';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { Point } from '@social-commerce/domain/search/distance';
import type { MappedListing } from '@social-commerce/domain/search/endpoints';
import type { ReactElement } from 'react';

import { offerLabel } from '@/components/market/priceLabel';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TYPE_LABELS } from '@/lib/listingLabels';
import { formatDistance } from '@/lib/places';
import { plural } from '@/lib/plural';

interface Props {
  /** Empty while the sheet is closed. */
  listings: MappedListing[];
  from: Point;
  onClose: () => void;
}

export function ClusterSheet({ listings, from, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Sheet
      open={listings.length > 0}
      onClose={onClose}
      title={`${plural(listings.length, 'listing')} here`}
      className="gap-0 px-0"
    >
      {listings.map((listing) => (
        <Row
          key={listing.id}
          title={listing.title}
          subtitle={[
            ...new Set([offerLabel(listing), TYPE_LABELS[listing.type], formatDistance(from, listing)]),
          ].join(' · ')}
          leading={
            <Picture
              uri={listing.photoUrl && thumbnailUrl(listing.photoUrl)}
              className="h-16 w-16 rounded-lg"
            />
          }
          onPress={() => {
            onClose();
            navigation.navigate('Listing', { id: listing.id });
          }}
        />
      ))}
    </Sheet>
  );
}
