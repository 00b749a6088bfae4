import { sql, type Expression } from 'kysely';

import type { Condition } from '../access/members';
import type { Db } from '../platform/database/tables';

/** The words of a search, without the @ that people put before a handle, or marks that would match every name. */
export function wordsOf(search = ''): string[] {
  return search.split(/[\s@]+/u).filter((word) => /[^\p{M}'’]/u.test(word));
}

/** Each word occurs in `folded`, whatever its case, accents and apostrophes. No character is a wildcard. */
export function containsWords(folded: Expression<string>, words: string[]): Condition {
  const each = words.map((word) => sql`strpos(${folded}, fold_name(${word})) > 0`);
  return sql`(${sql.join([sql`true`, ...each], sql` and `)})`;
}

const TRIGRAM_LENGTH = 3;
/** With this many candidates, reading all members is as quick as fetching each. */
const TOO_MANY_CANDIDATES = 3000;

/** Of the member in `users`. The index of trigrams narrows the search, unless its words are short or common. */
export async function namedBy(db: Db, words: string[]): Promise<Condition> {
  const contains = containsWords(sql`users.folded_name || ' ' || users.handle`, words);
  const wanted = words
    .filter((word) => word.length >= TRIGRAM_LENGTH)
    .map((word) => sql`trigrams(fold_name(${word}))`);
  if (wanted.length === 0) return contains;
  const { ids } = await db
    .selectNoFrom(
      sql<string[]>`members_with(${sql.join(wanted, sql` || `)}, ${TOO_MANY_CANDIDATES})`.as('ids'),
    )
    .executeTakeFirstOrThrow();
  return ids.length < TOO_MANY_CANDIDATES ? sql`(users.id = any(${ids}::uuid[]) and ${contains})` : contains;
}
