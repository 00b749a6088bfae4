import { sql } from 'kysely';

import { memberVisible, type Condition, type MemberId } from './members';
import type { Viewer } from './viewer';

/** A viewer, or a column of members when one query asks for many. */
interface Shopper {
  id: MemberId;
  abilities: Pick<Viewer['abilities'], 'seeAdultGoods'>;
}

function suitsAge(viewer: Shopper): Condition {
  return viewer.abilities.seeAdultGoods ? sql`true` : sql`not listings.adults_only`;
}

function openToViewer(viewer: Shopper): Condition {
  return sql`not listings.hidden and ${suitsAge(viewer)} and ${memberVisible(viewer, 'listings.seller_id')}`;
}

/** On offer to the viewer now: for the Market, the map, alerts and ads. */
export function listingOnOffer(viewer: Viewer): Condition {
  return sql`(listings.status = 'active' and ${openToViewer(viewer)})`;
}

/** The viewer may open it, though it may be sold or ended. Its seller also sees it while it is under review. */
export function listingVisible(viewer: Shopper): Condition {
  return sql`(listings.status <> 'removed' and (listings.seller_id = ${viewer.id} or (${openToViewer(viewer)})))`;
}

export function seesExactPin(viewer: Viewer): Condition {
  return sql`(listings.seller_id = ${viewer.id} or exists (
    select from orders
    where orders.listing_id = listings.id and orders.buyer_id = ${viewer.id}
      and orders.status not in ('placed', 'cancelled')
  ))`;
}
