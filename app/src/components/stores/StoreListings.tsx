import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStoreListingsInfiniteQuery } from '@/api/stores';
import { PagedList } from '@/components/lists/PagedList';
import { ListingCard } from '@/components/market/ListingCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useListingColumns } from '@/hooks/useIsCramped';

const GUTTER = { paddingHorizontal: 8 };

export function StoreListings({ storeId, header }: { storeId: string; header: ReactElement }): ReactElement {
  const columns = useListingColumns();
  return (
    <PagedList
      query={useStoreListingsInfiniteQuery({ params: { id: storeId } })}
      columns={columns}
      header={<View className="-mx-2 mb-2">{header}</View>}
      contentContainerStyle={GUTTER}
      renderItem={(listing) => <ListingCard listing={listing} />}
      empty={
        <EmptyState
          icon="sell"
          title="Nothing on offer right now"
          message="This store's next listings will show here."
        />
      }
    />
  );
}
