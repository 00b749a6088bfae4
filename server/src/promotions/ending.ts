import { END_REASON_TEXT, type EndReason } from '@social-commerce/domain/promotions/terms';
import { sql } from 'kysely';

import type { Condition } from '../access/members';
import { earlier } from '../platform/clock';
import type { Tx } from '../platform/transaction';
import { announce } from './announce';
import type { StoredPromotion } from './tables';

export function isOpen({ status }: StoredPromotion): boolean {
  return status === 'pending' || status === 'active';
}

export function lockPromotion(tx: Tx, id: string): Promise<StoredPromotion | undefined> {
  return tx.db.selectFrom('promotions').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

export function lockOpenPromotions(tx: Tx, which: Condition): Promise<StoredPromotion[]> {
  return tx.db
    .selectFrom('promotions')
    .selectAll()
    .where('status', 'in', ['pending', 'active'])
    .where(which)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** The promotion goes out of sight with this thing: the ad itself, its target or the target's group. */
export function hiddenWith(id: string): Condition {
  return sql`(${id} in (promotions.id, target_id) or target_id in (select id from posts where group_id = ${id}))`;
}

/** Ends a locked, open promotion, and with it the bill. */
export async function endPromotion(
  tx: Tx,
  promotion: StoredPromotion,
  endReason: EndReason,
  { at = tx.now, reason }: { at?: Date; reason?: string } = {},
): Promise<void> {
  await tx.db
    .updateTable('promotions')
    .set({
      status: 'ended',
      end_reason: endReason,
      reason: reason ?? null,
      ends_at: promotion.ends_at && earlier(promotion.ends_at, at),
      changes: [],
    })
    .where('id', '=', promotion.id)
    .execute();
  const why = [END_REASON_TEXT[endReason], reason].filter(Boolean).join(' ');
  await announce(tx, promotion, { title: 'Your promotion has ended', body: why });
}

/** For an upheld report: the ads that it hides can't be shown again. */
export async function stopByModerator(tx: Tx, hiddenId: string, reason: string): Promise<void> {
  const open = await lockOpenPromotions(tx, hiddenWith(hiddenId));
  for (const promotion of open) await endPromotion(tx, promotion, 'moderator', { reason });
}
