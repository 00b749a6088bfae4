import type { Party } from '@social-commerce/domain/orders/steps';
import type { BuyerRecord, SellerRecord } from '@social-commerce/domain/reviews/schemas';
import { sql, type RawBuilder } from 'kysely';

// The conditions are written out, not bound, so that a prepared statement can use the partial indexes.
function countOrders(column: string, role: Party, condition: string): RawBuilder<number> {
  return sql.raw(
    `(select count(*) from orders as past where past.${role}_id = ${column} and past.${condition})`,
  );
}

function record<Shape>(column: string, role: Party, counts: RawBuilder<unknown>): RawBuilder<Shape> {
  return sql`(
    select json_build_object(
      'rating', round(avg(rated.stars), 1), 'reviewCount', count(*),
      'cancelledWins', ${countOrders(column, role, `counts_against = '${role}'`)}, ${counts}
    )
    from reviews as rated
    where rated.subject_id = ${sql.ref(column)} and rated.subject_role = ${sql.lit(role)} and rated.shown
  )`;
}

/** The public record of the seller whose id is in `column`, such as `listings.seller_id`. */
export function sellerRecord(column: string): RawBuilder<SellerRecord> {
  return record(
    column,
    'seller',
    sql`'completedSales', ${countOrders(column, 'seller', "status = 'completed'")}`,
  );
}

export function buyerRecord(column: string): RawBuilder<BuyerRecord> {
  return record(
    column,
    'buyer',
    sql`'completedOrders', ${countOrders(column, 'buyer', "status = 'completed'")},
      'noShows', ${countOrders(column, 'buyer', 'no_show')}`,
  );
}
