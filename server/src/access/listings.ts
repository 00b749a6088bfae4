import { sql } from 'kysely';

import { memberVisible, type Condition } from './members';
import type { Viewer } from './viewer';

function suitsAge(viewer: Viewer): Condition {
  return viewer.abilities.seeAdultGoods ? sql`true` : sql`not listings.adults_only`;
}

function openToViewer(viewer: Viewer): Condition {
  return sql`not listings.hidden and ${suitsAge(viewer)} and ${memberVisible(viewer, 'listings.seller_id')}`;
}

/** On offer to the viewer now: for the Market, the map, alerts and ads. */
export function listingOnOffer(viewer: Viewer): Condition {
  return sql`(listings.status = 'active' and ${openToViewer(viewer)})`;
}

/** The viewer may open it, though it may be sold or ended. Its seller also sees it while it is under review. */
export function listingVisible(viewer: Viewer): Condition {
  return sql`(listings.status <> 'removed' and (listings.seller_id = ${viewer.id} or (${openToViewer(viewer)})))`;
}

export function seesExactPin(viewer: Viewer): Condition {
  return sql`(listings.seller_id = ${viewer.id} or exists (
    select from orders
    where orders.listing_id = listings.id and orders.buyer_id = ${viewer.id}
      and orders.status not in ('placed', 'cancelled')
  ))`;
}
