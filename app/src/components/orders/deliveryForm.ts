import type { Delivery, ListingType } from '@social-commerce/domain/listings/kinds';
import type { DeliveryChoice } from '@social-commerce/domain/orders/schemas';
import { termProblems } from '@social-commerce/domain/orders/terms';
import type { z } from 'zod';

export interface DeliveryValues {
  delivery: Delivery;
  shippingAddress: string;
}

/** An address typed before switching to pickup stays in the form, but is not sent. */
export function withoutUnusedAddress<Values extends DeliveryValues>(values: Values): object {
  return { ...values, shippingAddress: values.delivery === 'pickup' ? undefined : values.shippingAddress };
}

/** Adds the rules that depend on the listing to an endpoint's schema. */
export function withTerms<Schema extends z.ZodType<DeliveryChoice>>(
  schema: Schema,
  listing: { type: ListingType; deliveryOptions: readonly Delivery[] },
): Schema {
  return schema.superRefine((terms, issues) => {
    for (const [field, message] of Object.entries(termProblems(listing, terms))) {
      issues.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
