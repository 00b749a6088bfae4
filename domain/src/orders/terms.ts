import type { Delivery, ListingType } from '../listings/kinds';
import type { DeliveryChoice } from './schemas';

export const PICKUP_ONLY_MESSAGE = 'Until you are 18 you can only buy things that you pick up.';

export function deliveryChoices(offered: readonly Delivery[], useDelivery: boolean): Delivery[] {
  return offered.filter((delivery) => useDelivery || delivery === 'pickup');
}

export function defaultDelivery(offered: readonly Delivery[]): Delivery {
  return offered.includes('pickup') ? 'pickup' : (offered[0] ?? 'pickup');
}

export function lacksAddress(delivery: Delivery, address: string | null | undefined): boolean {
  return delivery !== 'pickup' && !address;
}

/** What is wrong with an order's terms, by field. The form and the server both ask this. */
export function termProblems(
  listing: { type: ListingType; deliveryOptions: readonly Delivery[] },
  { delivery, shippingAddress, note }: DeliveryChoice & { note?: string | null },
): Record<string, string> {
  const problems: Record<string, string> = {};
  if (!listing.deliveryOptions.includes(delivery)) {
    problems.delivery = "The seller doesn't offer this kind of delivery.";
  } else if (lacksAddress(delivery, shippingAddress)) {
    problems.shippingAddress = 'Enter the address to deliver to.';
  }
  if (listing.type === 'trade' && !note) problems.note = 'Say what you offer in exchange.';
  return problems;
}
