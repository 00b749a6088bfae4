import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { LogEntry } from '@social-commerce/domain/moderation/schemas';
import { sql } from 'kysely';

import { memberSummary } from '../accounts/queries';
import type { Db } from '../platform/database/tables';
import { newId } from '../platform/ids';
import { pageByTime } from '../platform/paging';
import type { Tx } from '../platform/transaction';
import { ownerOf } from '../reports/targets';

interface Action extends Pick<LogEntry, 'action' | 'targetType' | 'targetId'> {
  moderatorId: string;
  reason?: string | null;
}

/** Tells every moderator's open desk to fetch again. */
export async function refreshDesks(tx: Tx): Promise<void> {
  const moderators = await tx.db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`is_moderator`)
    .execute();
  for (const { id } of moderators) tx.emit({ type: 'data.changed', userId: id, topics: ['moderation'] });
}

/** Call it before deleting the target: the entry is tied to its owner, whose purge then erases the reason. */
export async function logAction(
  tx: Tx,
  { moderatorId, action, targetType, targetId, reason }: Action,
): Promise<void> {
  const reported = sql`(select subject_id from reports where target_id = ${targetId} limit 1)`;
  await tx.db
    .insertInto('moderation_log')
    .values({
      id: newId(),
      moderator_id: moderatorId,
      subject_id:
        targetType === 'order' ? null : sql`coalesce(${ownerOf({ targetType, targetId })}, ${reported})`,
      action,
      target_type: targetType,
      target_id: targetId,
      reason: reason || null,
      created_at: tx.now,
    })
    .execute();
  await refreshDesks(tx);
}

export function listLog(db: Db, query: PageQuery): Promise<Page<LogEntry>> {
  const entries = db
    .selectFrom('moderation_log')
    .selectAll()
    .select([
      memberSummary<LogEntry['moderator']>('moderation_log.moderator_id').as('moderator'),
      memberSummary<LogEntry['subject']>('moderation_log.subject_id').as('subject'),
    ]);
  return pageByTime(
    entries,
    { time: 'moderation_log.created_at', id: 'moderation_log.id' },
    query,
    (row) => ({
      id: row.id,
      moderator: row.moderator,
      action: row.action,
      targetType: row.target_type,
      targetId: row.target_id,
      subject: row.subject,
      reason: row.reason,
      createdAt: row.created_at.toISOString(),
    }),
  );
}
