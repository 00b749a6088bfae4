import { z } from 'zod';

import { clientIdSchema, plainText, requiredText } from '../api/fields';
import { mediaUrlSchema } from '../media/schemas';
import { priceSchema } from '../money/amount';
import { categorySchema, deliverySchema } from './kinds';
import { pinSchema } from './pin';

export const MAX_LISTING_PHOTOS = 8;
export const MAX_QUANTITY = 1_000_000;
export const AUCTION_DAYS = [1, 3, 5, 7] as const;

const QUANTITY_PROBLEM = 'Enter a whole number from 1 to 1,000,000.';

const common = z.object({
  title: requiredText(80, 'Give it a title.'),
  description: plainText(5000).default(''),
  category: categorySchema,
  photoUrls: z
    .array(mediaUrlSchema)
    .max(MAX_LISTING_PHOTOS, `Add at most ${MAX_LISTING_PHOTOS} photos.`)
    .default([]),
  deliveryOptions: z
    .array(deliverySchema, 'Choose how the buyer gets it.')
    .min(1, 'Choose how the buyer gets it.'),
  quantity: z.int(QUANTITY_PROBLEM).min(1, QUANTITY_PROBLEM).max(MAX_QUANTITY, QUANTITY_PROBLEM).default(1),
  location: pinSchema.nullish(),
  clientId: clientIdSchema,
});

export const newListingSchema = z.discriminatedUnion(
  'type',
  [
    common.extend({ type: z.literal('sale'), price: priceSchema }),
    common.extend({ type: z.enum(['trade', 'free']) }),
    common.extend({
      type: z.literal('auction'),
      quantity: z.literal(1, 'An auction sells one lot.').default(1),
      startBid: priceSchema,
      // Refused rather than ignored, so that no seller believes in a price that isn't there.
      buyNowPrice: z.null("Buy now isn't available yet.").optional(),
      auctionDays: z.literal(AUCTION_DAYS, 'An auction runs for 1, 3, 5 or 7 days.'),
    }),
  ],
  'Choose sale, trade, auction or free.',
);
export type NewListing = z.output<typeof newListingSchema>;
