import { idSchema } from '@social-commerce/domain/api/fields';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { Case, CaseDecision, CaseSummary } from '@social-commerce/domain/moderation/schemas';
import { canBeHidden, type ReportTarget } from '@social-commerce/domain/reports/schemas';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

import { isTeenMember, type Condition } from '../access/members';
import { reportVisible } from '../access/reports';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import type { Db } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import { cursorTimeSchema, decodeCursor, encodeCursor } from '../platform/paging';
import { contentOfEach, wordsIn } from '../reports/content';
import { loadSurroundings } from './surroundings';

const MAX_REPORTS_SHOWN = 50;
const positionSchema = z.tuple([z.boolean(), cursorTimeSchema, idSchema]);

type CaseRow = Omit<CaseSummary, 'since'> & { since: Date };

/** One row a target, over the reports that meet `reports`. `narrow` filters, orders and limits those rows. */
async function selectCases(
  db: Db,
  viewer: Viewer,
  reports: Condition,
  narrow: RawBuilder<unknown> = sql``,
): Promise<CaseSummary[]> {
  const teen = (column: string): Condition => isTeenMember(sql.ref(column), viewer.adultsBornBy);
  const open = sql`filter (where status = 'open')`;
  const { rows } = await sql<CaseRow>`
    with grouped as (
      select target_type, target_id, max(subject_id::text)::uuid as subject_id,
        case when bool_or(status = 'open') then 'open' when bool_or(status = 'actioned') then 'actioned'
          else 'dismissed' end as status,
        coalesce(nullif(count(*) ${open}, 0), count(*))::integer as report_count,
        coalesce(array_agg(distinct reason) ${open}, array_agg(distinct reason)) as reasons,
        bool_or(
          status = 'open' and (reason = 'under_13' or ${teen('reporter_id')} or ${teen('subject_id')})
        ) as urgent,
        coalesce(min(created_at) ${open}, max(settled_at)) as since
      from reports where ${reports} and ${reportVisible(viewer)}
      group by target_type, target_id
    )
    select target_type as "targetType", target_id as "targetId", status, report_count as "reportCount",
      reasons, urgent, since, ${memberSummary('grouped.subject_id')} as subject,
      ${contentOfEach('grouped.target_type', 'grouped.target_id')} as content
    from grouped ${narrow}`.execute(db);
  return rows.map((row) => ({ ...row, since: row.since.toISOString() }));
}

export async function listCases(
  db: Db,
  viewer: Viewer,
  { state, limit, cursor }: PageQuery & { state: 'open' | 'settled' },
): Promise<Page<CaseSummary>> {
  const isOpen = state === 'open';
  const direction = sql.raw(isOpen ? 'asc' : 'desc');
  const position = cursor && decodeCursor(cursor, positionSchema);
  const beyond = position
    ? sql`(not urgent, since, target_id) ${sql.raw(isOpen ? '>' : '<')} (${sql.join(position)})`
    : sql`true`;
  const cases = await selectCases(
    db,
    viewer,
    isOpen ? sql`status = 'open'` : sql`true`,
    sql`where (status = 'open') = ${isOpen} and ${beyond}
      order by not urgent, since ${direction}, target_id ${direction} limit ${limit + 1}`,
  );
  const last = cases.length > limit ? cases[limit - 1] : undefined;
  return {
    items: cases.slice(0, limit),
    nextCursor: last ? encodeCursor([!last.urgent, Date.parse(last.since), last.targetId]) : null,
  };
}

function decisionsOn({ targetType, content, status }: CaseSummary): CaseDecision[] {
  const hideable = canBeHidden(targetType) && content !== null;
  if (status === 'open') return hideable ? ['hide', 'dismiss'] : ['dismiss'];
  if (!hideable) return [];
  return [content.hidden ? 'restore' : 'hide'];
}

/** Only what has been reported opens here, so the desk is no way into other private messages or groups. */
export async function loadCase(db: Db, viewer: Viewer, target: ReportTarget): Promise<Case> {
  const onTarget = sql<boolean>`target_type = ${target.targetType} and target_id = ${target.targetId}`;
  const [summary] = await selectCases(db, viewer, onTarget);
  if (!summary) throw notFound('report');
  const reports = await db
    .selectFrom('reports')
    .selectAll()
    .select(memberSummary<Case['subject']>('reports.reporter_id').as('reporter'))
    .where(onTarget)
    .orderBy(sql`status <> 'open'`)
    .orderBy('created_at')
    .orderBy('id')
    .limit(MAX_REPORTS_SHOWN)
    .execute();
  const words = wordsIn(summary.content);
  return {
    ...summary,
    context: await loadSurroundings(db, target),
    reportedText: reports.map((row) => row.reported_text).find((text) => text && text !== words) ?? null,
    reports: reports.map(({ id, reason, note, status, reporter, created_at }) => ({
      id,
      reason,
      note,
      status,
      reporter,
      createdAt: created_at.toISOString(),
    })),
    decisions: decisionsOn(summary),
  };
}
