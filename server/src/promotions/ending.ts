import { END_REASON_TEXT, type EndReason } from '@social-commerce/domain/promotions/terms';
import { sql } from 'kysely';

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

/** For an upheld report on an ad, on its target or on the target's group: none can be shown again, so none is billed. */
export async function stopByModerator(tx: Tx, hiddenId: string, reason: string): Promise<void> {
  const open = await tx.db
    .selectFrom('promotions')
    .selectAll()
    .where('status', 'in', ['pending', 'active'])
    .where(
      sql<boolean>`(${hiddenId} in (id, target_id) or target_id in (select id from posts where group_id = ${hiddenId}))`,
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const promotion of open) await endPromotion(tx, promotion, 'moderator', { reason });
}
