import { sql } from 'kysely';

import { listingOnOffer } from './listings';
import { isTeenMember, memberVisible, type Condition } from './members';
import type { Viewer } from './viewer';

/** Of the row in `posts`: it is meant for everyone. */
export const POST_IS_PUBLIC: Condition = sql`(posts.visibility = 'public' and not exists (
  select from groups as home where home.id = posts.group_id and home.privacy = 'private'
))`;

/** Reports or a moderator have hidden the target. */
export const TARGET_HIDDEN: Condition = sql`coalesce(case promotions.target_type
  when 'listing' then (select hidden from listings where id = promotions.target_id)
  when 'reel' then (select hidden from reels where id = promotions.target_id)
  when 'post' then (
    select posts.hidden or exists (select from groups as home where home.id = posts.group_id and home.hidden)
    from posts where id = promotions.target_id
  )
end, false)`;

/** A sold, removed or no longer public target needs no test here: a trigger has noted it in `changes`. */
function targetOpenTo(viewer: Viewer, now: Date): Condition {
  const live = sql`(listings.auction_ends_at > ${now}) is not false`;
  return sql`case promotions.target_type
    when 'listing' then (
      select ${listingOnOffer(viewer)} and ${live} from listings where listings.id = promotions.target_id
    )
    else ${memberVisible(viewer, 'promotions.owner_id')} and not ${TARGET_HIDDEN}
      and not ${isTeenMember(sql.ref('promotions.owner_id'), viewer.adultsBornBy)}
  end`;
}

function suitsAge(viewer: Viewer): Condition {
  return viewer.abilities.seeAllPromotions ? sql`true` : sql`promotions.teen_safe`;
}

/** It may fill one of the viewer's slots now. */
export function promotionEligible(viewer: Viewer, now: Date): Condition {
  return sql`(
    promotions.status = 'active' and promotions.ends_at > ${now} and promotions.changes = '{}'
    and not promotions.hidden and ${suitsAge(viewer)}
    and not exists (select from hidden_promotions where user_id = ${viewer.id} and promotion_id = promotions.id)
    and ${targetOpenTo(viewer, now)}
  )`;
}

/** The viewer may have been served it, and so may hide or report it, though it has ended since. */
export function promotionVisible(viewer: Viewer): Condition {
  return sql`(promotions.owner_id = ${viewer.id} or (
    promotions.approved_at is not null and ${suitsAge(viewer)} and ${memberVisible(viewer, 'promotions.owner_id')}
    and ${viewer.abilities.seeAdultGoods ? sql`true` : sql`not ${ADULT_GOODS}`}
  ))`;
}

export const ADULT_GOODS: Condition = sql`exists (
  select from listings as goods where goods.id = promotions.target_id and goods.adults_only
)`;
