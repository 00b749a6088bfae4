import type { ReactElement } from 'react';

import { useMyListingsInfiniteQuery } from '@/api/listings';
import { PagedList } from '@/components/lists/PagedList';
import { ListingCard } from '@/components/market/ListingCard';
import { EmptyState } from '@/components/ui/EmptyState';

const GUTTER = { paddingHorizontal: 8 };

export function OwnListings({ header }: { header: ReactElement }): ReactElement {
  return (
    <PagedList
      query={useMyListingsInfiniteQuery({})}
      columns={2}
      header={header}
      contentContainerStyle={GUTTER}
      renderItem={(listing) => <ListingCard listing={listing} />}
      empty={
        <EmptyState
          icon="sell"
          title="Nothing listed yet"
          message="Create a listing, and it shows here and in the Market."
        />
      }
    />
  );
}
