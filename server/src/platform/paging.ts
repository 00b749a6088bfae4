import { idSchema } from '@social-commerce/domain/api/fields';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { invalid } from './http/failure';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'This is not a cursor from this list. Start from the first page.');
  }
}

/** A time in a cursor, in milliseconds, within the years that a database accepts. */
export const cursorTimeSchema = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0))
  .transform((time) => new Date(time));

const timePositionSchema = z.tuple([cursorTimeSchema, idSchema]);

interface TimeOrder {
  /** Column references, such as `posts.created_at` and `posts.id`. */
  time: string;
  id: string;
  direction?: 'asc' | 'desc';
}

/** The rows that come after a cursor, or all of them without one. */
export function beyondCursor(
  { time, id, direction = 'desc' }: TimeOrder,
  cursor: string | undefined,
): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [lastTime, lastId] = decodeCursor(cursor, timePositionSchema);
  const beyond = sql.raw(direction === 'desc' ? '<' : '>');
  return sql`(${sql.ref(time)}, ${sql.ref(id)}) ${beyond} (${lastTime}, ${lastId})`;
}

/** One page of a query, newest first unless told otherwise. A row comparison lets an index serve it. */
export async function pageByTime<Schema, From extends keyof Schema, Row, Item>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { time, id, direction = 'desc' }: TimeOrder,
  { limit, cursor }: PageQuery,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  let page = query
    .select([sql.ref(time).as('cursor_time'), sql.ref(id).as('cursor_id')])
    .orderBy(sql.ref(time), direction)
    .orderBy(sql.ref(id), direction)
    .limit(limit + 1);
  if (cursor) page = page.where(beyondCursor({ time, id, direction }, cursor));
  const rows = (await page.execute()) as (Row & { cursor_time: Date; cursor_id: string })[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? encodeCursor([last.cursor_time.getTime(), last.cursor_id]) : null,
  };
}
