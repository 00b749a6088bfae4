import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import { sql } from 'kysely';

import { follows, isTeenMember, type Condition, type MemberId } from './members';

/**
 * Outside a thread, a teen hears only from people they follow. Where this is false, accept the request as
 * usual and keep it from the recipient: a refusal would mark them out.
 */
export function reaches(sender: MemberId, recipient: MemberId, adultsBornBy: CalendarDate): Condition {
  return sql`(not ${isTeenMember(recipient, adultsBornBy)} or ${follows(recipient, sender)})`;
}

/**
 * Whether what the peer writes reaches the member of `thread_sides`, joined to `threads`. A teen also hears
 * in a direct thread that they wrote in, and about an open order that they placed, won or accepted.
 */
export function reachesSide(adultsBornBy: CalendarDate): Condition {
  return sql`(
    ${reaches(sql.ref('thread_sides.peer_id'), sql.ref('thread_sides.user_id'), adultsBornBy)}
    or (threads.order_id is null and thread_sides.has_written)
    or exists (
      select from orders as deal where deal.id = threads.order_id and (
        deal.status in ('accepted', 'ready', 'delivered')
        or (deal.status = 'placed' and deal.buyer_id = thread_sides.user_id)
      )
    )
  )`;
}
