import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { idSchema, plainText, requiredText } from '../api/fields';
import { mediaUrlSchema } from '../media/schemas';

const storeSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  logoUrl: z.string().nullable(),
  description: z.string(),
  currency: z.string(),
});
export type Store = z.output<typeof storeSchema>;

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
      currency: z.string(CURRENCY_PROBLEM).trim().toUpperCase().regex(/^[A-Z]{3}$/, CURRENCY_PROBLEM).optional(),
    }),
    response: storeSchema,
  },
  mine: { method: 'GET', path: '/me/store', summary: 'Your store', response: storeSchema },
} as const satisfies Record<string, Endpoint>;
