import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import { sql } from 'kysely';

import { listingVisible } from '../access/listings';
import { isActive, isTeenMember, type Condition, type MemberId } from '../access/members';

/** `listingVisible` for a member who is a column of the query, and whose age is read from their account. */
export function visibleToMember(member: MemberId, adultsBornBy: CalendarDate): Condition {
  const ignoringAge = listingVisible({ id: member, abilities: { seeAdultGoods: true } });
  return sql`(
    ${isActive(member)} and ${ignoringAge}
    and (not listings.adults_only or listings.seller_id = ${member} or not ${isTeenMember(member, adultsBornBy)})
  )`;
}
