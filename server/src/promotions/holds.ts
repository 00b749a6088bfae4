import { sql } from 'kysely';

import { isActive, type Condition } from '../access/members';
import { TARGET_HIDDEN } from '../access/promotions';
import { earlier } from '../platform/clock';
import type { Tx } from '../platform/transaction';
import { lockOpenPromotions } from './ending';
import type { StoredPromotion } from './tables';

const KEPT_FROM_EVERYONE: Condition = sql`(
  promotions.hidden or ${TARGET_HIDDEN} or not ${isActive(sql.ref('promotions.owner_id'))}
)`;

/** For how much of its run so far reports or a suspension kept a promotion from being shown. */
export function timeHeld(
  { held_ms: earlierMs, held_since: since, ends_at: endsAt }: StoredPromotion,
  now: Date,
): number {
  return earlierMs + (since && endsAt ? Math.max(0, earlier(endsAt, now).getTime() - since.getTime()) : 0);
}

/** Call after hiding, restoring, suspending or reinstating. It stops or restarts these promotions' bills. */
export async function updateHolds(tx: Tx, which: Condition): Promise<void> {
  // Locked first, so that the update sees another cause that has just begun or ended.
  for (const promotion of await lockOpenPromotions(tx, which)) {
    if (promotion.status !== 'active') continue;
    await tx.db
      .updateTable('promotions')
      .set({
        held_ms: timeHeld(promotion, tx.now),
        held_since: sql`case when ${KEPT_FROM_EVERYONE} then ${tx.now}::timestamptz end`,
      })
      .where('id', '=', promotion.id)
      .execute();
    tx.emit({ type: 'data.changed', userId: promotion.owner_id, topics: ['promotions'] });
  }
}
