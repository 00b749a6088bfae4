import type { CalendarDate } from '@social-commerce/domain/age/calendar';

import type { Context } from './context';
import { DEADLOCK, sqlState } from './database/errors';
import type { Db } from './database/tables';
import type { BusEvent } from './events/events';

/** One open transaction. Inside it, query only through `db`: the embedded database has one connection. */
export interface Tx {
  db: Db;
  /** When the transaction began. */
  now: Date;
  today: CalendarDate;
  /** Published after the commit, and never if it fails. */
  emit(event: BusEvent): void;
}

const MAX_TRIES = 3;

/** `work` runs again after a deadlock, so it must have no effect outside the transaction. */
export async function transact<Result>(context: Context, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    const events: BusEvent[] = [];
    try {
      const result = await context.db.transaction().execute((db) => {
        const now = context.clock();
        return work({
          db,
          now,
          today: context.localTime(now).date,
          emit: (event) => void events.push(event),
        });
      });
      for (const event of events) context.bus.publish(event);
      return result;
    } catch (error) {
      if (tries === MAX_TRIES || sqlState(error) !== DEADLOCK) throw error;
    }
  }
}
