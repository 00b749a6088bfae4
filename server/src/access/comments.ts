import { sql } from 'kysely';

import { approvesFollowers, follows, memberVisible, type Condition } from './members';
import { inGroup } from './posts';
import type { Viewer } from './viewer';

function standing(viewer: Viewer, table: string): Condition {
  const author = `${table}.author_id`;
  return sql`(${sql.ref(author)} = ${viewer.id} or (not ${sql.ref(`${table}.hidden`)} and ${memberVisible(viewer, author)}))`;
}

/** A reply goes out of sight with its parent. The caller checks the post or reel. */
export function commentVisible(viewer: Viewer): Condition {
  return sql`(${standing(viewer, 'comments')} and (comments.parent_id is null or (
    select ${standing(viewer, 'parent')} from comments as parent where parent.id = comments.parent_id
  )))`;
}

/**
 * Only followers and the post's group can comment to a teen. The same holds for every adult who approves
 * their followers, so that the refusal doesn't mark out a teen.
 */
export function mayComment(viewer: Viewer, table: 'posts' | 'reels'): Condition {
  const author = sql.ref(`${table}.author_id`);
  return sql`(
    ${author} = ${viewer.id}
    or not (select ${approvesFollowers(viewer.adultsBornBy)} from users where users.id = ${author})
    or ${follows(viewer.id, author)}
    or ${table === 'posts' ? inGroup(viewer.id, 'posts.group_id') : sql`false`}
  )`;
}
