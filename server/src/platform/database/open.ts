import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { SECOND } from '../clock';
import type { Settings } from '../settings';
import { startEmbeddedDatabase } from './embedded';
import { migrate } from './migrate';
import { pipelined } from './pipeline';
import type { Db, Tables } from './tables';

export interface Database {
  db: Db;
  /** Null when the database is embedded. */
  serverUrl: string | null;
  close(): Promise<void>;
}

const types = new pg.TypeOverrides();
// Counts and sums stay far below 2^53, and a calendar date must not be read as an instant.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

const SERVER_POOL: pg.PoolConfig = {
  max: 10,
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
  // A machine that dies says no goodbye, and its open transaction would hold an auction's lock.
  idle_in_transaction_session_timeout: 15 * SECOND,
  // Compiling a plan takes longer than any of these queries.
  options: '-c jit=off',
};

/** Opens the database that the settings name, and brings its tables up to date. */
export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  const url = settings.DATABASE_URL;
  const serverUrl = url === undefined || url === 'memory' ? null : url;
  const embedded = serverUrl ? undefined : await startEmbeddedDatabase(url ? null : settings.DATA_DIR);
  const pool = new pg.Pool({
    types,
    pipeline: true,
    ...(embedded?.poolConfig ?? { connectionString: url, ...SERVER_POOL }),
  });
  // Without listeners, a dropped connection would end the process. Its query fails by itself.
  pool.on('error', (error) => log.warn({ err: error }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: pipelined(pool) }) });
  const close = async (): Promise<void> => {
    await db.destroy();
    await embedded?.stop();
  };
  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, serverUrl, close };
}
