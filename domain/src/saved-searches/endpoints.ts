import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { clientIdSchema, idParams, idSchema, plainText, timestampSchema } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { categorySchema, listingTypeSchema } from '../listings/kinds';
import { amountSchema } from '../money/amount';
import { checkFilters, filterFields, narrows } from '../search/filters';

export const MAX_SAVED_SEARCHES = 50;

const newSavedSearchSchema = z
  .object({ ...filterFields, placeLabel: plainText(80).optional(), clientId: clientIdSchema })
  .superRefine(checkFilters)
  .refine(narrows, { path: ['q'], error: 'Type a search or choose a filter first.' });
export type NewSavedSearch = z.output<typeof newSavedSearchSchema>;

const savedSearchSchema = z.object({
  id: idSchema,
  /** Ready to send to `GET /listings`. */
  filters: z
    .object({
      q: z.string(),
      category: categorySchema,
      type: listingTypeSchema,
      minPrice: amountSchema,
      maxPrice: amountSchema,
      currency: z.string(),
      lat: z.number(),
      lng: z.number(),
      radiusKm: z.number(),
    })
    .partial(),
  placeLabel: z.string(),
  createdAt: timestampSchema,
});
export type SavedSearch = z.output<typeof savedSearchSchema>;

export const savedSearchEndpoints = {
  save: {
    method: 'POST',
    path: '/saved-searches',
    summary: 'Be told when a new listing matches a search',
    body: newSavedSearchSchema,
    response: savedSearchSchema,
    status: 201,
  },
  list: {
    method: 'GET',
    path: '/saved-searches',
    summary: 'Your saved searches, newest first',
    query: pageQuerySchema,
    response: pageOf(savedSearchSchema),
  },
  remove: {
    method: 'DELETE',
    path: '/saved-searches/:id',
    summary: 'Remove a saved search',
    params: idParams,
  },
} as const satisfies Record<string, Endpoint>;
