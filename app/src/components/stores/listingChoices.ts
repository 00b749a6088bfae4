import type { Abilities } from '@social-commerce/domain/age/policy';
import {
  ADULT_CATEGORIES,
  categorySchema,
  deliverySchema,
  listingTypeSchema,
  type Category,
  type Delivery,
  type ListingType,
} from '@social-commerce/domain/listings/kinds';

import { CATEGORY_LABELS, DELIVERY_LABELS, TYPE_LABELS } from '@/lib/listingLabels';

interface Choices<Value> {
  options: { value: Value; label: string }[];
  /** Says why some are missing. */
  hint?: string;
}

export function typeChoices({ createAuctions }: Abilities): Choices<ListingType> {
  return {
    options: listingTypeSchema.options
      .filter((type) => createAuctions || type !== 'auction')
      .map((value) => ({ value, label: TYPE_LABELS[value] })),
    hint: createAuctions ? undefined : 'You can run auctions once you are 18.',
  };
}

export function categoryChoices({ seeAdultGoods }: Abilities): Choices<Category> {
  return {
    options: categorySchema.options
      .filter((category) => seeAdultGoods || !ADULT_CATEGORIES.includes(category))
      .map((value) => ({ value, label: CATEGORY_LABELS[value] })),
    hint: seeAdultGoods ? 'Only adults see alcohol and blades.' : 'Only adults can list alcohol and blades.',
  };
}

export function deliveryChoices({ useDelivery }: Abilities): Choices<Delivery> {
  return {
    options: deliverySchema.options
      .filter((delivery) => useDelivery || delivery === 'pickup')
      .map((value) => ({ value, label: DELIVERY_LABELS[value] })),
    hint: useDelivery ? 'Choose all that you offer.' : 'Under 18 it is pickup only, so no address is shared.',
  };
}
