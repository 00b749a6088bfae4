import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { Thread, ThreadOrder } from '@social-commerce/domain/chat/schemas';
import { toAmount, type Cents } from '@social-commerce/domain/money/amount';
import { sql, type SelectQueryBuilder } from 'kysely';

import { reachesSide } from '../access/contact';
import { follows } from '../access/members';
import { shownInThread, sideVisible } from '../access/messages';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { loadPerson } from '../people/queries';
import type { Db, Tables } from '../platform/database/tables';
import { invalid, notFound } from '../platform/http/failure';
import { newId } from '../platform/ids';
import { pageByTime } from '../platform/paging';
import type { Tx } from '../platform/transaction';
import { summaryOf, type MessageContent } from './summary';
import { unreadCount } from './unread';

interface ThreadRow {
  id: string;
  first_member_id: string;
  second_member_id: string;
  created_at: Date;
  active_at: Date | null;
  peer: MemberSummary;
  order: (Omit<ThreadOrder, 'total'> & { total: Cents }) | null;
  latest: (MessageContent & { sender_id: string }) | null;
  unread: number;
  followed: boolean;
  reached: boolean;
}

function selectThreads(
  db: Db,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'thread_sides' | 'threads', ThreadRow> {
  return db
    .selectFrom('thread_sides')
    .innerJoin('threads', 'threads.id', 'thread_sides.thread_id')
    .select([
      'threads.id',
      'threads.first_member_id',
      'threads.second_member_id',
      'threads.created_at',
      'thread_sides.active_at',
      memberSummary('thread_sides.peer_id').as('peer'),
      sql<ThreadRow['order']>`(
        select json_build_object(
          'id', id, 'role', case when buyer_id = ${viewer.id} then 'buyer' else 'seller' end, 'title', title,
          'photoUrl', photo_url, 'status', status, 'total', unit_price::bigint * qty, 'currency', currency
        )
        from orders where orders.id = threads.order_id
      )`.as('order'),
      sql<ThreadRow['latest']>`(
        select json_build_object('sender_id', sender_id, 'text', text, 'shared_type', shared_type)
        from messages where messages.thread_id = threads.id and ${shownInThread(viewer)}
        order by messages.created_at desc limit 1
      )`.as('latest'),
      unreadCount(viewer).as('unread'),
      follows(sql.ref('thread_sides.peer_id'), viewer.id).as('followed'),
      reachesSide(viewer.adultsBornBy).as('reached'),
    ])
    .where(sideVisible(viewer));
}

function presentThread(row: ThreadRow, viewer: Viewer): Thread {
  const { order, latest } = row;
  return {
    id: row.id,
    memberIds: [row.first_member_id, row.second_member_id],
    peer: row.peer,
    orderId: order?.id ?? null,
    order: order && { ...order, total: toAmount(order.total) },
    lastMessage: latest && { senderId: latest.sender_id, summary: summaryOf(latest) },
    lastMessageAt: (row.active_at ?? row.created_at).toISOString(),
    unread: { [viewer.id]: row.unread },
    mayNotBeSeen: !row.followed,
    repliesReachYou: row.reached,
  };
}

export async function loadThread(db: Db, viewer: Viewer, id: string): Promise<Thread> {
  const row = await selectThreads(db, viewer)
    .where('threads.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('chat'));
  return presentThread(row, viewer);
}

export function listThreads(db: Db, viewer: Viewer, page: PageQuery): Promise<Page<Thread>> {
  return pageByTime(
    selectThreads(db, viewer).where('thread_sides.active_at', 'is not', null),
    { time: 'thread_sides.active_at', id: 'thread_sides.thread_id' },
    page,
    (row) => presentThread(row, viewer),
  );
}

/** The other member learns of the thread only when a message reaches them. */
export async function openDirectThread(tx: Tx, viewer: Viewer, peerId: string): Promise<Thread> {
  if (peerId === viewer.id) throw invalid('userId', "You can't message yourself.");
  await loadPerson(tx.db, viewer, peerId);

  const [first, second] = viewer.id < peerId ? [viewer.id, peerId] : [peerId, viewer.id];
  const { id } = await tx.db
    .insertInto('threads')
    .values({ id: newId(), first_member_id: first, second_member_id: second, created_at: tx.now })
    .onConflict((conflict) =>
      conflict
        .columns(['first_member_id', 'second_member_id'])
        .where('order_id', 'is', null)
        .doUpdateSet({ order_id: null }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('thread_sides')
    .values([
      { thread_id: id, user_id: viewer.id, peer_id: peerId, active_at: tx.now },
      { thread_id: id, user_id: peerId, peer_id: viewer.id, active_at: null },
    ])
    .onConflict((conflict) =>
      conflict
        .columns(['thread_id', 'user_id'])
        .doUpdateSet({ active_at: sql`coalesce(thread_sides.active_at, excluded.active_at)` }),
    )
    .execute();
  return loadThread(tx.db, viewer, id);
}
