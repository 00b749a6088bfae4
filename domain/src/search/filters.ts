import { z } from 'zod';

import { searchTextSchema } from '../api/fields';
import { categorySchema, listingTypeSchema } from '../listings/kinds';
import { latitudeSchema, longitudeSchema } from '../listings/pin';
import { priceSchema, toCents } from '../money/amount';

const MAX_RADIUS_KM = 500;
const RADIUS_PROBLEM = `Choose a radius above 0 and up to ${MAX_RADIUS_KM} km.`;

export const sortSchema = z.enum(
  ['newest', 'ending', 'nearest', 'price', 'price_desc'],
  'Sort by newest, ending, nearest, price or price_desc.',
);
export type Sort = z.output<typeof sortSchema>;

/** A number in a body or a query. Plain coercion would read an empty value as 0, which is a real latitude. */
const numeric = z
  .union([z.number(), z.string().trim().min(1, 'Send a number.')], 'Send a number.')
  .transform(Number);

/** To a tenth of a millimetre. The database's trigonometry fails on a number that is nearly, but not quite, zero. */
const degrees = numeric.transform((value) => Number(value.toFixed(9)));

const priceLimitSchema = z.union(
  [priceSchema, z.enum(['0', '0.00'])],
  'Send the amount as a string, such as "105" or "105.00".',
);

export const filterFields = {
  q: searchTextSchema.optional(),
  category: categorySchema.optional(),
  type: listingTypeSchema.optional(),
  minPrice: priceLimitSchema.optional(),
  maxPrice: priceLimitSchema.optional(),
  /** The one currency that price limits and price sorts look at. BBD unless given. */
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as BBD.')
    .optional(),
  lat: degrees.pipe(latitudeSchema).optional(),
  lng: degrees.pipe(longitudeSchema).optional(),
  radiusKm: numeric
    .pipe(z.number(RADIUS_PROBLEM).gt(0, RADIUS_PROBLEM).max(MAX_RADIUS_KM, RADIUS_PROBLEM))
    .optional(),
};

export type Filters = z.output<z.ZodObject<typeof filterFields>>;

export function checkFilters(filters: Filters & { sort?: Sort }, check: z.RefinementCtx): void {
  const { minPrice, maxPrice, lat, lng, radiusKm, sort } = filters;
  if (minPrice && maxPrice && toCents(minPrice) > toCents(maxPrice))
    check.addIssue({ code: 'custom', path: ['maxPrice'], message: 'This is below the lowest price.' });
  const needsPlace = (lat ?? lng ?? radiusKm) !== undefined || sort === 'nearest';
  const missing = lat === undefined ? 'lat' : lng === undefined ? 'lng' : undefined;
  if (needsPlace && missing)
    check.addIssue({
      code: 'custom',
      path: [missing],
      message: 'Send both lat and lng to search around a place.',
    });
}

export const filtersSchema = z.object(filterFields).superRefine(checkFilters);

export function limitsPrice({ minPrice, maxPrice }: Filters): boolean {
  return (minPrice ?? maxPrice) !== undefined;
}

/** Whether anything is left out. A place without a radius leaves out nothing. */
export function narrows(filters: Filters): boolean {
  return Boolean(filters.q || filters.category || filters.type || filters.radiusKm) || limitsPrice(filters);
}
