import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';

import type { Viewer } from '../access/viewer';
import { PREPARED } from './database/prepared';
import type { Db } from './database/tables';

export type Values = Record<string, string | string[] | Date | undefined>;

interface Query<Row> {
  modifyEnd(modifier: typeof PREPARED): Compilable<Row>;
}

type Read<Given, Size, Row> = (db: Db, viewer: Viewer, values: Given, size: Size) => Promise<Row[]>;

/**
 * A hot read, whose SQL is built once and whose plan is kept: building it costs more than running it.
 * No rows are kept. `build` gets blanks in place of `values` and of the viewer's id and dates, so it may only
 * pass them to the query or ask whether they are there. The viewer's abilities and `size` are real.
 */
export function readTemplate<Given extends Values, Row, Size extends number | void = void>(
  build: (db: Db, viewer: Viewer, values: Given, size: Size) => Query<Row>,
): Read<Given, Size, Row> {
  const templates = new Map<string, CompiledQuery<Row>>();

  return async (db, viewer, values, size) => {
    const filled = new Map<unknown, unknown>();
    const blanks = <Fields extends Values>(prefix: string, fields: Fields): Fields => {
      const blanked: Values = {};
      for (const [name, value] of Object.entries(fields)) {
        if (value === undefined) continue;
        blanked[name] = prefix + name;
        filled.set(prefix + name, value);
      }
      return blanked as Fields;
    };
    const { id, signInId, adultsBornBy, ...standing } = viewer;
    const identity = blanks(':viewer.', { id, signInId, adultsBornBy });
    const given = blanks(':', values);

    const shape = JSON.stringify([standing, given, size]);
    let template = templates.get(shape);
    if (!template) {
      template = build(db, { ...standing, ...identity }, given, size)
        .modifyEnd(PREPARED)
        .compile();
      templates.set(shape, template);
    }
    const parameters = template.parameters.map((blank) => filled.get(blank) ?? blank);
    return (await db.executeQuery<Row>({ ...template, parameters })).rows;
  };
}

/** The subquery hides how many there are. If the database saw, it would plan afresh for each short list. */
export function amongIds(column: string, ids: readonly string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any((select ${ids}::uuid[])::uuid[])`;
}
