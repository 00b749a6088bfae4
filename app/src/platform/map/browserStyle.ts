import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { palettes, type Scheme } from '@/theme/palettes';

import islands from '../../../assets/islands.json';
import { circleShape, MAPBOX_TOKEN, mapboxStyle, type MapCircle } from './mapProps';

/** Mapbox's tiles when there is a token, over outlines of the islands that need no network. */
export function browserStyle(scheme: Scheme, circle: MapCircle | undefined): StyleSpecification {
  const colors = palettes[scheme];
  const land = scheme === 'dark' ? colors.chip : colors.card;
  const sea = scheme === 'dark' ? colors['accent-soft'] : `${colors.accent}26`;
  const tiles = `https://api.mapbox.com/styles/v1/${mapboxStyle(scheme)}/tiles/512/{z}/{x}/{y}@2x?access_token=${MAPBOX_TOKEN}`;
  const streets: LayerSpecification[] = MAPBOX_TOKEN
    ? [{ id: 'streets', type: 'raster', source: 'streets' }]
    : [];
  return {
    version: 8,
    sources: {
      islands: { type: 'geojson', data: { type: 'MultiPolygon', coordinates: islands } },
      circle: { type: 'geojson', data: circleShape(circle) },
      ...(MAPBOX_TOKEN && { streets: { type: 'raster', tiles: [tiles], tileSize: 512 } }),
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': sea } },
      { id: 'land', type: 'fill', source: 'islands', paint: { 'fill-color': land } },
      {
        id: 'shore',
        type: 'line',
        source: 'islands',
        paint: { 'line-color': colors.outline, 'line-width': 1.5 },
      },
      ...streets,
      {
        id: 'circle',
        type: 'fill',
        source: 'circle',
        paint: { 'fill-color': colors.accent, 'fill-opacity': 0.08 },
      },
      {
        id: 'edge',
        type: 'line',
        source: 'circle',
        paint: { 'line-color': colors.accent, 'line-width': 1.5 },
      },
    ],
  };
}
