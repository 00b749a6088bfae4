import { MEMBERSHIP_TOPICS } from '@social-commerce/domain/people/topics';
import { sql } from 'kysely';

import { notify } from '../notifications/notify';
import type { Tx } from '../platform/transaction';

/** Makes the longest-standing member an admin of each group that would be left without one. */
export async function handOverGroups(tx: Tx, userId: string): Promise<void> {
  // The lock that joining and leaving take.
  const groups = await tx.db
    .selectFrom('groups')
    .select(['id', 'name'])
    .where('id', 'in', (query) =>
      query
        .selectFrom('memberships')
        .select('group_id')
        .where('user_id', '=', userId)
        .where('role', '=', 'admin'),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id, name } of groups) {
    const heir = await tx.db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.user_id')
      .select(['user_id', 'role'])
      .where('group_id', '=', id)
      .where('state', '=', 'active')
      .where('user_id', '<>', userId)
      .where('users.status', '<>', 'deleting')
      .orderBy(sql`users.status = 'active' desc, role = 'admin' desc, memberships.created_at, user_id`)
      .executeTakeFirst();
    if (!heir || heir.role === 'admin') continue;
    await tx.db
      .updateTable('memberships')
      .set({ role: 'admin' })
      .where('group_id', '=', id)
      .where('user_id', '=', heir.user_id)
      .execute();
    await notify(tx, [
      {
        userId: heir.user_id,
        kind: 'group',
        title: "You're now an admin",
        body: `The last admin of ${name} has left, and you have been in it the longest.`,
        target: { type: 'group', id },
      },
    ]);
    tx.emit({ type: 'data.changed', userId: heir.user_id, topics: MEMBERSHIP_TOPICS });
  }
}

/** A group outlives its founder under its name alone, and ends with its last member. */
export async function eraseFromGroups(tx: Tx, userId: string): Promise<void> {
  const others = sql`memberships where group_id = groups.id and state = 'active' and user_id <> ${userId}`;
  await sql`
    delete from groups
    where id in (select group_id from memberships where user_id = ${userId} and state = 'active')
      and not exists (select from ${others})`.execute(tx.db);
  await sql`
    update groups set
      description = '', cover_url = null,
      owner_id = (select user_id from ${others} and role = 'admin' order by created_at limit 1)
    where owner_id = ${userId}`.execute(tx.db);
}
