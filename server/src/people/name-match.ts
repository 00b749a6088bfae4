import { sql, type Expression } from 'kysely';

import type { Condition } from '../access/members';

/** The words of a search, without the @ that people put before a handle, or marks that would match every name. */
export function wordsOf(search = ''): string[] {
  return search.split(/[\s@]+/u).filter((word) => /[^\p{M}'’]/u.test(word));
}

/** Each word occurs in `folded`, whatever its case, accents and apostrophes. No character is a wildcard. */
export function containsWords(folded: Expression<string>, words: string[]): Condition {
  const each = words.map((word) => sql`strpos(${folded}, fold_name(${word})) > 0`);
  return sql`(${sql.join([sql`true`, ...each], sql` and `)})`;
}
