import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { OrderReviews, Review } from '@social-commerce/domain/reviews/schemas';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import { memberVisible } from '../access/members';
import { orderVisible } from '../access/orders';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { readableBy } from '../orders/present';
import { loadPerson } from '../people/queries';
import type { Db, Tables } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import { pageByTime } from '../platform/paging';
import { buyerRecord, sellerRecord } from './record';

type ReviewRow = Selectable<Tables['reviews']> & { author: MemberSummary };

/** The viewer's own, and those that show. A block hides a review's words, though its stars still count. */
function selectReviews(db: Db, viewer: Viewer): SelectQueryBuilder<Tables, 'reviews', ReviewRow> {
  return db
    .selectFrom('reviews')
    .selectAll('reviews')
    .select(memberSummary('reviews.author_id').as('author'))
    .where(
      sql<boolean>`(reviews.author_id = ${viewer.id} or (reviews.shown and ${memberVisible(viewer, 'reviews.author_id')}))`,
    );
}

function presentReview({ id, author, stars, text, created_at }: ReviewRow, viewer: Viewer): Review {
  return { id, author, stars, text: readableBy(viewer, text), createdAt: created_at.toISOString() };
}

export async function loadReview(db: Db, viewer: Viewer, id: string): Promise<Review> {
  const row = await selectReviews(db, viewer)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('review'));
  return presentReview(row, viewer);
}

export async function reviewsOfOrder(db: Db, viewer: Viewer, orderId: string): Promise<OrderReviews> {
  const records = await db
    .selectFrom('orders')
    .select([
      buyerRecord('orders.buyer_id').as('buyerRecord'),
      sellerRecord('orders.seller_id').as('sellerRecord'),
    ])
    .where('orders.id', '=', orderId)
    .where(orderVisible(viewer))
    .executeTakeFirstOrThrow(() => notFound('order'));
  const rows = await selectReviews(db, viewer).where('order_id', '=', orderId).execute();
  const mine = rows.find((row) => row.author_id === viewer.id);
  const theirs = rows.find((row) => row.subject_id === viewer.id);
  return {
    mine: mine ? presentReview(mine, viewer) : null,
    theirs: theirs ? presentReview(theirs, viewer) : null,
    ...records,
  };
}

export async function reviewsOfSeller(
  db: Db,
  viewer: Viewer,
  id: string,
  query: PageQuery,
): Promise<Page<Review>> {
  await loadPerson(db, viewer, id);
  const reviews = selectReviews(db, viewer)
    .where('subject_id', '=', id)
    .where('subject_role', '=', 'seller')
    .where('shown', '=', true);
  return pageByTime(reviews, { time: 'reviews.created_at', id: 'reviews.id' }, query, (row) =>
    presentReview(row, viewer),
  );
}
