import type { Shelf } from '@social-commerce/domain/listings/shelves';
import { sql } from 'kysely';
import type { Condition } from '../access/members';
import { after, DAY } from '../platform/clock';

export function onShelf(shelf: Shelf, now: Date): Condition {
  return shelf === 'ending'
    ? sql`(listings.status = 'active' and not listings.hidden and listings.auction_ends_at <= ${after(now, DAY)})`
    : sql`listings.status = ${shelf}`;
}
