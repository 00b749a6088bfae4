import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { idSchema } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { listingTypeSchema } from '../listings/kinds';
import { listingSchema } from '../listings/schemas';
import { amountSchema } from '../money/amount';
import { sponsoredItemSchema } from '../promotions/schemas';
import { checkFilters, filterFields, filtersSchema, sortSchema } from './filters';

const marketQuerySchema = pageQuerySchema
  .extend({ ...filterFields, sort: sortSchema.default('newest') })
  .superRefine(checkFilters);
export type MarketQuery = z.output<typeof marketQuerySchema>;

/** A listing at its public pin, whoever asks. */
const mappedListingSchema = z.object({
  id: idSchema,
  title: z.string(),
  photoUrl: z.string().nullable(),
  type: listingTypeSchema,
  /** The price, or an auction's current one. */
  price: amountSchema.nullable(),
  currency: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type MappedListing = z.output<typeof mappedListingSchema>;

export const searchEndpoints = {
  browse: {
    method: 'GET',
    path: '/listings',
    summary: 'Search, filter and sort the active listings',
    query: marketQuerySchema,
    response: pageOf(
      z.discriminatedUnion('kind', [
        z.object({ kind: z.literal('listing'), listing: listingSchema }),
        sponsoredItemSchema,
      ]),
    ),
  },
  map: {
    method: 'GET',
    path: '/map/listings',
    summary: 'The newest matching listings that have a pin, for a map',
    query: filtersSchema,
    response: z.object({ listings: z.array(mappedListingSchema), more: z.boolean() }),
  },
} as const satisfies Record<string, Endpoint>;
