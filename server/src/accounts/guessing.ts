import { createHmac } from 'node:crypto';

import { sql } from 'kysely';

import { after, MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import { tooOften } from '../platform/http/failure';

const WINDOW_MS = 15 * MINUTE;

interface GuessLimit {
  key: string;
  maxFailures: number;
}

export function accountLimit(email: string): GuessLimit {
  return { key: `account ${email}`, maxFailures: 10 };
}

/** Apart from sign-in's, since someone who forgot their password has often used those tries up. */
export function resetLimit(email: string): GuessLimit {
  return { key: `reset ${email}`, maxFailures: 10 };
}

/** Generous, because a mobile carrier puts many people behind one address. */
export function addressLimit(address: string): GuessLimit {
  return { key: `address ${address}`, maxFailures: 100 };
}

/**
 * Runs a check of a secret unless it has failed too often. Counts live in the database, so they hold across
 * processes, and each try is counted before it runs, so parallel tries can't slip past.
 */
export async function limitGuesses(
  context: Context,
  limits: GuessLimit[],
  check: () => Promise<boolean>,
): Promise<boolean> {
  if (context.settings.RATE_LIMITS === 'off') return check();
  const now = context.clock();
  const counted: string[] = [];
  for (const { key, maxFailures } of limits) {
    const keyHash = createHmac('sha256', context.secret).update(`guess ${key}`).digest('base64url');
    const count = await context.db
      .insertInto('attempt_counts')
      .values({ key_hash: keyHash, attempts: 1, resets_at: after(now, WINDOW_MS) })
      .onConflict((conflict) =>
        conflict.column('key_hash').doUpdateSet({
          attempts: sql`case when attempt_counts.resets_at <= ${now} then 1 else attempt_counts.attempts + 1 end`,
          resets_at: sql`case when attempt_counts.resets_at <= ${now} then excluded.resets_at else attempt_counts.resets_at end`,
        }),
      )
      .returning(['attempts', 'resets_at'])
      .executeTakeFirstOrThrow();
    counted.push(keyHash);
    if (count.attempts > maxFailures) {
      await uncount(context.db, counted);
      throw tooOften(count.resets_at.getTime() - now.getTime());
    }
  }
  const passed = await check();
  if (passed) await uncount(context.db, counted);
  return passed;
}

async function uncount(db: Db, keyHashes: string[]): Promise<void> {
  for (const keyHash of keyHashes) {
    await db
      .updateTable('attempt_counts')
      .set({ attempts: sql`greatest(attempts - 1, 0)` })
      .where('key_hash', '=', keyHash)
      .execute();
  }
}

export async function sweepGuessCounts(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('attempt_counts').where('resets_at', '<=', now).execute();
}
