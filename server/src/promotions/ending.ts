import { END_REASON_TEXT, type EndReason } from '@social-commerce/domain/promotions/terms';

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

/** For an upheld report. Does nothing to a promotion that is over already. */
export async function stopByModerator(tx: Tx, id: string, reason?: string): Promise<void> {
  const promotion = await lockPromotion(tx, id);
  if (promotion && isOpen(promotion)) await endPromotion(tx, promotion, 'moderator', { reason });
}
