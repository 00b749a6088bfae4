import { adultsBornBy } from '@social-commerce/domain/age/policy';
import { sql } from 'kysely';

import type { Condition } from '../access/members';
import { visibleToMember } from '../auctions/bidder-access';
import { notify } from '../notifications/notify';
import { PREPARED } from '../platform/database/prepared';
import type { Tx } from '../platform/transaction';

function savedSearchMatches(alias: string): Condition {
  const entry = sql.table(alias);
  return sql`(
    (saved.category is null or saved.category = ${entry}.category)
    and (saved.type is null or saved.type = ${entry}.type)
    and (saved.currency is null or saved.currency = ${entry}.currency)
    and ${entry}.price between coalesce(saved.min_price, 0) and coalesce(saved.max_price, ${entry}.price)
    and (saved.terms is null or ${entry}.words @@ saved.terms)
    and (saved.radius_km is null or km_between(${entry}.lat, ${entry}.lng, saved.lat, saved.lng) <= saved.radius_km)
  )`;
}

interface Alert {
  user_id: string;
  seller_id: string;
  title: string;
}

/**
 * Call after a listing is made, edited, back in stock or back in sight. It tells each member whose saved search
 * the listing has just begun to match, once a listing, leaving out those who already know.
 */
export async function listingChanged(
  tx: Tx,
  listingId: string,
  knownTo: readonly string[] = [],
): Promise<void> {
  const { rows } = await sql<Alert>`
    with told as (
      insert into saved_search_alerts (listing_id, user_id)
      select distinct listings.id, saved.user_id
      from listings
        join search_entries as entry on entry.listing_id = listings.id and entry.replaced_by is null
        join lateral (
          select * from saved_searches where clues && (select clues_given(entry.words)) offset 0
        ) as saved on entry.id > saved.after_entry and ${savedSearchMatches('entry')}
      where listings.id = ${listingId} and listings.seller_id <> saved.user_id
        and saved.user_id <> all(${knownTo}::uuid[])
        and ${visibleToMember(sql.ref('saved.user_id'), adultsBornBy(tx.today))}
        and not exists (
          select from search_entries as earlier
          where earlier.listing_id = listings.id and earlier.replaced_by = entry.id and ${savedSearchMatches('earlier')}
        )
      on conflict do nothing
      returning user_id
    )
    select told.user_id, listings.seller_id, listings.title from told, listings where listings.id = ${listingId}
    ${PREPARED}`.execute(tx.db);
  await notify(
    tx,
    rows.map((alert) => ({
      userId: alert.user_id,
      kind: 'saved_search',
      title: 'New match for your saved search',
      body: alert.title,
      target: { type: 'listing', id: listingId },
      actorId: alert.seller_id,
      listingId,
    })),
  );
}
