import { z } from 'zod';

import { idSchema } from '../api/fields';
import { publicAuctionSchema } from './schemas';

export const auctionClientFrames = [
  z.object({ type: z.literal('auction.watch'), listingId: idSchema }),
  z.object({ type: z.literal('auction.unwatch'), listingId: idSchema.optional() }),
] as const;

export const auctionServerFrames = [
  publicAuctionSchema.extend({ type: z.literal('auction.bid'), listingId: idSchema }),
] as const;
