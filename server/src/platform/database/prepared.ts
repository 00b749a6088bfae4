import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient } from 'pg';

import { rethrowDriverError } from './errors';

const MARK = '/* prepared */';

/**
 * End a query with this (`.modifyEnd(PREPARED)`) to have it planned once per connection. It suits hot
 * queries whose text has few variants and whose best plan doesn't depend on the values; never a search.
 */
export const PREPARED = sql.raw(MARK);

const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!text.endsWith(MARK)) return undefined;
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

/** The pool as Kysely needs it, with marked queries sent as named statements. */
export function withPreparedStatements(pool: Pool): PostgresPool {
  const clients = new WeakMap<PoolClient, PostgresPoolClient>();
  return {
    end: () => pool.end(),
    connect: async () => {
      const client = await pool.connect().catch(rethrowDriverError);
      const named =
        clients.get(client) ??
        ({
          query: (text: string, values: unknown[]) =>
            client.query({ text, values, name: statementName(text) }).catch(rethrowDriverError),
          release: () => client.release(),
        } as unknown as PostgresPoolClient);
      clients.set(client, named);
      return named;
    },
  };
}
