import type { ReactElement } from 'react';

import { useListingQuery } from '@/api/listings';
import { BidHistory } from '@/components/auctions/BidHistory';
import { Loaded } from '@/components/lists/Loaded';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';

export function BidHistoryScreen({ route }: ScreenProps<'BidHistory'>): ReactElement {
  const query = useListingQuery({ params: { id: route.params.id } });
  return (
    <Screen header={<Header title="Bid history" subtitle={query.currentData?.title} />}>
      <Loaded query={query} banner={false}>
        {(listing) =>
          listing.type === 'auction' ? (
            <BidHistory key={listing.id} listing={listing} />
          ) : (
            <EmptyState icon="gavel" title="No bids" message="This listing isn't an auction." />
          )
        }
      </Loaded>
    </Screen>
  );
}
