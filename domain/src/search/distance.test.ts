import fc from 'fast-check';
import { expect, test } from 'vitest';

import { boxAround, distanceKm } from './distance';

test('Bridgetown is about 17 km from Speightstown', () => {
  expect(distanceKm({ lat: 13.097, lng: -59.614 }, { lat: 13.25, lng: -59.641 })).toBeCloseTo(17.26, 1);
});

test('the box holds every point of its circle, at the poles and the date line too', () => {
  const degrees = (limit: number) =>
    fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((n) => n / 1000);
  fc.assert(
    fc.property(degrees(90), degrees(180), degrees(4), degrees(180), (lat, lng, north, otherLng) => {
      const other = { lat: Math.max(-90, Math.min(90, lat + north)), lng: otherLng };
      const box = boxAround({ lat, lng }, distanceKm({ lat, lng }, other) + 0.001);
      const radiusAllowed = distanceKm({ lat, lng }, other) <= 500;
      const inside =
        other.lat >= box.south && other.lat <= box.north && other.lng >= box.west && other.lng <= box.east;
      return inside || !radiusAllowed;
    }),
    { numRuns: 5000, seed: 1 },
  );
});
