import type { Delivery, ListingType } from '@social-commerce/domain/listings/kinds';
import type { DeliveryChoice } from '@social-commerce/domain/orders/schemas';
import { PICKUP_ONLY_MESSAGE, termProblems } from '@social-commerce/domain/orders/terms';
import { sql } from 'kysely';

import { isParty } from '../access/orders';
import type { Viewer } from '../access/viewer';
import { notify } from '../notifications/notify';
import { conflict, forbidden, invalidFields, notFound, type Failure } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { noticesFor, refreshParties } from './notices';
import { lockOrders } from './queries';

export function refuseTerms(
  listing: { type: ListingType; delivery_options: Delivery[] },
  terms: DeliveryChoice & { note?: string | null },
  useDelivery: boolean,
): Failure | undefined {
  const offered = listing.delivery_options;
  if (!useDelivery && (terms.delivery !== 'pickup' || terms.shippingAddress || !offered.includes('pickup'))) {
    return forbidden('pickup_only', PICKUP_ONLY_MESSAGE);
  }
  const problems = termProblems({ type: listing.type, deliveryOptions: offered }, terms);
  return Object.keys(problems).length > 0 ? invalidFields(problems) : undefined;
}

/** A pickup keeps no address. */
export function addressOf({ delivery, shippingAddress }: DeliveryChoice): string | null {
  return delivery === 'pickup' ? null : shippingAddress || null;
}

export async function changeDelivery(
  tx: Tx,
  viewer: Viewer,
  id: string,
  choice: DeliveryChoice,
): Promise<void> {
  const order = await lockOrders(tx.db)
    .select(
      sql<Delivery[] | null>`(select delivery_options from listings where id = orders.listing_id)`.as(
        'offered',
      ),
    )
    .where('orders.id', '=', id)
    .where(isParty(viewer))
    .executeTakeFirstOrThrow(() => notFound('order'));
  if (order.buyer_id !== viewer.id) throw forbidden('wrong_party', 'Only the buyer can do this.');
  if (order.status !== 'placed') {
    throw conflict('wrong_state', `This order is ${order.status}, so its delivery can't change.`);
  }
  if (order.origin === 'order') {
    throw conflict('wrong_state', 'To change the delivery, cancel this order and place it again.');
  }
  const lot = { type: 'auction' as const, delivery_options: order.offered ?? [] };
  const refusal = refuseTerms(lot, choice, viewer.abilities.useDelivery);
  if (refusal) throw refusal;

  await tx.db
    .updateTable('orders')
    .set({ delivery: choice.delivery, shipping_address: addressOf(choice) })
    .where('id', '=', id)
    .execute();
  await notify(
    tx,
    noticesFor([order], ['seller'], () => 'The buyer changed the delivery'),
  );
  refreshParties(tx, [order]);
}
