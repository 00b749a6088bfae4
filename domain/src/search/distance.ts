export interface Point {
  lat: number;
  lng: number;
}

export const KM_PER_DEGREE = 111.195;

const RADIANS = Math.PI / 180;

/** Along the Earth's surface. The database's `km_between` gives the same. */
export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return (2 * Math.asin(Math.min(1, Math.sqrt(haversine))) * KM_PER_DEGREE) / RADIANS;
}

/** The box around a circle. It spans every longitude when the circle holds a pole or crosses the date line. */
export function boxAround(
  { lat, lng }: Point,
  radiusKm: number,
): Record<'south' | 'north' | 'west' | 'east', number> {
  const height = radiusKm / KM_PER_DEGREE;
  const width = Math.asin(Math.sin(height * RADIANS) / Math.cos(lat * RADIANS)) / RADIANS;
  const fits = Math.abs(lng) + width <= 180;
  return {
    south: Math.max(-90, lat - height),
    north: Math.min(90, lat + height),
    west: fits ? lng - width : -180,
    east: fits ? lng + width : 180,
  };
}
