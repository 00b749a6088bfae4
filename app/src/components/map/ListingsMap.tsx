import { distanceKm, type Point } from '@social-commerce/domain/search/distance';
import type { MappedListing } from '@social-commerce/domain/search/endpoints';
import type { Filters } from '@social-commerce/domain/search/filters';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useMappedListingsQuery } from '@/api/search';
import { LoadFailure } from '@/components/lists/LoadFailure';
import { showableData } from '@/components/lists/queryState';
import { StaleBanner } from '@/components/lists/StaleBanner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useOnReturn } from '@/hooks/useOnReturn';
import { plural } from '@/lib/plural';
import { MapCanvas } from '@/platform/map/MapCanvas';
import { cameraAround, type MapCamera, type MapCircle } from '@/platform/map/mapProps';

import { ClusterMarker } from './ClusterMarker';
import { clustersOf, type Cluster } from './clusters';
import { ClusterSheet } from './ClusterSheet';

interface Props {
  filters: Filters;
  /** Give the map a new `key` when this changes. */
  area: MapCircle;
  onSearchAround: (point: Point) => void;
}

/** A cluster this small is quicker to read than to zoom into. */
const LISTED_AT_ONCE = 4;

function summary(found: { listings: MappedListing[]; more: boolean } | undefined, radiusKm: number): string {
  if (!found) return 'Looking for listings…';
  if (found.more)
    return `The newest ${found.listings.length} within ${radiusKm} km. Narrow the search to see others.`;
  if (found.listings.length === 0)
    return `Nothing within ${radiusKm} km. Try a longer distance or fewer filters.`;
  return `${plural(found.listings.length, 'listing')} within ${radiusKm} km`;
}

export function ListingsMap({ filters, onSearchAround, ...given }: Props): ReactElement {
  const [area] = useState(given.area);
  const query = useMappedListingsQuery({ query: filters });
  useOnReturn(query.refetch);
  const found = showableData(query);
  const width = useColumnWidth();
  const [camera, setCamera] = useState(() => cameraAround(area, width - 24));
  const [level, setLevel] = useState(Math.floor(camera.zoom));
  const [strayed, setStrayed] = useState(false);
  const middle = useRef(area.center);
  const [opened, setOpened] = useState<MappedListing[]>([]);

  const clustersAt = useMemo(() => clustersOf(found?.listings ?? []), [found]);
  const clusters = useMemo(() => clustersAt(level), [clustersAt, level]);

  // This runs at each frame of a drag, so it keeps in state only what seldom changes.
  function follow({ center, zoom }: MapCamera): void {
    middle.current = center;
    setLevel(Math.floor(zoom));
    setStrayed(distanceKm(area.center, center) > area.radiusKm / 2);
  }

  function open({ listings, point, splitsAt }: Cluster): void {
    if (splitsAt === undefined || listings.length <= LISTED_AT_ONCE) setOpened(listings);
    else setCamera({ center: point, zoom: splitsAt });
  }

  if (!found && query.isError) return <LoadFailure error={query.error} onRetry={query.refetch} />;
  return (
    <View className="flex-1">
      <StaleBanner failed={query.isError} onRetry={query.refetch} />
      <View className="flex-1 border-y border-divider">
        <MapCanvas
          label="Map of listings"
          camera={camera}
          circle={area}
          onMoved={follow}
          markers={clusters.map((cluster) => ({
            ...cluster,
            content: <ClusterMarker cluster={cluster} onPress={() => open(cluster)} />,
          }))}
        />
        {strayed && (
          <View pointerEvents="box-none" className="absolute inset-x-0 top-3 items-center">
            <Button
              label="Search this area"
              icon="search"
              size="sm"
              onPress={() => onSearchAround(middle.current)}
            />
          </View>
        )}
      </View>
      <Text role="status" variant="small" tone="secondary" className="px-4 py-3 text-center">
        {summary(found, area.radiusKm)}
      </Text>
      <ClusterSheet listings={opened} from={area.center} onClose={() => setOpened([])} />
    </View>
  );
}
