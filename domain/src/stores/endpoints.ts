import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { idParams, plainText, requiredText } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { listingSchema } from '../listings/schemas';
import { mediaUrlSchema } from '../media/schemas';
import { storeOverviewSchema, storePageSchema, storeSchema } from './schemas';

const CURRENCY_PROBLEM = 'Enter a three-letter currency code, such as BBD.';

export const storeEndpoints = {
  save: {
    method: 'PUT',
    path: '/me/store',
    summary: 'Open your store, or change it. Fields left out stay as they are',
    body: z.object({
      name: requiredText(60, 'Give your store a name.'),
      description: plainText(5000).optional(),
      logoUrl: mediaUrlSchema.nullish(),
      currency: z
        .string(CURRENCY_PROBLEM)
        .trim()
        .toUpperCase()
        .regex(/^[A-Z]{3}$/, CURRENCY_PROBLEM)
        .optional(),
    }),
    response: storeSchema,
  },
  mine: { method: 'GET', path: '/me/store', summary: 'Your store', response: storeSchema },
  overview: {
    method: 'GET',
    path: '/me/store/overview',
    summary: 'What needs doing in your store, and its completed sales',
    response: storeOverviewSchema,
  },
  get: {
    method: 'GET',
    path: '/stores/:id',
    summary: "A store's public page",
    params: idParams,
    response: storePageSchema,
  },
  listings: {
    method: 'GET',
    path: '/stores/:id/listings',
    summary: 'What a store has on offer, newest first',
    params: idParams,
    query: pageQuerySchema,
    response: pageOf(listingSchema),
  },
} as const satisfies Record<string, Endpoint>;
