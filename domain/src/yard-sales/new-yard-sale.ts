import { z } from 'zod';

import { clientIdSchema } from '../api/fields';
import { listingFields } from '../listings/new-listing';
import { mediaUrlSchema } from '../media/schemas';
import { priceSchema } from '../money/amount';

export const MAX_LOTS = 30;

const DAY_MS = 86_400_000;
const LOT_GAP_MS = 60_000;

const lotSchema = z.object({
  title: listingFields.title,
  startBid: priceSchema,
  photoUrl: mediaUrlSchema.nullish(),
});

export const newYardSaleSchema = z.object({
  lots: z
    .array(lotSchema, 'Add at least one lot.')
    .min(1, 'Add at least one lot.')
    .max(MAX_LOTS, `A yard sale holds up to ${MAX_LOTS} lots.`),
  auctionDays: listingFields.auctionDays,
  deliveryOptions: listingFields.deliveryOptions,
  location: listingFields.location.optional(),
  clientId: clientIdSchema,
});
export type NewYardSale = z.output<typeof newYardSaleSchema>;

/** When the lot at `index` closes, unless a late bid extends it. */
export function lotEndMs(publishedAtMs: number, auctionDays: number, index: number): number {
  return publishedAtMs + auctionDays * DAY_MS + index * LOT_GAP_MS;
}
