import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import { sql, type Expression, type RawBuilder } from 'kysely';

export type Condition = RawBuilder<boolean>;

/** A member's id: a value, or a column given as `sql.ref('posts.author_id')`. */
export type MemberId = string | Expression<unknown>;

export function eitherBlocks(one: MemberId, other: MemberId): Condition {
  // One member's blocks are read once for the whole query. Asked row by row, even an empty table is slow.
  if (typeof one === 'string') {
    return sql`((${other} in (
      select blocked_id from blocks where blocker_id = ${one}
      union all select blocker_id from blocks where blocked_id = ${one}
    )) is true)`;
  }
  return sql`(
    exists (select from blocks where blocker_id = ${one} and blocked_id = ${other})
    or exists (select from blocks where blocker_id = ${other} and blocked_id = ${one})
  )`;
}

/** Asked as "not inactive", because that index is tiny. */
export function isActive(member: MemberId): Condition {
  return sql`not exists (select from users as inactive where inactive.id = ${member} and inactive.status <> 'active')`;
}

export function isTeenMember(member: MemberId, adultsBornBy: CalendarDate): Condition {
  return sql`exists (select from users as teen where teen.id = ${member} and teen.birth_date > ${adultsBornBy})`;
}

/** Of the member in `users`. Always true of a teen, whom it makes look like any adult with the setting on. */
export function approvesFollowers(adultsBornBy: CalendarDate): Condition {
  return sql`(users.approve_followers or users.birth_date > ${adultsBornBy})`;
}

export function follows(follower: MemberId, followee: MemberId): Condition {
  return sql`exists (
    select from follows as link where link.follower_id = ${follower} and link.followee_id = ${followee} and link.approved
  )`;
}

/** All whom the member follows, for a query that would otherwise ask `follows` of very many rows. */
export function followeesOf(follower: string): RawBuilder<string> {
  return sql`select followee_id from follows where follower_id = ${follower} and approved`;
}

/** The member in `column`, and so all that they made, is active, and neither has blocked the other. */
export function memberVisible(viewer: { id: MemberId }, column: string): Condition {
  const member = sql.ref(column);
  return sql`(${isActive(member)} and not ${eitherBlocks(viewer.id, member)})`;
}
