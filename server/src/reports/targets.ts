import type { ReportTarget, ReportTargetType } from '@social-commerce/domain/reports/schemas';
import { sql, type RawBuilder } from 'kysely';

import type { Tx } from '../platform/transaction';

/** Where each kind of target is kept, and the column of the member who answers for it. */
export const TARGETS = {
  post: { table: 'posts', owner: 'author_id' },
  comment: { table: 'comments', owner: 'author_id' },
  reel: { table: 'reels', owner: 'author_id' },
  listing: { table: 'listings', owner: 'seller_id' },
  store: { table: 'stores', owner: 'owner_id' },
  group: { table: 'groups', owner: 'owner_id' },
  message: { table: 'messages', owner: 'sender_id' },
  user: { table: 'users', owner: 'id' },
  promotion: { table: 'promotions', owner: 'owner_id' },
} as const satisfies Record<ReportTargetType, { table: string; owner: string }>;

export function ownerOf({ targetType, targetId }: ReportTarget): RawBuilder<string | null> {
  const { table, owner } = TARGETS[targetType];
  return sql`(select ${sql.ref(owner)} from ${sql.table(table)} where id = ${targetId})`;
}

/** Reports and decisions on one target take turns. Its row can't serve as the lock, since it may be gone. */
export async function lockTarget(tx: Tx, targetId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`reports/${targetId}`}, 0))`.execute(tx.db);
}
