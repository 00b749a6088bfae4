import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { HelpRequest } from '@social-commerce/domain/orders/schemas';
import { sql } from 'kysely';

import { isParty, roleIn } from '../access/orders';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { logAction, refreshDesks } from '../moderation/log';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import { createOnce } from '../platform/create-once';
import { conflict, forbidden, notFound } from '../platform/http/failure';
import { pageByTime } from '../platform/paging';
import type { Tx } from '../platform/transaction';
import { noticesFor, refreshParties } from './notices';
import { presentOrder } from './present';
import { lockOrders, orderRowsById } from './queries';

export async function askForHelp(
  tx: Tx,
  viewer: Viewer,
  orderId: string,
  { message, clientId }: { message: string; clientId?: string },
): Promise<void> {
  await createOnce(tx, { userId: viewer.id, route: `orders/${orderId}/help`, clientId }, async (id) => {
    const order = await lockOrders(tx.db)
      .where('orders.id', '=', orderId)
      .where(isParty(viewer))
      .executeTakeFirstOrThrow(() => notFound('order'));
    const disputes = order.no_show && order.buyer_id === viewer.id;
    if (!disputes && order.status !== 'ready') {
      throw conflict('wrong_state', 'A moderator can only step in while an order is ready.');
    }
    const waiting = await tx.db
      .selectFrom('order_help')
      .select('id')
      .where('order_id', '=', orderId)
      .where('user_id', '=', viewer.id)
      .where('settled_at', 'is', null)
      .executeTakeFirst();
    if (waiting) throw conflict('already_asked', 'A moderator already has your request.');
    await tx.db
      .insertInto('order_help')
      .values({
        id,
        order_id: orderId,
        user_id: viewer.id,
        kind: disputes ? 'no_show' : 'stuck',
        message,
        created_at: tx.now,
      })
      .execute();
    tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['orders'] });
    await refreshDesks(tx);
  });
}

export async function helpQueue(
  { db, clock }: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<HelpRequest>> {
  const open = db
    .selectFrom('order_help')
    .innerJoin('orders', 'orders.id', 'order_help.order_id')
    .selectAll('order_help')
    .select(memberSummary('order_help.user_id').as('asked_by'))
    .where('settled_at', 'is', null)
    .where(sql<boolean>`${isParty(viewer)} is not true`);
  const oldestFirst = { time: 'order_help.created_at', id: 'order_help.id', direction: 'asc' } as const;
  const page = await pageByTime(open, oldestFirst, query, (row) => row);
  const orders = await orderRowsById(
    db,
    page.items.map((row) => row.order_id),
  );
  const items = page.items.flatMap(({ id, kind, message, order_id, asked_by, created_at }) => {
    const order = orders.get(order_id);
    if (!order) return [];
    const createdAt = created_at.toISOString();
    return { id, kind, message, askedBy: asked_by, order: presentOrder(order, viewer, clock()), createdAt };
  });
  return { items, nextCursor: page.nextCursor };
}

export async function settleHelp(
  tx: Tx,
  viewer: Viewer,
  id: string,
  { reason, clearNoShow }: { reason: string; clearNoShow: boolean },
): Promise<void> {
  const order = await lockOrders(tx.db)
    .where(
      'orders.id',
      '=',
      tx.db.selectFrom('order_help').select('order_id').where('order_help.id', '=', id),
    )
    .executeTakeFirstOrThrow(() => notFound('request'));
  if (roleIn(order, viewer) !== 'moderator') {
    throw forbidden('own_order', 'Another moderator has to settle an order of yours.');
  }
  const request = await tx.db
    .updateTable('order_help')
    .set({ settled_at: tx.now, moderator_id: viewer.id, answer: reason })
    .where('id', '=', id)
    .where('settled_at', 'is', null)
    .returning(['user_id', 'kind'])
    .executeTakeFirstOrThrow(() => conflict('already_settled', 'This request is already settled.'));

  const cleared = clearNoShow && request.kind === 'no_show';
  if (cleared) {
    await tx.db
      .updateTable('orders')
      .set({ no_show: false, reason: null })
      .where('id', '=', order.id)
      .execute();
  }
  const title = cleared ? 'The no-show was taken off your record' : 'A moderator answered your request';
  const notices = noticesFor([order], [request.user_id === order.buyer_id ? 'buyer' : 'seller'], () => title);
  await notify(
    tx,
    notices.map((notice) => ({ ...notice, body: `${notice.body}: ${reason}` })),
  );
  refreshParties(tx, [order]);
  const action = cleared ? 'clear_no_show' : 'answer_request';
  await logAction(tx, { moderatorId: viewer.id, action, targetType: 'order', targetId: order.id, reason });
}
