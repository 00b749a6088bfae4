import { sql } from 'kysely';

import { isActive, memberVisible, type Condition, type MemberId } from './members';
import type { Viewer } from './viewer';

export function adminOfGroup(member: MemberId, groupColumn: string): Condition {
  return sql`exists (
    select from memberships as chair
    where chair.group_id = ${sql.ref(groupColumn)} and chair.user_id = ${member}
      and chair.state = 'active' and chair.role = 'admin'
  )`;
}

/** Anyone can find a group, even a private one, and read about it. Under review it is left to its admins. */
export function groupVisible(viewer: Viewer): Condition {
  return sql`(not groups.hidden or ${adminOfGroup(viewer.id, 'groups.id')})`;
}

/** Admins see their members across a block, or blocking the admins would make a member impossible to remove. */
export function membershipVisible(viewer: Viewer): Condition {
  return sql`(${memberVisible(viewer, 'memberships.user_id')} or (
    memberships.state = 'active' and ${isActive(sql.ref('memberships.user_id'))}
    and ${adminOfGroup(viewer.id, 'memberships.group_id')}
  ))`;
}
