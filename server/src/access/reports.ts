import type { ReportTargetType } from '@social-commerce/domain/reports/schemas';
import { sql } from 'kysely';

import { commentVisible } from './comments';
import { adminOfGroup, groupVisible } from './groups';
import { listingVisible } from './listings';
import { memberVisible, type Condition } from './members';
import { messageVisible } from './messages';
import { postVisible } from './posts';
import { promotionVisible } from './promotions';
import { reelVisible } from './reels';
import type { Viewer } from './viewer';

/** Blocking someone doesn't use up the right to report them, and nor does being blocked by one's seller or buyer. */
function personReportable(viewer: Viewer): Condition {
  return sql`(
    ${memberVisible(viewer, 'users.id')}
    or (users.status = 'active' and exists (
      select from blocks where blocker_id = ${viewer.id} and blocked_id = users.id
    ))
    or exists (select from orders where buyer_id = ${viewer.id} and seller_id = users.id)
    or exists (select from orders where seller_id = ${viewer.id} and buyer_id = users.id)
  )`;
}

/** Each is a condition on the target's own table. A member reports only what they can see. */
export const REPORTABLE: Record<ReportTargetType, (viewer: Viewer) => Condition> = {
  post: postVisible,
  comment: (viewer) => sql`(${commentVisible(viewer)} and (
    exists (select from posts where posts.id = comments.post_id and ${postVisible(viewer)})
    or exists (select from reels where reels.id = comments.reel_id and ${reelVisible(viewer)})
  ))`,
  reel: reelVisible,
  listing: listingVisible,
  store: (viewer) => memberVisible(viewer, 'stores.owner_id'),
  group: groupVisible,
  message: messageVisible,
  user: personReportable,
  promotion: promotionVisible,
};

/** A moderator never learns who reported them, and never judges their own case. */
export function reportVisible(moderator: Viewer): Condition {
  return sql`reports.subject_id is distinct from ${moderator.id}`;
}

/** A decision on content is for its author, and on a group for each of its admins. */
export function verdictVisible(viewer: Viewer): Condition {
  return sql`(reports.target_type not in ('user', 'store') and (
    reports.subject_id = ${viewer.id} or ${adminOfGroup(viewer.id, 'reports.target_id')}
  ))`;
}
