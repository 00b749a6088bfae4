import { sql } from 'kysely';

import { follows, isTeenMember, memberVisible, type Condition } from './members';
import type { Viewer } from './viewer';

/** A teen's reels reach only their followers. */
export function reelVisible(viewer: Viewer): Condition {
  const author = sql.ref('reels.author_id');
  return sql`(reels.author_id = ${viewer.id} or (
    not reels.hidden
    and ${memberVisible(viewer, 'reels.author_id')}
    and (not ${isTeenMember(author, viewer.adultsBornBy)} or ${follows(viewer.id, author)})
  ))`;
}
