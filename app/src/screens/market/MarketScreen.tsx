import { useNavigation } from '@react-navigation/native';
import { listingTypeSchema, type ListingType } from '@social-commerce/domain/listings/kinds';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FilterBar } from '@/components/search/FilterBar';
import { MarketGrid } from '@/components/search/MarketGrid';
import { MarketMap } from '@/components/search/MarketMap';
import { useMarketSearch } from '@/components/search/useMarketSearch';
import { useSearchPlace } from '@/components/search/useSearchPlace';
import { Fab } from '@/components/ui/Fab';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { TopTabs } from '@/components/ui/TopTabs';
import { TYPE_LABELS } from '@/lib/listingLabels';
import { TabHeader } from '@/navigation/TabHeader';

const TYPES: { value: ListingType | 'all'; label: string }[] = [
  { value: 'all', label: 'All' },
  ...listingTypeSchema.options.map((value) => ({ value, label: TYPE_LABELS[value] })),
];

const FIRST_RADIUS_KM = 10;

export function MarketScreen(): ReactElement {
  const navigation = useNavigation();
  const search = useMarketSearch();
  const searchPlace = useSearchPlace();
  const [wantsMap, setWantsMap] = useState(false);
  const [lentRadius, setLentRadius] = useState(false);
  const { place, choices, choose } = search;
  const area =
    wantsMap && place && choices.radiusKm ? { center: place, radiusKm: choices.radiusKm } : undefined;
  // A saved search without a radius opens as a list.
  if (wantsMap && !area) setWantsMap(false);
  const sell = (): void => navigation.navigate('ListingForm');

  function showMap(): void {
    setLentRadius(choices.radiusKm === undefined);
    choose({ radiusKm: choices.radiusKm ?? FIRST_RADIUS_KM });
    setWantsMap(true);
  }

  // A radius that only the map asked for would otherwise go on hiding listings from the list.
  function showList(): void {
    if (lentRadius && choices.radiusKm === FIRST_RADIUS_KM) choose({ radiusKm: undefined });
    setWantsMap(false);
  }

  const shortcuts = (
    <>
      <IconButton icon="gavel" label="My bids" onPress={() => navigation.navigate('MyBids')} />
      <IconButton icon="receipt-long" label="Orders" onPress={() => navigation.navigate('Orders')} />
      <IconButton icon="store" label="My store" onPress={() => navigation.navigate('MyStore')} />
    </>
  );
  return (
    <Screen header={<TabHeader title="Market" right={shortcuts} />}>
      <View className="flex-row items-center pl-4 pr-2 pt-2">
        <SearchPill
          label="Search the market"
          value={choices.q ?? ''}
          onChangeText={(q) => choose({ q })}
          maxLength={100}
          className="mr-1 flex-1"
        />
        <IconButton
          icon="bookmark-border"
          label="Saved searches"
          onPress={() => navigation.navigate('SavedSearches')}
        />
        <IconButton
          icon={area ? 'grid-view' : 'map'}
          label={area ? 'Show list' : 'Show map'}
          disabled={searchPlace.locating}
          onPress={area ? showList : () => searchPlace.need(showMap)}
        />
      </View>
      <TopTabs
        tabs={TYPES}
        value={choices.type ?? 'all'}
        onChange={(type) => choose({ type: type === 'all' ? undefined : type })}
      />
      <FilterBar search={search} searchPlace={searchPlace} onMap={area !== undefined} />
      {searchPlace.locating && (
        <Notice icon="my-location" message="Finding your location…" className="mx-4 mb-2" />
      )}
      {area ? (
        <MarketMap search={search} searchPlace={searchPlace} area={area} onShowList={showList} />
      ) : (
        <>
          <MarketGrid search={search} onSell={sell} />
          <Fab label="Create listing" onPress={sell} />
        </>
      )}
      {searchPlace.picker}
    </Screen>
  );
}
