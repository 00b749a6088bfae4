import { z } from 'zod';
import { clientIdSchema, plainText, requiredText } from '../api/fields';
import { mediaUrlSchema } from '../media/schemas';
import { priceSchema, toCents } from '../money/amount';
import { categorySchema, deliverySchema } from './kinds';
import { pinSchema } from './pin';

export const MAX_LISTING_PHOTOS = 8;
export const MAX_TITLE_LENGTH = 80;
export const MAX_QUANTITY = 1_000_000;
export const AUCTION_DAYS = [1, 3, 5, 7] as const;
export type AuctionDays = (typeof AUCTION_DAYS)[number];

export function quantityFrom(least: number): z.ZodInt {
  const problem = `Enter a whole number from ${least} to 1,000,000.`;
  return z.int(problem).min(least, problem).max(MAX_QUANTITY, problem);
}

/** Each field's own rule, without defaults. */
export const listingFields = {
  title: requiredText(MAX_TITLE_LENGTH, 'Give it a title.'),
  description: plainText(5000),
  category: categorySchema,
  photoUrls: z.array(mediaUrlSchema).max(MAX_LISTING_PHOTOS, `Add at most ${MAX_LISTING_PHOTOS} photos.`),
  deliveryOptions: z
    .array(deliverySchema, 'Choose how the buyer gets it.')
    .min(1, 'Choose how the buyer gets it.'),
  location: pinSchema.nullable(),
  auctionDays: z.literal(AUCTION_DAYS, 'An auction runs for 1, 3, 5 or 7 days.'),
};

const common = z.object({
  title: listingFields.title,
  description: listingFields.description.default(''),
  category: listingFields.category,
  photoUrls: listingFields.photoUrls.default([]),
  deliveryOptions: listingFields.deliveryOptions,
  location: listingFields.location.optional(),
  clientId: clientIdSchema,
});

const auction = common
  .extend({
    type: z.literal('auction'),
    quantity: z.literal(1, 'An auction sells one lot.').default(1),
    startBid: priceSchema,
    buyNowPrice: priceSchema.nullish(),
    auctionDays: listingFields.auctionDays,
  })
  .refine(({ startBid, buyNowPrice }) => !buyNowPrice || toCents(buyNowPrice) > toCents(startBid), {
    path: ['buyNowPrice'],
    error: 'The buy now price must be above the starting bid.',
  });

const TYPE_PROBLEM = 'Choose sale, trade, auction or free.';

export const newListingSchema = z.discriminatedUnion(
  'type',
  [
    common.extend({ type: z.literal('sale'), price: priceSchema, quantity: quantityFrom(1).default(1) }),
    common.extend({ type: z.enum(['trade', 'free']), quantity: quantityFrom(1).default(1) }),
    auction,
  ],
  TYPE_PROBLEM,
);
export type NewListing = z.output<typeof newListingSchema>;

/** The whole of a listing after an edit. Unlike a new one, it may be out of stock. */
export const editedListingSchema = z.discriminatedUnion(
  'type',
  [
    common.extend({ type: z.literal('sale'), price: priceSchema, quantity: quantityFrom(0) }),
    common.extend({ type: z.enum(['trade', 'free']), quantity: quantityFrom(0) }),
    auction,
  ],
  TYPE_PROBLEM,
);
