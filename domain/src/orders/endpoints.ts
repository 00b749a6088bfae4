import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { idParams } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { orderSchema, orderStatusSchema } from './schemas';

export const orderEndpoints = {
  list: {
    method: 'GET',
    path: '/orders',
    summary: 'Your orders as buyer or seller, newest first',
    query: pageQuerySchema.extend({
      role: z.enum(['buyer', 'seller'], 'Choose buyer or seller.'),
      status: orderStatusSchema.optional(),
    }),
    response: pageOf(orderSchema),
  },
  get: { method: 'GET', path: '/orders/:id', summary: 'One of your orders', params: idParams, response: orderSchema },
} as const satisfies Record<string, Endpoint>;
