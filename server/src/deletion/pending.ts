import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { PendingDeletion } from '@social-commerce/domain/deletion/endpoints';
import { PURGE_AFTER_DAYS, PURGE_BY_DAY } from '@social-commerce/domain/deletion/terms';
import { sql } from 'kysely';

import { memberSummary } from '../accounts/queries';
import type { Db } from '../platform/database/tables';
import { pageByTime } from '../platform/paging';

/** These two are about a row of `deletions`. */
export const OPEN_REPORTS = sql<number>`(
  select count(*)::int from reports where reports.subject_id = deletions.user_id and reports.status = 'open'
)`;
export const PURGE_AT = sql<Date>`(
  deletions.requested_at + interval '24 hours'
    * case when ${OPEN_REPORTS} > 0 then ${sql.lit(PURGE_BY_DAY)} else ${sql.lit(PURGE_AFTER_DAYS)} end
)`;

export function listPending(db: Db, query: PageQuery): Promise<Page<PendingDeletion>> {
  const pending = db
    .selectFrom('deletions')
    .select([
      'requested_at',
      memberSummary('deletions.user_id').as('member'),
      OPEN_REPORTS.as('open_reports'),
      PURGE_AT.as('purge_at'),
    ]);
  const oldestFirst = { time: 'deletions.requested_at', id: 'deletions.user_id', direction: 'asc' } as const;
  return pageByTime(pending, oldestFirst, query, (row) => ({
    ...row.member,
    requestedAt: row.requested_at.toISOString(),
    purgeAt: row.purge_at.toISOString(),
    openReports: row.open_reports,
  }));
}
