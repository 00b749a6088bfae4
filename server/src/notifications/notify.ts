import { adultsBornBy } from '@social-commerce/domain/age/policy';
import type { NotificationKind, NotificationTarget } from '@social-commerce/domain/notifications/kinds';
import { sql } from 'kysely';

import { notificationReaches } from '../access/notifications';
import { PREPARED } from '../platform/database/prepared';
import { newId } from '../platform/ids';
import type { Tx } from '../platform/transaction';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
  /** The member whose name or words it carries. A block stops it, and their purge removes it. */
  actorId?: string;
  /** The listing whose title it carries. Adult goods never reach a teen, and a purge removes it. */
  listingId?: string;
  /** A later notice with the same key replaces this one in place. */
  collapseKey?: string;
}

/** Writes any number of notices in one statement, inside the transaction of their cause. */
export function notify(tx: Tx, notices: readonly Notice[]): Promise<void> {
  if (notices.length === 0) return Promise.resolve();
  const latest = new Map<string, object>();
  for (const notice of notices) {
    const id = newId();
    latest.set(notice.userId + (notice.collapseKey ?? id), {
      id,
      user_id: notice.userId,
      kind: notice.kind,
      title: notice.title,
      body: notice.body,
      target_type: notice.target.type,
      target_id: notice.target.id,
      actor_id: notice.actorId,
      listing_id: notice.listingId,
      collapse_key: notice.collapseKey,
      read: false,
      created_at: tx.now,
    });
  }
  const statement = sql<{ id: string; user_id: string }>`
    insert into notifications
    select notifications.*
    from json_populate_recordset(null::notifications, ${JSON.stringify([...latest.values()])}) as notifications
    where (
      select notifications.kind <> all (users.muted_kinds) and ${notificationReaches(adultsBornBy(tx.today))}
      from users where users.id = notifications.user_id
    )
    on conflict (user_id, collapse_key) where collapse_key is not null do update set
      kind = excluded.kind, title = excluded.title, body = excluded.body, target_type = excluded.target_type,
      target_id = excluded.target_id, actor_id = excluded.actor_id, read = false, created_at = excluded.created_at
    returning id, user_id ${PREPARED}`;
  return tx.send(statement, (rows) => {
    for (const row of rows)
      tx.emit({ type: 'notification.new', userId: row.user_id, notificationId: row.id });
  });
}

/** Removes the notice with this `collapseKey`, once the member has seen what it was about. */
export async function withdrawNotice(tx: Tx, userId: string, collapseKey: string): Promise<void> {
  await tx.db
    .deleteFrom('notifications')
    .where('user_id', '=', userId)
    .where('collapse_key', '=', collapseKey)
    .execute();
}
