import { MAX_CENTS } from '@social-commerce/domain/money/amount';
import type { Filters, Sort } from '@social-commerce/domain/search/filters';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

import type { Condition } from '../access/members';
import { cursorTimeSchema } from '../platform/paging';

/** How one sort reads `search_entries`. An index gives the rows in this order. */
export interface Ordering {
  key: RawBuilder<unknown>;
  /** Checks the key in a cursor. */
  keySchema: z.ZodType<number | Date>;
  descending: boolean;
  /** Which entries have such a key. */
  applies: Condition;
  /** The key is unique by itself, and its index can't order by anything more. */
  unique?: boolean;
}

export function isByPrice(sort: Sort): boolean {
  return sort === 'price' || sort === 'price_desc';
}

export function orderingOf(sort: Sort, { lat, lng }: Filters): Ordering {
  switch (sort) {
    case 'newest':
      return { key: sql`created_at`, keySchema: cursorTimeSchema, descending: true, applies: sql`true` };
    case 'ending':
      return {
        key: sql`ends_at`,
        keySchema: cursorTimeSchema,
        descending: false,
        applies: sql`ends_at is not null`,
      };
    case 'nearest':
      return {
        key: sql`(spot <-> mercator(${lat}, ${lng}))`,
        keySchema: z.number().min(0),
        descending: false,
        applies: sql`spot is not null`,
        unique: true,
      };
    case 'price':
    case 'price_desc':
      return {
        key: sql`price`,
        keySchema: z.int().min(0).max(MAX_CENTS),
        descending: sort === 'price_desc',
        applies: sql`true`,
      };
  }
}
