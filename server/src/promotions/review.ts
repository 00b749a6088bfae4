import type { PromotionReview } from '@social-commerce/domain/promotions/schemas';
import { endOfRun } from '@social-commerce/domain/promotions/terms';
import { sql } from 'kysely';

import type { Viewer } from '../access/viewer';
import { logAction } from '../moderation/log';
import { after } from '../platform/clock';
import { conflict, forbidden, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { announce } from './announce';
import { lockPromotion } from './ending';
import { timeHeld, updateHolds } from './holds';
import type { StoredPromotion } from './tables';

/** A promotion that an edit paused starts later by as long as it waited, so no paid time is lost. */
function startOf({ starts_at: startedAt, ends_at: pausedAt }: StoredPromotion, now: Date): Date {
  return startedAt && pausedAt ? after(startedAt, now.getTime() - pausedAt.getTime()) : now;
}

async function approve(
  tx: Tx,
  viewer: Viewer,
  promotion: StoredPromotion,
  review: PromotionReview,
): Promise<void> {
  if (promotion.owner_id === viewer.id)
    throw forbidden('own_promotion', 'Another moderator must approve your own promotion.');
  if (promotion.changes.length > 0 || (review.revision ?? promotion.revision) !== promotion.revision)
    throw conflict(
      'promotion_changed',
      'The advertiser has changed this since you opened it. Look at it again.',
    );
  const startsAt = startOf(promotion, tx.now);
  await tx.db
    .updateTable('promotions')
    .set({
      status: 'active',
      teen_safe: review.teenSafe,
      approved_at: promotion.approved_at ?? tx.now,
      starts_at: startsAt,
      ends_at: endOfRun(startsAt, promotion.days),
      held_ms: timeHeld(promotion, tx.now),
      held_since: null,
    })
    .where('id', '=', promotion.id)
    .execute();
  await updateHolds(tx, sql`id = ${promotion.id}`);
  const body = promotion.approved_at
    ? 'It is running again, for the time that it had left.'
    : 'It is running now.';
  await announce(tx, promotion, { title: 'Your promotion was approved', body });
}

async function reject(tx: Tx, promotion: StoredPromotion, reason: string): Promise<void> {
  await tx.db
    .updateTable('promotions')
    .set({ status: 'rejected', reason, changes: [] })
    .where('id', '=', promotion.id)
    .execute();
  await announce(tx, promotion, { title: 'Your promotion was not approved', body: reason });
}

function usualReason({ decision, teenSafe }: PromotionReview): string {
  if (decision === 'reject') return "It isn't suitable as an ad.";
  return teenSafe ? 'Suitable for teens.' : 'Suitable for adults only.';
}

export async function reviewPromotion(
  tx: Tx,
  viewer: Viewer,
  id: string,
  review: PromotionReview,
): Promise<void> {
  const promotion = await lockPromotion(tx, id);
  if (!promotion) throw notFound('promotion');
  if (promotion.status !== 'pending')
    throw conflict('not_pending', 'This promotion is no longer waiting for review.');
  const approved = review.decision === 'approve';
  const reason = review.reason || usualReason(review);
  await (approved ? approve(tx, viewer, promotion, review) : reject(tx, promotion, reason));
  await logAction(tx, {
    moderatorId: viewer.id,
    action: approved ? 'approve_promotion' : 'reject_promotion',
    targetType: 'promotion',
    targetId: id,
    reason,
  });
}
