import type { Move } from '@social-commerce/domain/orders/schemas';
import {
  findStep,
  meansNoShow,
  NO_SHOW_REASON,
  STEPS,
  type Actor,
} from '@social-commerce/domain/orders/steps';
import { lacksAddress } from '@social-commerce/domain/orders/terms';
import { sql } from 'kysely';

import { orderVisible, roleIn } from '../access/orders';
import type { Viewer } from '../access/viewer';
import { logAction } from '../moderation/log';
import { conflict, forbidden, invalid, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { upheldAgainst } from '../reports/verdict';
import { applyStep } from './apply-step';
import { IN_TOUCH, lockOrders } from './queries';
import type { StoredOrder } from './tables';

const TAKEN_DOWN = sql<boolean>`exists (select from reports where ${upheldAgainst(sql.ref('orders.listing_id'))})`;

interface LockedOrder extends StoredOrder {
  in_touch: boolean;
  taken_down: boolean;
  help_asked: boolean;
  adult_goods: boolean;
}

function checkStep(order: LockedOrder, by: Actor, { status, reason }: Move): void {
  const step = findStep(order.status, status, by);
  if (!step) {
    const takers = STEPS.filter(({ to }) => to === status).map((candidate) => candidate.by);
    if (takers.length > 0 && !takers.includes(by)) {
      throw forbidden(
        'wrong_party',
        `Only the ${takers.includes('buyer') ? 'buyer' : 'seller'} can do this.`,
      );
    }
    const message =
      order.status === status
        ? `This order is already ${status}.`
        : `This order is ${order.status}, so you can't mark it ${status} now.`;
    throw conflict('wrong_state', message);
  }
  if (step.needsReason && !reason) throw invalid('reason', 'Tell the buyer why you are cancelling.');
  // A request can also reach a moderator by a report or by mail, and must then be written down.
  if (by === 'moderator' && !order.help_asked && !reason) {
    throw invalid('reason', 'Nobody has asked for help with this order. Say who asked you, and why.');
  }
  if (status !== 'accepted') return;
  if (lacksAddress(order.delivery, order.shipping_address)) {
    throw conflict('address_missing', `The buyer has not given an address for “${order.title}” yet.`);
  }
  // A block, a suspension or an upheld report cancels placed orders, but one may have been placed in the same instant.
  if (!order.in_touch || order.taken_down)
    throw conflict('wrong_state', "This order can't be accepted any more.");
}

/** Moves all of the orders, or none. */
export async function moveOrders(tx: Tx, viewer: Viewer, ids: readonly string[], move: Move): Promise<void> {
  const orders = await lockOrders(tx.db)
    .select([
      IN_TOUCH.as('in_touch'),
      TAKEN_DOWN.as('taken_down'),
      sql<boolean>`exists (select from listings where id = orders.listing_id and adults_only)`.as(
        'adult_goods',
      ),
      sql<boolean>`exists (select from order_help where order_id = orders.id and settled_at is null)`.as(
        'help_asked',
      ),
    ])
    .where('orders.id', 'in', ids)
    .where(orderVisible(viewer))
    .execute();
  const [first] = orders;
  if (!first || orders.length < new Set(ids).size) throw notFound('order');
  const by = roleIn(first, viewer);
  for (const order of orders) {
    if (roleIn(order, viewer) !== by) throw invalid('orderIds', 'Move what you bought and sold separately.');
    checkStep(order, by, move);
    if (move.status === 'accepted' && order.adult_goods && !viewer.abilities.seeAdultGoods) {
      throw forbidden(
        'adults_only',
        'This listing seems to name goods for adults. Change its words, or wait for a moderator to clear it.',
      );
    }
  }
  // Nobody can fail to show for a handover that was never agreed.
  const noShow =
    move.status === 'cancelled' &&
    by === 'seller' &&
    meansNoShow(move.reason ?? '') &&
    orders.every((order) => order.status !== 'placed');
  await applyStep(tx, orders, {
    to: move.status,
    by,
    reason: noShow ? NO_SHOW_REASON : move.reason,
    noShow,
    moderatorId: by === 'moderator' ? viewer.id : undefined,
  });
  if (by !== 'moderator') return;
  for (const { id } of orders) {
    await logAction(tx, {
      moderatorId: viewer.id,
      action: move.status === 'cancelled' ? 'cancel_order' : 'complete_order',
      targetType: 'order',
      targetId: id,
      reason: move.reason || 'The buyer or the seller asked for help.',
    });
  }
}
