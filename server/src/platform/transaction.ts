import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import type { RawBuilder } from 'kysely';

import type { Context } from './context';
import { DEADLOCK, sqlState } from './database/errors';
import type { Db } from './database/tables';
import type { BusEvent } from './events/events';

/** One open transaction. Inside it, query only through `db` or `send`: the embedded database has one connection. */
export interface Tx {
  db: Db;
  /** When the transaction began. */
  now: Date;
  today: CalendarDate;
  /** Published after the commit, and never if it fails. */
  emit(event: BusEvent): void;
  /**
   * Sends a statement without waiting for earlier answers, so that several, and the commit too, share a round trip.
   * They run in the order sent. Awaited or not, one that fails fails the transaction.
   */
  send<Row, Result = void>(statement: RawBuilder<Row>, read?: (rows: Row[]) => Result): Promise<Result>;
}

type Work<Result> = (tx: Tx) => Promise<Result>;

const MAX_TRIES = 3;

async function attempt<Result>(context: Context, work: Work<Result>): Promise<Result> {
  const events: BusEvent[] = [];
  const sent: Promise<unknown>[] = [];
  const result = await context.db
    .transaction()
    .execute(async (db) => {
      // Queries through `db` take turns on this connection.
      const connection = await db.getExecutor().provideConnection((held) => Promise.resolve(held));
      const now = context.clock();
      return work({
        db,
        now,
        today: context.localTime(now).date,
        emit: (event) => void events.push(event),
        send: <Row, Read>(statement: RawBuilder<Row>, read?: (rows: Row[]) => Read) => {
          const answer = connection.executeQuery<Row>(statement.compile(db)).then(({ rows }) => read?.(rows));
          answer.catch(() => {});
          sent.push(answer);
          return answer as Promise<Read>;
        },
      });
    })
    // If one of these failed, its error is the cause of any that followed.
    .finally(() => Promise.all(sent));
  for (const event of events) context.bus.publish(event);
  return result;
}

/** `work` runs again after a deadlock, so it must have no effect outside the transaction. */
export async function transact<Result>(context: Context, work: Work<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt(context, work);
    } catch (error) {
      if (tries === MAX_TRIES || sqlState(error) !== DEADLOCK) throw error;
    }
  }
}
