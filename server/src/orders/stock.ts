import { sql } from 'kysely';

import { conflict } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { listingChanged } from '../search/listing-changed';
import type { StoredOrder } from './tables';

/** Units by listing, in id order so that two changes never wait for each other. */
function unitsByListing(orders: readonly StoredOrder[]): [string, number][] {
  const units = new Map<string, number>();
  for (const { listing_id, qty } of orders) {
    if (listing_id !== null) units.set(listing_id, (units.get(listing_id) ?? 0) + qty);
  }
  return [...units].sort(([one], [other]) => one.localeCompare(other));
}

/** The condition and the subtraction are one statement, so two acceptances can't take the same unit. */
export async function takeStock(tx: Tx, orders: readonly StoredOrder[]): Promise<void> {
  for (const [id, units] of unitsByListing(orders)) {
    await tx.db
      .updateTable('listings')
      .set({
        quantity: sql`quantity - ${units}`,
        status: sql`case when status = 'active' and quantity = ${units} then 'sold_out' else status end`,
      })
      .where('id', '=', id)
      .where('quantity', '>=', units)
      .returning('id')
      .executeTakeFirstOrThrow(() =>
        conflict('out_of_stock', "You don't have enough left for this order. Restock, or decline it."),
      );
  }
}

export async function returnStock(tx: Tx, orders: readonly StoredOrder[]): Promise<void> {
  const buyerIds = orders.flatMap((order) => order.buyer_id ?? []);
  for (const [id, units] of unitsByListing(orders)) {
    const { quantity, status } = await tx.db
      .updateTable('listings')
      .set({
        quantity: sql`quantity + ${units}`,
        status: sql`case when status = 'sold_out' then 'active' else status end`,
      })
      .where('id', '=', id)
      .returning(['quantity', 'status'])
      .executeTakeFirstOrThrow();
    if (status === 'active' && quantity === units) await listingChanged(tx, id, buyerIds);
  }
}
