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

/** The choice also covers the buyer's other placed wins from the same yard sale, as they travel together. */
export async function changeDelivery(
  tx: Tx,
  viewer: Viewer,
  id: string,
  choice: DeliveryChoice,
): Promise<void> {
  const orders = await lockOrders(tx.db)
    .select(
      sql<
        Delivery[]
      >`coalesce((select delivery_options from listings where id = orders.listing_id), '{}')`.as('offered'),
    )
    .where(
      sql<boolean>`(orders.id = ${id} or (
        orders.yard_sale_id = (select yard_sale_id from orders as chosen where chosen.id = ${id})
        and orders.buyer_id = ${viewer.id} and orders.status = 'placed'
      ))`,
    )
    .where(isParty(viewer))
    .execute();
  const order = orders.find((candidate) => candidate.id === id);
  if (!order) throw notFound('order');
  if (order.buyer_id !== viewer.id) throw forbidden('wrong_party', 'Only the buyer can do this.');
  if (order.status !== 'placed') {
    throw conflict('wrong_state', `This order is ${order.status}, so its delivery can't change.`);
  }
  if (order.origin === 'order') {
    throw conflict('wrong_state', 'To change the delivery, cancel this order and place it again.');
  }
  const lot = { type: 'auction' as const, delivery_options: order.offered };
  const refusal = refuseTerms(lot, choice, viewer.abilities.useDelivery);
  if (refusal) throw refusal;

  const changed = orders.filter(({ offered }) => offered.includes(choice.delivery));
  await tx.db
    .updateTable('orders')
    .set({ delivery: choice.delivery, shipping_address: addressOf(choice) })
    .where(
      'id',
      'in',
      changed.map((each) => each.id),
    )
    .execute();
  await notify(
    tx,
    noticesFor(changed, ['seller'], () => 'The buyer changed the delivery'),
  );
  refreshParties(tx, changed);
}
