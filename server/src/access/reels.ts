import { sql } from 'kysely';

import { approvesFollowers, follows, memberVisible, type Condition } from './members';
import type { Viewer } from './viewer';

/**
 * A teen's reels reach only their followers. So do those of every adult who approves their followers, or a
 * reel that strangers can't open would mark out a teen.
 */
export function reelIsPublic(viewer: Viewer): Condition {
  return sql`not (select ${approvesFollowers(viewer.adultsBornBy)} from users where users.id = reels.author_id)`;
}

export function reelVisible(viewer: Viewer): Condition {
  const author = sql.ref('reels.author_id');
  return sql`(reels.author_id = ${viewer.id} or (
    not reels.hidden
    and ${memberVisible(viewer, 'reels.author_id')}
    and (${reelIsPublic(viewer)} or ${follows(viewer.id, author)})
  ))`;
}
