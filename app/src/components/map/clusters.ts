import type { Point } from '@social-commerce/domain/search/distance';
import type { MappedListing } from '@social-commerce/domain/search/endpoints';
import Supercluster from 'supercluster';

import { lngLat, MAX_ZOOM, pointAt } from '@/platform/map/mapProps';

export interface Cluster {
  key: string;
  point: Point;
  listings: MappedListing[];
  /** The zoom at which it comes apart. Listings on one pin never do. */
  splitsAt?: number;
}

/** Wider than a price marker, in screen points. */
const CLUSTER_RADIUS = 72;

/** Returns a function that groups the listings whose markers would touch at a whole zoom level. */
export function clustersOf(listings: MappedListing[]): (zoom: number) => Cluster[] {
  const index = new Supercluster<MappedListing>({ radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM }).load(
    listings.map((listing) => ({
      type: 'Feature',
      properties: listing,
      geometry: { type: 'Point', coordinates: lngLat(listing) },
    })),
  );
  return (zoom) =>
    index.getClusters([-180, -90, 180, 90], zoom).map(({ properties, geometry }) => {
      const point = pointAt(geometry.coordinates);
      if (!('cluster' in properties)) return { key: properties.id, point, listings: [properties] };
      const splitsAt = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        key: `cluster-${properties.cluster_id}`,
        point,
        listings: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
        splitsAt: splitsAt <= MAX_ZOOM ? splitsAt : undefined,
      };
    });
}
