import { sql, type RawBuilder } from 'kysely';

import { shownInThread, sideVisible } from '../access/messages';
import type { Viewer } from '../access/viewer';
import { withdrawNotice } from '../notifications/notify';
import type { Db } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';

/** Counted rather than stored, so hiding a message needs no bookkeeping. */
export function unreadCount(viewer: Viewer): RawBuilder<number> {
  return sql`(
    select count(*)::integer from messages
    where messages.thread_id = thread_sides.thread_id and messages.created_at > thread_sides.read_up_to
      and messages.sender_id <> ${viewer.id} and ${shownInThread(viewer)}
  )`;
}

/** In one thread, or else in all. */
export async function countUnread(db: Db, viewer: Viewer, threadId?: string): Promise<number> {
  const sides = db
    .selectFrom('thread_sides')
    .select(sql<number>`coalesce(sum(${unreadCount(viewer)}), 0)::integer`.as('count'))
    .where(sideVisible(viewer))
    .whereRef('active_at', '>', 'read_up_to');
  const { count } = await (
    threadId ? sides.where('thread_id', '=', threadId) : sides
  ).executeTakeFirstOrThrow();
  return count;
}

export function threadNoticeKey(threadId: string): string {
  return `thread:${threadId}`;
}

/** Reading goes by message, not by the clock, so one that arrives meanwhile stays unread. */
export async function markRead(tx: Tx, viewer: Viewer, threadId: string, messageId: string): Promise<void> {
  await tx.db
    .updateTable('thread_sides')
    .from('messages')
    .set({ read_up_to: sql`greatest(read_up_to, messages.created_at)` })
    .where('thread_sides.thread_id', '=', threadId)
    .where(sideVisible(viewer))
    .where('messages.thread_id', '=', threadId)
    .where('messages.id', '=', messageId)
    .where(shownInThread(viewer))
    .returning('thread_sides.thread_id')
    .executeTakeFirstOrThrow(() => notFound('message'));
  await withdrawNotice(tx, viewer.id, threadNoticeKey(threadId));
  tx.emit({ type: 'thread.unread', userId: viewer.id, threadId });
  tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['threads'] });
}
