import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { idParams } from '../api/fields';
import { newReportSchema, reportSchema } from './schemas';

export const reportEndpoints = {
  create: {
    method: 'POST',
    path: '/reports',
    summary: 'Report something to the moderators',
    body: newReportSchema,
    response: reportSchema,
    status: 201,
  },
  verdict: {
    method: 'GET',
    path: '/me/verdicts/:id',
    summary: 'Whether a moderator upheld the reports on something of yours, and why',
    params: idParams,
    response: z.object({ upheld: z.boolean(), reason: z.string().nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
