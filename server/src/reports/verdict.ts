import { sql, type RawBuilder } from 'kysely';

import type { Condition } from '../access/members';
import { verdictVisible } from '../access/reports';
import type { Viewer } from '../access/viewer';
import type { Db } from '../platform/database/tables';

const REASON = sql<string | null>`(
  select reason from moderation_log
  where subject_id = reports.subject_id and target_id = reports.target_id and action = 'hide'
  order by created_at desc limit 1
)`;

export function upheldAgainst(targetId: string | RawBuilder<unknown>): Condition {
  return sql`reports.target_id = ${targetId} and reports.status = 'actioned'`;
}

/** Kept apart from the content itself, so that no list pays for what so few of its rows need. */
export async function loadVerdict(
  db: Db,
  viewer: Viewer,
  targetId: string,
): Promise<{ upheld: boolean; reason: string | null }> {
  const upheld = await db
    .selectFrom('reports')
    .select(REASON.as('reason'))
    .where(upheldAgainst(targetId))
    .where(verdictVisible(viewer))
    .limit(1)
    .executeTakeFirst();
  return { upheld: upheld !== undefined, reason: upheld?.reason ?? null };
}
