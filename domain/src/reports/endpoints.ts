import type { Endpoint } from '../api/endpoint';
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
} as const satisfies Record<string, Endpoint>;
