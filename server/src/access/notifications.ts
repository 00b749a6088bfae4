import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import { sql } from 'kysely';

import { eitherBlocks, isActive, isTeenMember, type Condition } from './members';

/**
 * Checked when a notification is written and again when it is read, since blocks and ages change. News of a
 * teen's own order reaches them even if its listing has since become adults-only. An alert quotes a title, so
 * it goes out of sight with a listing that is under review.
 */
export function notificationReaches(adultsBornBy: CalendarDate): Condition {
  const recipient = sql.ref('notifications.user_id');
  const actor = sql.ref('notifications.actor_id');
  return sql`(
    (${actor} is null or (${isActive(actor)} and not ${eitherBlocks(recipient, actor)}))
    and not (
      notifications.kind <> 'order'
      and exists (
        select from listings as goods
        where goods.id = notifications.listing_id and goods.adults_only and goods.seller_id <> ${recipient}
      )
      and ${isTeenMember(recipient, adultsBornBy)}
    )
    and not (
      notifications.kind = 'saved_search'
      and exists (select from listings as found where found.id = notifications.listing_id and found.hidden)
    )
  )`;
}
