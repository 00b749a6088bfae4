import { idSchema } from '@social-commerce/domain/api/fields';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import type { Viewer } from '../access/viewer';
import type { Db } from './database/tables';
import { invalid } from './http/failure';
import { isoTime } from './iso-time';
import { readTemplate, type Values } from './read-template';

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

/** The last row of the page before. The first page has neither field. */
export type Position = { lastTime?: Date; lastId?: string };

interface CursorColumns {
  cursor_time: string;
  cursor_id: string;
}

function positionOf(cursor: string | undefined): Position {
  if (!cursor) return {};
  const [lastTime, lastId] = decodeCursor(cursor, timePositionSchema);
  return { lastTime, lastId };
}

/** The rows that come after a position. A row comparison lets an index serve it. */
export function beyond(
  { time, id, direction = 'desc' }: TimeOrder,
  { lastTime, lastId }: Position,
): RawBuilder<boolean> {
  if (!lastId) return sql`true`;
  const past = sql.raw(direction === 'desc' ? '<' : '>');
  // Given a time that it can see, the database would plan a prepared statement afresh for each page.
  return sql`(${sql.ref(time)}, ${sql.ref(id)}) ${past} ((select ${lastTime}::timestamptz), ${lastId})`;
}

/** One row more than the page, which tells whether there is another. */
function selectPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  order: TimeOrder,
  position: Position,
  limit: number,
): SelectQueryBuilder<Schema, From, Row & CursorColumns> {
  const { time, id, direction = 'desc' } = order;
  return query
    .select([isoTime(time).as('cursor_time'), sql.ref(id).as('cursor_id')])
    .where(beyond(order, position))
    .orderBy(sql.ref(time), direction)
    .orderBy(sql.ref(id), direction)
    .limit(sql.lit(limit + 1)) as SelectQueryBuilder<Schema, From, Row & CursorColumns>;
}

function toPage<Row, Item>(
  rows: (Row & CursorColumns)[],
  limit: number,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? encodeCursor([Date.parse(last.cursor_time), last.cursor_id]) : null,
  };
}

/** One page of a query, newest first unless told otherwise. */
export async function pageByTime<Schema, From extends keyof Schema, Row, Item>(
  query: SelectQueryBuilder<Schema, From, Row>,
  order: TimeOrder,
  { limit, cursor }: PageQuery,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  return toPage(await selectPage(query, order, positionOf(cursor), limit).execute(), limit, present);
}

/** `pageByTime` for a hot list. `build` follows the rules of `readTemplate`. */
export function pageTemplate<Given extends Values, Schema, From extends keyof Schema, Row, Item>(
  order: TimeOrder,
  build: (
    db: Db,
    viewer: Viewer,
    values: Given,
    page: Position & { limit: number },
  ) => SelectQueryBuilder<Schema, From, Row>,
  present: (row: Row, viewer: Viewer) => Item,
): (db: Db, viewer: Viewer, values: Given, page: PageQuery) => Promise<Page<Item>> {
  const read = readTemplate((db, viewer, values: Given & Position, limit: number) =>
    selectPage(build(db, viewer, values, { ...values, limit }), order, values, limit),
  );
  return async (db, viewer, values, { limit, cursor }) =>
    toPage(await read(db, viewer, { ...values, ...positionOf(cursor) }, limit), limit, (row: Row) =>
      present(row, viewer),
    );
}
