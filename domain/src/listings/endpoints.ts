import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { clientIdSchema, idParams } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { newListingSchema } from './new-listing';
import { shelfSchema } from './shelves';
import { listingChangesSchema, noteSchema, restockSchema } from './changes';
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
  get: {
    method: 'GET',
    path: '/listings/:id',
    summary: 'One listing',
    params: idParams,
    response: listingSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Change your listing. An auction with bids takes only more photos',
    params: idParams,
    body: listingChangesSchema,
    response: listingSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Take your listing down for good. Its orders carry on',
    params: idParams,
    response: listingSchema,
  },
  restock: {
    method: 'POST',
    path: '/listings/:id/restock',
    summary: 'Add to the stock, which reopens a sold-out listing',
    params: idParams,
    body: restockSchema,
    response: listingSchema,
  },
  addNote: {
    method: 'POST',
    path: '/listings/:id/notes',
    summary: 'Add a dated note to your running auction',
    params: idParams,
    body: noteSchema,
    response: listingSchema,
    status: 201,
  },
  relist: {
    method: 'POST',
    path: '/listings/:id/relist',
    summary: 'Run your unsold auction again, as a new listing on the same terms',
    params: idParams,
    body: z.object({ clientId: clientIdSchema }).nullish(),
    response: listingSchema,
    status: 201,
  },
  mine: {
    method: 'GET',
    path: '/me/listings',
    summary: 'Your own listings, newest first',
    query: pageQuerySchema.extend({ shelf: shelfSchema.optional() }),
    response: pageOf(listingSchema),
  },
} as const satisfies Record<string, Endpoint>;
