import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { after, DAY, MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Job } from '../platform/jobs';
import { transact, type Tx } from '../platform/transaction';
import { incomingFolder } from './incoming';
import { keysOfUrl } from './urls';
import { uploadInUse } from './uses';

const KEEP_UNUSED_MS = 7 * DAY;
const BATCH = 200;

async function dropUnusedBatch(tx: Tx): Promise<number> {
  const due = await tx.db
    .selectFrom('uploads')
    .select('id')
    .where(sql`coalesce(seen_in_use_at, created_at)`, '<', after(tx.now, -KEEP_UNUSED_MS))
    .limit(BATCH)
    .forUpdate()
    .skipLocked()
    .execute();
  if (due.length === 0) return 0;
  const ids = due.map(({ id }) => id);
  // A statement of its own, so that it sees whatever was attached before the locks were taken.
  await tx.db
    .deleteFrom('uploads')
    .where('id', 'in', ids)
    .where(sql<boolean>`not ${uploadInUse}`)
    .execute();
  await tx.db.updateTable('uploads').set({ seen_in_use_at: tx.now }).where('id', 'in', ids).execute();
  return due.length;
}

/** Deleting an upload's row, in any way, lists its files as discarded. This removes them. */
export async function removeDiscardedMedia({ db, media, clock }: Context): Promise<void> {
  for (;;) {
    const due = await db
      .selectFrom('discarded_media')
      .select('url')
      .where('keep_until', '<=', clock())
      .limit(BATCH)
      .execute();
    if (due.length === 0) return;
    const urls = due.map(({ url }) => url);
    await media.remove(urls.flatMap(keysOfUrl));
    await db.deleteFrom('discarded_media').where('url', 'in', urls).execute();
  }
}

/** A killed process leaves the files that it was receiving. */
async function removeAbandonedFiles(context: Context): Promise<void> {
  const incoming = await incomingFolder(context);
  for (const name of await readdir(incoming)) {
    const folder = path.join(incoming, name);
    // An upload that finishes meanwhile takes its folder away.
    const details = await stat(folder).catch(() => undefined);
    if (details && details.mtime < after(context.clock(), -DAY))
      await rm(folder, { recursive: true, force: true });
  }
}

export function mediaSweepJob(context: Context): Job {
  return {
    name: 'sweep media',
    everyMs: MINUTE,
    run: async () => {
      while ((await transact(context, dropUnusedBatch)) === BATCH);
      await removeAbandonedFiles(context);
      await removeDiscardedMedia(context);
    },
  };
}
