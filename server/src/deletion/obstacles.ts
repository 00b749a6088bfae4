import type { Obstacle } from '@social-commerce/domain/deletion/endpoints';
import { sql } from 'kysely';

import { listingVisible } from '../access/listings';
import type { Condition, MemberId } from '../access/members';
import type { Viewer } from '../access/viewer';
import type { Db } from '../platform/database/tables';

function openOrderOf(member: MemberId): Condition {
  return sql`(${member} in (orders.buyer_id, orders.seller_id) and orders.status not in ('completed', 'cancelled'))`;
}

function liveAuctionOf(member: MemberId): Condition {
  return sql`(listings.seller_id = ${member} and listings.type = 'auction' and listings.status = 'active')`;
}

function bidOnBy(member: MemberId): Condition {
  return sql`(listings.status = 'active' and listings.id in (
    select listing_id from bids where bidder_id = ${member} and removed is null
  ))`;
}

export function hasOpenBusiness(member: MemberId): Condition {
  return sql`(
    exists (select from orders where ${openOrderOf(member)})
    or exists (select from listings where ${liveAuctionOf(member)})
    or exists (select from listings where ${bidOnBy(member)})
  )`;
}

export async function findObstacles(db: Db, viewer: Viewer): Promise<Obstacle[]> {
  const { rows } = await sql<Obstacle>`
    select 'order' as kind, id, title from orders where ${openOrderOf(viewer.id)}
    union all
    select 'auction', id, title from listings where ${liveAuctionOf(viewer.id)} and bid_count > 0
    union all
    select 'bid', id, case when ${listingVisible(viewer)} then title end from listings where ${bidOnBy(viewer.id)}
    order by kind desc, id`.execute(db);
  return rows;
}
