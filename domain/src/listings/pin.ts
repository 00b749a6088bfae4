import { z } from 'zod';

import { plainText } from '../api/fields';

const LATITUDE_PROBLEM = 'Latitude runs from -90 to 90.';
const LONGITUDE_PROBLEM = 'Longitude runs from -180 to 180.';

export const latitudeSchema = z.number(LATITUDE_PROBLEM).min(-90, LATITUDE_PROBLEM).max(90, LATITUDE_PROBLEM);
export const longitudeSchema = z
  .number(LONGITUDE_PROBLEM)
  .min(-180, LONGITUDE_PROBLEM)
  .max(180, LONGITUDE_PROBLEM);

export const pinSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  label: plainText(80).default(''),
});
export type Pin = z.output<typeof pinSchema>;

/** Three decimals are about 100 m. */
export function publicCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}
