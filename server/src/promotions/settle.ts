import { adultsBornBy } from '@social-commerce/domain/age/policy';
import type { EndReason } from '@social-commerce/domain/promotions/terms';
import { sql, type RawBuilder } from 'kysely';

import { isTeenMember } from '../access/members';
import { earlier } from '../platform/clock';
import type { Context } from '../platform/context';
import { PREPARED } from '../platform/database/prepared';
import { transact, type Tx } from '../platform/transaction';
import { announce } from './announce';
import { endPromotion } from './ending';
import { titleOf } from './previews';
import type { StoredPromotion } from './tables';

const BATCH = 100;

interface Due extends StoredPromotion {
  by_teen: boolean;
  /** When the promoted auction ends or ended. Null for any other target, and while it is paused. */
  auction_ends_at: Date | null;
}

function isDue(now: Date): RawBuilder<boolean> {
  return sql`(changes <> '{}' or (status = 'active' and ends_at <= ${now}))`;
}

/** Why and when it ended, if it did. The time is right even if the server was down then. */
function endingOf(due: Due, now: Date): { reason: EndReason; at: Date } | undefined {
  const runEndsAt = due.status === 'active' ? due.ends_at : null;
  const at = earlier(runEndsAt ?? now, now);
  if (due.auction_ends_at && due.auction_ends_at <= at)
    return { reason: 'auction_ended', at: due.auction_ends_at };
  if (runEndsAt && runEndsAt <= now) return { reason: 'finished', at };
  const reason = due.changes.find((change) => change !== 'edited' && change !== 'younger');
  if (reason) return { reason, at };
  return due.by_teen && due.target_type !== 'listing' ? { reason: 'account', at } : undefined;
}

async function settleOne(tx: Tx, due: Due): Promise<void> {
  const ending = endingOf(due, tx.now);
  if (ending) return endPromotion(tx, due, ending.reason, { at: ending.at });
  const pauses = due.status === 'active' && due.changes.includes('edited');
  const promotion = await tx.db
    .updateTable('promotions')
    .set({
      changes: [],
      title: titleOf(due.target_type, due.target_id),
      ...(pauses && { status: 'pending', ends_at: tx.now, queued_at: tx.now }),
    })
    .where('id', '=', due.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const body =
    'You changed what its card shows, so it is paused until a moderator has looked. The wait is not billed.';
  await announce(tx, promotion, pauses ? { title: 'Your promotion is back in review', body } : undefined);
}

async function settleBatch(tx: Tx): Promise<void> {
  // It waits for rows that another process is settling, since the caller may be about to read them.
  const batch = await tx.db
    .selectFrom('promotions')
    .selectAll()
    .select([
      isTeenMember(sql.ref('promotions.owner_id'), adultsBornBy(tx.today)).as('by_teen'),
      sql<Date | null>`(select auction_ends_at from listings where id = promotions.target_id and not hidden)`.as(
        'auction_ends_at',
      ),
    ])
    .where(isDue(tx.now))
    .orderBy('id')
    .limit(BATCH)
    .forNoKeyUpdate()
    .execute();
  for (const due of batch) await settleOne(tx, due);
}

/** Ends, or sends back for review, each promotion whose time is up or whose target has changed. */
export async function settlePromotions(context: Context): Promise<void> {
  const anyDue = (): Promise<unknown> =>
    context.db
      .selectFrom('promotions')
      .select((query) => query.fn.countAll<number>().as('count'))
      .where(isDue(context.clock()))
      .modifyEnd(PREPARED)
      .executeTakeFirstOrThrow()
      .then(({ count }) => count > 0);
  while (await anyDue()) await transact(context, settleBatch);
}
