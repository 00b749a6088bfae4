import { z } from 'zod';

/** The parts of a seller's own listings. `ending` is the auctions among `active` that close within a day. */
export const shelfSchema = z.enum(['active', 'ending', 'sold_out', 'ended']);
export type Shelf = z.output<typeof shelfSchema>;
