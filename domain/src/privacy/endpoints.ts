import { z } from 'zod';

import { meSchema } from '../accounts/schemas';
import type { Endpoint } from '../api/endpoint';
import { timestampSchema } from '../api/fields';

const dataExportSchema = z.object({
  exportedAt: timestampSchema,
  account: meSchema,
  /** Lists by name, such as `posts` and `orders`. */
  records: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
});
export type DataExport = z.output<typeof dataExportSchema>;

export const privacyEndpoints = {
  export: {
    method: 'GET',
    path: '/me/export',
    summary: 'All your data',
    response: dataExportSchema,
  },
  safetyContact: {
    method: 'GET',
    path: '/safety-contact',
    summary: 'Where to reach the operator about safety or privacy. Null if they have named no address',
    response: z.object({ email: z.string().nullable() }),
    anonymous: true,
  },
} as const satisfies Record<string, Endpoint>;
