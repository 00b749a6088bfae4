import { z } from 'zod';
import { clientIdSchema, requiredText } from '../api/fields';
import { priceSchema } from '../money/amount';
import { listingTypeSchema } from './kinds';
import { listingFields, quantityFrom, type NewListing } from './new-listing';

export const MAX_NOTES = 20;
const MAX_NOTE_LENGTH = 500;

export const listingChangesSchema = z
  .object({
    ...listingFields,
    type: listingTypeSchema,
    quantity: quantityFrom(0),
    price: priceSchema.nullable(),
    startBid: priceSchema,
    buyNowPrice: priceSchema.nullable(),
  })
  .partial();
export type ListingChanges = z.output<typeof listingChangesSchema>;

export const restockSchema = z.object({ add: quantityFrom(1), clientId: clientIdSchema });

export const noteSchema = z.object({
  text: requiredText(MAX_NOTE_LENGTH, 'Write the note.'),
  clientId: clientIdSchema,
});

/** Every field, spelled so that equal terms compare equal. */
function spelledOut(terms: NewListing): ListingChanges {
  return listingChangesSchema.parse({
    ...terms,
    buyNowPrice: (terms.type === 'auction' && terms.buyNowPrice) || null,
    location: terms.location ?? null,
    deliveryOptions: [...new Set(terms.deliveryOptions)].sort(),
  });
}

const AMOUNT_FIELDS = new Set(['price', 'startBid', 'buyNowPrice']);

/** The fields of `after` that say something other than `before` does. */
export function changesBetween(before: NewListing, after: NewListing): ListingChanges {
  const earlier = new Map(Object.entries(spelledOut(before)));
  const meaning = (field: string, value: unknown): unknown =>
    AMOUNT_FIELDS.has(field) ? Number(value ?? 0) : JSON.stringify(value);
  return Object.fromEntries(
    Object.entries(spelledOut(after)).filter(
      ([field, value]) => meaning(field, value) !== meaning(field, earlier.get(field)),
    ),
  );
}
