// Cuts the eastern Caribbean out of Natural Earth's public-domain land, for the web map to show without tiles.
// Run with `npx tsx scripts/draw-coast.ts`.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { feature } from 'topojson-client';

type Topology = Parameters<typeof feature>[0];
type Collection = Extract<Topology['objects'][string], { type: 'GeometryCollection' }>;

const atlasFile = createRequire(import.meta.url).resolve('world-atlas/land-10m.json');
const atlas = JSON.parse(readFileSync(atlasFile, 'utf8')) as Topology;
const land = feature(
  atlas,
  atlas.objects.land as Collection,
) as GeoJSON.FeatureCollection<GeoJSON.MultiPolygon>;

const islands = land.features
  .flatMap(({ geometry }) => geometry.coordinates)
  .map(([shore = []]) => shore)
  .filter((shore) => shore.every(([lng = 0, lat = 0]) => lng > -63.5 && lng < -59 && lat > 10 && lat < 18.5))
  .map((shore) => [shore.map((point) => point.map((degrees) => Number(degrees.toFixed(4))))]);

writeFileSync('app/assets/islands.json', `${JSON.stringify(islands)}\n`);
