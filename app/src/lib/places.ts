import { publicCoordinate } from '@social-commerce/domain/listings/pin';
import { distanceKm, type Point } from '@social-commerce/domain/search/distance';

import { TOWNS } from './towns';

const NEAR_A_TOWN_KM = 8;

export function roughly({ lat, lng }: Point): Point {
  return { lat: publicCoordinate(lat), lng: publicCoordinate(lng) };
}

/** Empty far from any town. It reads the public pin, since everyone sees a listing's label. */
export function nearestTown(point: Point): string {
  const [nearest] = TOWNS.map((town) => ({ ...town, km: distanceKm(town, roughly(point)) })).sort(
    (one, other) => one.km - other.km,
  );
  return nearest && nearest.km < NEAR_A_TOWN_KM ? nearest.label : '';
}

/** A label that the member wrote stays with a moved pin. A town's name follows the pin. */
export function labelAfterMove(label: string, to: Point): string {
  return label === '' || TOWNS.some((town) => town.label === label) ? nearestTown(to) : label;
}

export function formatDistance(from: Point, to: Point): string {
  const km = distanceKm(from, roughly(to));
  return `${km < 9.95 ? Math.max(km, 0.1).toFixed(1) : Math.round(km).toLocaleString('en')} km`;
}
