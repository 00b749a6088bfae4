import { z } from 'zod';

import { currentPasswordSchema, memberSummarySchema } from '../accounts/schemas';
import type { Endpoint } from '../api/endpoint';
import { idParams, idSchema, timestampSchema } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';

/** Something that another member is counting on, and which so stands in the way of deletion. */
const obstacleSchema = z.object({
  kind: z.enum(['order', 'auction', 'bid']),
  /** Of the order, or else of the listing. */
  id: idSchema,
  /** Null for an auction that the member can no longer open. */
  title: z.string().nullable(),
});
export type Obstacle = z.output<typeof obstacleSchema>;

const pendingDeletionSchema = memberSummarySchema.extend({
  requestedAt: timestampSchema,
  purgeAt: timestampSchema,
  openReports: z.int(),
});
export type PendingDeletion = z.output<typeof pendingDeletionSchema>;

export const deletionEndpoints = {
  obstacles: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'What must be finished before your account can be deleted',
    response: z.object({ obstacles: z.array(obstacleSchema) }),
  },
  request: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account. A 409 `open_business` lists the `obstacles`',
    body: z.object({ password: currentPasswordSchema }),
    response: z.object({ purgeAt: timestampSchema }),
    status: 202,
  },
  pending: {
    method: 'GET',
    path: '/moderation/deletions',
    summary: 'Accounts that wait for their purge, oldest first',
    query: pageQuerySchema,
    response: pageOf(pendingDeletionSchema),
  },
  purge: {
    method: 'POST',
    path: '/moderation/deletions/:id/purge',
    summary: 'Purge a deleted account now. Refused while a report about it is open',
    params: idParams,
  },
} as const satisfies Record<string, Endpoint>;
