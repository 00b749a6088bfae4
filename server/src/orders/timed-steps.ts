import { REMINDERS, STEPS, WARNING_DAYS, type OrderStatus } from '@social-commerce/domain/orders/steps';

import { notify } from '../notifications/notify';
import { after, DAY } from '../platform/clock';
import type { Context } from '../platform/context';
import { transact, type Tx } from '../platform/transaction';
import { applyStep } from './apply-step';
import { noticesFor } from './notices';
import { lockOrders } from './queries';
import type { StoredOrder } from './tables';

const MAX_ORDERS_A_COMMIT = 200;

/** A locked order is being moved by someone, which is what the timer was waiting for. */
function standingFor(tx: Tx, status: OrderStatus, days: number): ReturnType<typeof lockOrders> {
  return lockOrders(tx.db)
    .skipLocked()
    .where('status', '=', status)
    .where('updated_at', '<=', after(tx.now, -days * DAY))
    .clearOrderBy()
    .orderBy('updated_at')
    .limit(MAX_ORDERS_A_COMMIT);
}

async function untilDone(context: Context, batch: (tx: Tx) => Promise<number>): Promise<void> {
  while ((await transact(context, batch)) >= MAX_ORDERS_A_COMMIT);
}

function reminderTitle({ status }: StoredOrder): string {
  return status === 'ready'
    ? 'Handed over? Mark the order as delivered'
    : `This order will be cancelled in ${WARNING_DAYS} days unless it moves on`;
}

export async function takeTimedSteps(context: Context): Promise<void> {
  for (const { from, to, afterDays } of STEPS) {
    if (afterDays === undefined) continue;
    await untilDone(context, async (tx) => {
      const due = await standingFor(tx, from, afterDays).execute();
      await applyStep(tx, due, { to, by: 'timer' });
      return due.length;
    });
  }
  for (const { status, afterDays, to } of REMINDERS) {
    await untilDone(context, async (tx) => {
      const due = await tx.db
        .updateTable('orders')
        .set({ reminded: true })
        .where(
          'id',
          'in',
          standingFor(tx, status, afterDays).where('reminded', '=', false).clearSelect().select('id'),
        )
        .returningAll()
        .execute();
      await notify(tx, noticesFor(due, to, reminderTitle));
      return due.length;
    });
  }
}
