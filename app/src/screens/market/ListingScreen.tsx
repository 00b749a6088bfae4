import type { ReactElement } from 'react';
import { useListingQuery } from '@/api/listings';
import { AuctionView } from '@/components/auctions/AuctionView';
import { Loaded } from '@/components/lists/Loaded';
import { showableData } from '@/components/lists/queryState';
import { ListingActions } from '@/components/market/ListingActions';
import { OfferView } from '@/components/market/OfferView';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/navigation/types';

export function ListingScreen({ route }: ScreenProps<'Listing'>): ReactElement {
  const query = useListingQuery({ params: { id: route.params.id } });
  const shown = showableData(query);
  return (
    <Screen header={<Header title="Listing" right={shown && <ListingActions listing={shown} />} />}>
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
            <OfferView key={listing.id} listing={listing} />
          )
        }
      </Loaded>
    </Screen>
  );
}
