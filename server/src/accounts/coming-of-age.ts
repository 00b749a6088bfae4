import { adultsBornBy, isTeen } from '@social-commerce/domain/age/policy';
import { topicSchema } from '@social-commerce/domain/socket/topics';
import { sql } from 'kysely';

import { notify } from '../notifications/notify';
import { after, DAY } from '../platform/clock';
import type { Context } from '../platform/context';
import { transact } from '../platform/transaction';

/** A birthday that passed while the server was down is still announced, for this long. */
const CATCH_UP_MS = 60 * DAY;

/** Tells those who joined as teens that they are 18. The limits have lifted whether or not this has run. */
export function announceAdulthood(context: Context): Promise<void> {
  const dateOf = (instant: Date): string => context.localTime(instant).date;
  return transact(context, async (tx) => {
    const recent = await tx.db
      .selectFrom('users')
      .select(['id', 'birth_date', 'created_at'])
      .where('birth_date', '<=', adultsBornBy(tx.today))
      .where('birth_date', '>', adultsBornBy(dateOf(after(tx.now, -CATCH_UP_MS))))
      .where(sql<boolean>`came_of_age_for is distinct from birth_date`)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    const ids = recent.filter((user) => isTeen(user.birth_date, dateOf(user.created_at))).map(({ id }) => id);
    if (ids.length === 0) return;
    await sql`update users set came_of_age_for = birth_date where id = any(${ids}::uuid[])`.execute(tx.db);
    await notify(
      tx,
      ids.map((id) => ({
        userId: id,
        kind: 'account',
        title: "You're 18. Happy birthday!",
        body: 'Your teen limits have lifted. See what has changed.',
        target: { type: 'protections', id },
      })),
    );
    for (const userId of ids) tx.emit({ type: 'data.changed', userId, topics: topicSchema.options });
  });
}
