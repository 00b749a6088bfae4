import type { ReactElement } from 'react';

import { ListingsMap } from '@/components/map/ListingsMap';
import { EmptyState } from '@/components/ui/EmptyState';
import { canDrawMap } from '@/platform/map/MapCanvas';
import type { MapCircle } from '@/platform/map/mapProps';

import type { MarketSearch } from './useMarketSearch';
import type { SearchPlace } from './useSearchPlace';

interface Props {
  search: MarketSearch;
  searchPlace: SearchPlace;
  area: MapCircle;
  onShowList: () => void;
}

export function MarketMap({ search, searchPlace, area, onShowList }: Props): ReactElement {
  if (canDrawMap) {
    return (
      <ListingsMap
        key={JSON.stringify(area)}
        filters={search.filters}
        area={area}
        onSearchAround={searchPlace.moveTo}
      />
    );
  }

  function listByDistance(): void {
    search.choose({ sort: 'nearest' });
    onShowList();
  }
  return (
    <EmptyState
      icon="map"
      title="No map in this version"
      message="You can still see what is closest to you."
      action={{ label: 'List by distance', onPress: listByDistance }}
    />
  );
}
