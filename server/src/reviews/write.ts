import { otherParty } from '@social-commerce/domain/orders/steps';
import { REVIEW_DAYS } from '@social-commerce/domain/reviews/schemas';

import { isParty } from '../access/orders';
import type { Viewer } from '../access/viewer';
import { notify, type Notice } from '../notifications/notify';
import { refreshParties } from '../orders/notices';
import { reviewDeadline } from '../orders/present';
import { lockOrders } from '../orders/queries';
import { createOnce } from '../platform/create-once';
import { conflict, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';

function reviewNotice(userId: string, orderId: string, title: string, body: string): Notice {
  const target = { type: 'order', id: orderId } as const;
  return { userId, kind: 'review', title, body, target, collapseKey: `review:${orderId}` };
}

/** Unseals an order's reviews, or without an order those whose time is up. */
export async function showReviews(tx: Tx, orderId?: string): Promise<void> {
  const sealed = tx.db.updateTable('reviews').set({ shown: true }).where('shown', '=', false);
  const shown = await (
    orderId ? sealed.where('order_id', '=', orderId) : sealed.where('shows_by', '<=', tx.now)
  )
    .returning(['order_id', 'subject_id', 'stars'])
    .execute();
  await notify(
    tx,
    shown.map((review) =>
      reviewNotice(review.subject_id, review.order_id, 'You have a new review', `${review.stars} of 5 stars`),
    ),
  );
  for (const userId of new Set(shown.map((review) => review.subject_id))) {
    tx.emit({ type: 'data.changed', userId, topics: ['orders', 'stores'] });
  }
}

export function writeReview(
  tx: Tx,
  viewer: Viewer,
  orderId: string,
  { stars, text, clientId }: { stars: number; text: string; clientId?: string },
): Promise<string> {
  return createOnce(tx, { userId: viewer.id, route: `orders/${orderId}/reviews`, clientId }, async (id) => {
    // The lock makes the second of two simultaneous reviews see the first.
    const order = await lockOrders(tx.db)
      .where('orders.id', '=', orderId)
      .where(isParty(viewer))
      .executeTakeFirstOrThrow(() => notFound('order'));
    const subjectRole = otherParty(order.buyer_id === viewer.id ? 'buyer' : 'seller');
    const subjectId = order[`${subjectRole}_id`];
    if (order.status !== 'completed')
      throw conflict('wrong_state', 'Reviews open once the order is completed.');
    if (subjectId === null) throw notFound('member');
    if (tx.now >= reviewDeadline(order)) {
      throw conflict('too_late', `Reviews close ${REVIEW_DAYS} days after an order is completed.`);
    }
    const earlier = await tx.db
      .selectFrom('reviews')
      .select('author_id')
      .where('order_id', '=', orderId)
      .execute();
    if (earlier.some((review) => review.author_id === viewer.id)) {
      throw conflict('already_reviewed', 'You have already reviewed this order.');
    }

    await tx.db
      .insertInto('reviews')
      .values({
        id,
        order_id: orderId,
        author_id: viewer.id,
        subject_id: subjectId,
        subject_role: subjectRole,
        stars,
        text,
        shows_by: reviewDeadline(order),
        created_at: tx.now,
      })
      .execute();
    if (earlier.length > 0) await showReviews(tx, orderId);
    else
      await notify(tx, [
        reviewNotice(subjectId, orderId, 'You were reviewed', 'Write your review to see theirs.'),
      ]);
    refreshParties(tx, [order]);
  });
}
