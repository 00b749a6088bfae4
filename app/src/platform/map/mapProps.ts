import { KM_PER_DEGREE, type Point } from '@social-commerce/domain/search/distance';
import type { ReactElement } from 'react';

export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() || undefined;

export const MAX_ZOOM = 17;

export interface MapCamera {
  center: Point;
  zoom: number;
}

export interface MapCircle {
  center: Point;
  radiusKm: number;
}

export interface MapProps {
  label: string;
  /** The map goes here whenever it is given a new object, so keep it in state or a memo. */
  camera: MapCamera;
  circle?: MapCircle;
  /** Each is centred on its point. */
  markers?: { key: string; point: Point; content: ReactElement }[];
  /** A picture that lets touches through to the page. */
  still?: boolean;
  onMoved?: (camera: MapCamera) => void;
  onPress?: (point: Point) => void;
}

export function mapboxStyle(scheme: 'light' | 'dark'): string {
  return scheme === 'dark' ? 'mapbox/dark-v11' : 'mapbox/streets-v12';
}

export function lngLat({ lat, lng }: Point): [number, number] {
  return [lng, lat];
}

/** A map that has been dragged round the world reports longitudes beyond 180. */
export function pointAt([lng = 0, lat = 0]: readonly number[]): Point {
  return { lat, lng: lng - 360 * Math.round(lng / 360) };
}

const CIRCLE_SIDES = 64;

export function circleShape(circle: MapCircle | undefined): GeoJSON.Polygon | GeoJSON.FeatureCollection {
  if (!circle) return { type: 'FeatureCollection', features: [] };
  const { lat, lng } = circle.center;
  const height = circle.radiusKm / KM_PER_DEGREE;
  const width = height / Math.cos((lat * Math.PI) / 180);
  const ring = Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) => {
    const angle = ((side % CIRCLE_SIDES) / CIRCLE_SIDES) * 2 * Math.PI;
    return [lng + width * Math.cos(angle), lat + height * Math.sin(angle)];
  });
  return { type: 'Polygon', coordinates: [ring] };
}

/** Shows the whole circle in `points` of the screen. At zoom 0 the equator is 512 points long. */
export function cameraAround({ center, radiusKm }: MapCircle, points: number): MapCamera {
  const parallelKm = 360 * KM_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180);
  const zoom = Math.log2((parallelKm / (2 * radiusKm)) * (points / 512));
  return { center, zoom: Math.max(0, Math.min(MAX_ZOOM, zoom)) };
}
