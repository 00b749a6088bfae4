import { isFlagged } from '@social-commerce/domain/goods/flag';
import { sql } from 'kysely';
import { HOUR } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Job } from '../platform/jobs';
import { transact, type Tx } from '../platform/transaction';

const BATCH = 1000;

/** Returns how many it read. */
async function checkBatch({ db }: Tx): Promise<number> {
  const rows = await db
    .selectFrom('listings')
    .select(['id', 'category', 'title', 'description'])
    .where(sql<boolean>`not text_checked`)
    .limit(BATCH)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  const flaggedIds = rows
    .filter(({ category, title, description }) => isFlagged({ category, texts: [title, description] }))
    .map((row) => row.id);
  await sql`
    update listings set text_checked = true, flagged = flagged or id = any(${flaggedIds}::uuid[])
    where id = any(${rows.map((row) => row.id)}::uuid[])`.execute(db);
  return rows.length;
}

/** Reads the listings that predate the word lists, which a migration can't do in SQL. */
export function checkOldText(context: Context): Job {
  return {
    name: 'check-listing-text',
    everyMs: HOUR,
    async run(): Promise<void> {
      while ((await transact(context, checkBatch)) === BATCH);
    },
  };
}
