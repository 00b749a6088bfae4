import { z } from 'zod';

import { birthDateSchema } from '../accounts/schemas';
import type { Endpoint } from '../api/endpoint';
import { exactText, idParams, searchTextSchema } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { reportTargetSchema } from '../reports/schemas';
import {
  accountFileSchema,
  accountSummarySchema,
  caseDecisionSchema,
  caseSchema,
  caseSummarySchema,
  flagDecisionSchema,
  flaggedListingSchema,
  logEntrySchema,
  reasonedSchema,
} from './schemas';

export const moderationEndpoints = {
  cases: {
    method: 'GET',
    path: '/moderation/reports',
    summary:
      "Reports grouped by target: open ones with teens' first and then the oldest, or the latest settled",
    query: pageQuerySchema.extend({
      state: z.enum(['open', 'settled'], 'Choose open or settled.').default('open'),
    }),
    response: pageOf(caseSummarySchema),
  },
  case: {
    method: 'GET',
    path: '/moderation/reports/:targetType/:targetId',
    summary: 'The reports on one target, with its content in context',
    params: reportTargetSchema,
    response: caseSchema,
  },
  decide: {
    method: 'POST',
    path: '/moderation/reports/:targetType/:targetId/decision',
    summary: 'Hide or restore reported content, or dismiss its reports',
    params: reportTargetSchema,
    body: reasonedSchema.extend({ decision: caseDecisionSchema }),
    response: caseSchema,
  },
  accounts: {
    method: 'GET',
    path: '/moderation/members',
    summary: 'Members by name or handle, or without a search the suspended ones',
    query: pageQuerySchema.extend({ q: searchTextSchema.optional() }),
    response: pageOf(accountSummarySchema),
  },
  account: {
    method: 'GET',
    path: '/moderation/members/:id',
    summary: "A member's standing and birth date",
    params: idParams,
    response: accountFileSchema,
  },
  suspend: {
    method: 'POST',
    path: '/moderation/members/:id/suspend',
    summary: 'Suspend a member',
    params: idParams,
    body: reasonedSchema,
    response: accountFileSchema,
  },
  reinstate: {
    method: 'POST',
    path: '/moderation/members/:id/reinstate',
    summary: 'End a suspension',
    params: idParams,
    body: reasonedSchema,
    response: accountFileSchema,
  },
  correctBirthDate: {
    method: 'POST',
    path: '/moderation/members/:id/birth-date',
    summary: 'Correct a birth date, and apply the age rules to all that the member has',
    params: idParams,
    body: reasonedSchema.extend({ birthDate: birthDateSchema }),
    response: accountFileSchema,
  },
  flags: {
    method: 'GET',
    path: '/moderation/flags',
    summary: 'Listings whose words name adult or banned goods, oldest first',
    query: pageQuerySchema,
    response: pageOf(flaggedListingSchema),
  },
  decideFlag: {
    method: 'POST',
    path: '/moderation/flags/:id/decision',
    summary: 'Clear a flag, keep the listing for adults, or remove it',
    params: idParams,
    body: reasonedSchema.extend({
      decision: flagDecisionSchema,
      /** The wording that the moderator read. The decision is refused if it has changed since. */
      revision: exactText(64).optional(),
    }),
  },
  log: {
    method: 'GET',
    path: '/moderation/log',
    summary: 'What moderators did and why, newest first',
    query: pageQuerySchema,
    response: pageOf(logEntrySchema),
  },
  ownSuspension: {
    method: 'GET',
    path: '/me/suspension',
    summary: 'Why your account is suspended. The reason is null if it is not',
    response: z.object({ reason: z.string().nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
