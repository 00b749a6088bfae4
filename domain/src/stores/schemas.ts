import { z } from 'zod';
import { memberSummarySchema } from '../accounts/schemas';
import { idSchema, timestampSchema } from '../api/fields';
import { shelfSchema } from '../listings/shelves';
import { amountSchema } from '../money/amount';
import { sellerRecordSchema } from '../reviews/schemas';

export const storeSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  logoUrl: z.string().nullable(),
  description: z.string(),
  currency: z.string(),
});
export type Store = z.output<typeof storeSchema>;

export const storePageSchema = storeSchema.extend({
  owner: memberSummarySchema,
  record: sellerRecordSchema,
  createdAt: timestampSchema,
});
export type StorePage = z.output<typeof storePageSchema>;

export const SALES_WEEKS = 12;

export const storeOverviewSchema = z.object({
  ordersToAccept: z.int(),
  ordersToGetReady: z.int(),
  ordersToHandOver: z.int(),
  shelves: z.record(shelfSchema, z.int()),
  /** Orders completed in each of the last 12 spans of 7 days, oldest first. */
  weeks: z.array(z.object({ startsAt: timestampSchema, sales: z.int() })),
  /** What those orders came to, in each currency that they were made in. */
  takings: z.array(z.object({ currency: z.string(), amount: amountSchema })),
});
export type StoreOverview = z.output<typeof storeOverviewSchema>;
