import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import type { OrderStatus } from '@social-commerce/domain/orders/steps';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';

import type { Member } from './member';

/** Opens the seller's store and lists one fan for sale at 45.50, unless `changes` say otherwise. */
export async function listItem(seller: Member, changes: object = {}) {
  await seller.call(storeEndpoints.save, { body: { name: 'Bay Finds' } });
  return seller.call(listingEndpoints.create, {
    body: {
      type: 'sale',
      title: 'Fan',
      category: 'home',
      deliveryOptions: ['pickup'],
      price: '45.50',
      ...changes,
    },
  });
}

const TO_COMPLETION: OrderStatus[] = ['accepted', 'ready', 'delivered', 'completed'];

/** Places an order for pickup and takes it through `steps`. */
export async function sell(
  seller: Member,
  buyer: Member,
  listingId: string,
  { qty = 1, steps = TO_COMPLETION } = {},
) {
  const { id } = await buyer.call(orderEndpoints.place, { body: { listingId, delivery: 'pickup', qty } });
  for (const status of steps)
    await (status === 'completed' ? buyer : seller).call(orderEndpoints.move, {
      params: { id },
      body: { status },
    });
}
