import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { idParams } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { categorySchema, listingTypeSchema } from './kinds';
import { newListingSchema } from './new-listing';
import { listingSchema } from './schemas';

export const listingEndpoints = {
  create: {
    method: 'POST',
    path: '/listings',
    summary: 'List something in your store',
    body: newListingSchema,
    response: listingSchema,
    status: 201,
  },
  browse: {
    method: 'GET',
    path: '/listings',
    summary: 'Active listings, newest first',
    query: pageQuerySchema.extend({ category: categorySchema.optional(), type: listingTypeSchema.optional() }),
    response: pageOf(z.object({ kind: z.literal('listing'), listing: listingSchema })),
  },
  get: { method: 'GET', path: '/listings/:id', summary: 'One listing', params: idParams, response: listingSchema },
  mine: {
    method: 'GET',
    path: '/me/listings',
    summary: 'Your own listings, newest first',
    query: pageQuerySchema,
    response: pageOf(listingSchema),
  },
} as const satisfies Record<string, Endpoint>;
