import { z } from 'zod';

import { exactText } from './fields';

const MAX_PAGE_SIZE = 50;
const SIZE_PROBLEM = `Ask for 1 to ${MAX_PAGE_SIZE} items.`;

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number<number>(SIZE_PROBLEM)
    .int(SIZE_PROBLEM)
    .min(1, SIZE_PROBLEM)
    .max(MAX_PAGE_SIZE, SIZE_PROBLEM)
    .default(20),
  cursor: exactText(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
