import type { ReactElement } from 'react';

import { useListingQuery } from '@/api/listings';
import { AuctionView } from '@/components/auctions/AuctionView';
import { Loaded } from '@/components/lists/Loaded';
import { ListingDetails } from '@/components/market/ListingDetails';
import { priceLabel } from '@/components/market/priceLabel';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/types';

export function ListingScreen({ route }: ScreenProps<'Listing'>): ReactElement {
  const query = useListingQuery({ params: { id: route.params.id } });
  return (
    <Screen header={<Header title="Listing" />}>
      <Loaded query={query} skeleton={<Skeleton shape="detail" />}>
        {(listing) =>
          listing.type === 'auction' ? (
            <AuctionView
              key={listing.id}
              listing={listing}
              refetch={query.refetch}
              isFetching={query.isFetching}
            />
          ) : (
            <ListingDetails key={listing.id} listing={listing}>
              <Text variant="title" tabular>
                {priceLabel(listing)}
              </Text>
            </ListingDetails>
          )
        }
      </Loaded>
    </Screen>
  );
}
