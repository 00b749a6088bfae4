import { sql } from 'kysely';

const MARK = '/* prepared */';

/**
 * End a query with this (`.modifyEnd(PREPARED)`) to have each connection keep its plan. It suits hot
 * queries whose text has few variants and whose best plan doesn't depend on the values; never a search.
 */
export const PREPARED = sql.raw(MARK);

const statementNames = new Map<string, string>();

export function statementName(text: string): string | undefined {
  if (!text.endsWith(MARK)) return undefined;
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}
