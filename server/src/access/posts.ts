import { sql } from 'kysely';

import { follows, memberVisible, type Condition, type MemberId } from './members';
import type { Viewer } from './viewer';

export function inGroup(member: MemberId, groupColumn: string): Condition {
  return sql`exists (
    select from memberships as seat
    where seat.group_id = ${sql.ref(groupColumn)} and seat.user_id = ${member} and seat.state = 'active'
  )`;
}

/** A group's members see all its posts. Others see one only if the group is public and its visibility allows. */
export function postVisible(viewer: Viewer): Condition {
  // Without `coalesce` the planner expects few to pass, and reads all of a group's posts to find its newest.
  return sql`coalesce(posts.author_id = ${viewer.id} or (
    not posts.hidden
    and ${memberVisible(viewer, 'posts.author_id')}
    and not exists (select from groups as home where home.id = posts.group_id and home.hidden)
    and (${inGroup(viewer.id, 'posts.group_id')} or (
      not exists (select from groups as home where home.id = posts.group_id and home.privacy = 'private')
      and (posts.visibility = 'public' or ${follows(viewer.id, sql.ref('posts.author_id'))})
    ))
  ), false)`;
}
