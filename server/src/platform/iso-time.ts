import { sql, type RawBuilder } from 'kysely';

/** A column's time as `toISOString` spells it, which spares a list making a `Date` of each and back. */
export function isoTime(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
