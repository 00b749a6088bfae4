import pg from 'pg';

import { Outage } from '../outage';

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}

export function sqlState(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

export const DEADLOCK = '40P01';
export const MISSING_REFERENCE = '23503';
export const DISK_FULL = '53100';

// Lost or timed-out connections, too many connections, a shutdown or start-up, and a primary that became read-only.
const OUT_OF_REACH = /^(08|53300|57P|25006|25P03)/;

/** An error that the database did not send itself means that it could not be reached. */
export function rethrowDriverError(error: unknown): never {
  const state = sqlState(error);
  if (state !== undefined && !OUT_OF_REACH.test(state)) throw error;
  throw new Outage('The database is out of reach', { cause: error });
}
