import { useNavigation } from '@react-navigation/native';
import { listingTypeSchema, type ListingType } from '@social-commerce/domain/listings/kinds';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useMarketListingsInfiniteQuery } from '@/api/search';
import { PagedList } from '@/components/lists/PagedList';
import { ListingCard } from '@/components/market/ListingCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useOnReturn } from '@/hooks/useOnReturn';
import { TYPE_LABELS } from '@/lib/listingLabels';
import { TabHeader } from '@/navigation/TabHeader';

type TypeFilter = ListingType | 'all';

const FILTERS: { value: TypeFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...listingTypeSchema.options.map((value) => ({ value, label: TYPE_LABELS[value] })),
];

export function MarketScreen(): ReactElement {
  const navigation = useNavigation();
  const [type, setType] = useState<TypeFilter>('all');
  const query = useMarketListingsInfiniteQuery({ query: type === 'all' ? {} : { type } });
  useOnReturn(query.refetch);
  const sell = (): void => navigation.navigate('ListingForm');

  const shortcuts = (
    <>
      <IconButton icon="receipt-long" label="Orders" onPress={() => navigation.navigate('Orders')} />
      <IconButton icon="store" label="My store" onPress={() => navigation.navigate('MyStore')} />
    </>
  );
  return (
    <Screen header={<TabHeader title="Market" right={shortcuts} />}>
      <View className="py-2">
        <ChipGroup label="Listing type" options={FILTERS} value={type} onChange={setType} scrollable />
      </View>
      <PagedList
        key={type}
        query={query}
        columns={2}
        floatingButton
        contentContainerStyle={{ paddingHorizontal: 8 }}
        keyOf={({ listing }) => listing.id}
        renderItem={({ listing }) => <ListingCard listing={listing} />}
        empty={
          <EmptyState
            icon="storefront"
            title="Nothing here yet"
            message="Be the first to list something."
            action={{ label: 'List an item', onPress: sell }}
          />
        }
      />
      <Fab label="Create listing" onPress={sell} />
    </Screen>
  );
}
