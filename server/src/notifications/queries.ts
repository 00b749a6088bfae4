import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { MemberNotification } from '@social-commerce/domain/notifications/schemas';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import { notificationReaches } from '../access/notifications';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import type { Db, Tables } from '../platform/database/tables';
import { pageByTime } from '../platform/paging';

interface NotificationRow extends Selectable<Tables['notifications']> {
  actor: MemberSummary | null;
}

type Query = SelectQueryBuilder<Tables, 'notifications', NotificationRow>;

/** Who leads is asked here, so that a bid needn't take back a notice that it has made untrue. */
const STILL_TRUE = sql<boolean>`case when notifications.kind in ('outbid', 'auction_lead') then (
  select (high_bidder_id is not distinct from notifications.user_id) = (notifications.kind = 'auction_lead')
  from listings where listings.id = notifications.listing_id
) else true end`;

function selectOwn(db: Db, viewer: Viewer): Query {
  return db
    .selectFrom('notifications')
    .selectAll('notifications')
    .select(memberSummary<MemberSummary | null>('notifications.actor_id').as('actor'))
    .where('notifications.user_id', '=', viewer.id)
    .where(notificationReaches(viewer.adultsBornBy))
    .where(STILL_TRUE);
}

/** A message's notification is for the device alone: in the app, its thread shows it. */
function selectListed(db: Db, viewer: Viewer): Query {
  return selectOwn(db, viewer).where('notifications.kind', '<>', 'message');
}

function present(row: NotificationRow): MemberNotification {
  return {
    id: row.id,
    kind: row.kind,
    title: row.title,
    body: row.body,
    target: { type: row.target_type, id: row.target_id },
    actor: row.actor,
    read: row.read,
    createdAt: row.created_at.toISOString(),
  };
}

export async function findNotification(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<MemberNotification | undefined> {
  const row = await selectOwn(db, viewer).where('notifications.id', '=', id).executeTakeFirst();
  return row && present(row);
}

export function listNotifications(
  db: Db,
  viewer: Viewer,
  page: PageQuery,
): Promise<Page<MemberNotification>> {
  const order = { time: 'notifications.created_at', id: 'notifications.id' };
  return pageByTime(selectListed(db, viewer), order, page, present);
}

export function countUnreadNotifications(db: Db, viewer: Viewer): Promise<{ count: number }> {
  return selectListed(db, viewer)
    .clearSelect()
    .select(sql<number>`count(*)::integer`.as('count'))
    .where(sql<boolean>`not notifications.read`)
    .executeTakeFirstOrThrow();
}
