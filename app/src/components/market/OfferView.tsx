import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OrderAction } from '@/components/orders/OrderAction';
import { SellerBar } from '@/components/stores/SellerBar';
import { stockLabel } from '@/components/stores/stockLabel';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useSession';
import { ListingDetails } from './ListingDetails';
import { priceLabel } from './priceLabel';

/** A listing for sale, for trade or free. */
export function OfferView({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const { openOrderId } = listing;
  const isOwn = useMe().id === listing.seller.id;
  return (
    <>
      <ListingDetails listing={listing}>
        <View className="flex-row flex-wrap items-center gap-3">
          <Text variant="title" tabular>
            {priceLabel(listing)}
          </Text>
          {listing.quantity !== 1 && (
            <View>
              <Tag tone={listing.quantity === 0 ? 'danger' : 'neutral'} label={stockLabel(listing)} />
            </View>
          )}
        </View>
        {openOrderId && (
          <Notice
            icon="receipt-long"
            message="You have an open order for this."
            action={{
              label: 'View order',
              onPress: () => navigation.navigate('Order', { id: openOrderId }, { pop: true }),
            }}
          />
        )}
      </ListingDetails>
      <View className="gap-2 border-t border-divider bg-page px-4 py-3">
        {isOwn ? <SellerBar listing={listing} /> : <OrderAction listing={listing} />}
      </View>
    </>
  );
}
