import type { Reminder } from '@social-commerce/domain/watchlist/endpoints';
import { REMINDER_LEAD_MS, REMINDER_TITLE } from '@social-commerce/domain/watchlist/reminder';
import { sql } from 'kysely';

import { listingOnOffer } from '../access/listings';
import type { Viewer } from '../access/viewer';
import { notify, type Notice } from '../notifications/notify';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import { transact, type Tx } from '../platform/transaction';

// iOS keeps 64 pending notifications an app.
const MAX_DEVICE_REMINDERS = 50;
const MAX_AUCTIONS_A_COMMIT = 200;

/** What the member's device schedules, so that it fires with the app closed. */
export async function upcomingReminders(db: Db, viewer: Viewer, now: Date): Promise<Reminder[]> {
  const rows = await db
    .selectFrom('listings')
    .select(['id', 'title', 'auction_ends_at'])
    .where(
      sql<boolean>`listings.id in (
        select listing_id from watchlist where user_id = ${viewer.id}
        union select listing_id from bids where bidder_id = ${viewer.id} and removed is null
      )`,
    )
    .where(listingOnOffer(viewer))
    .where('auction_ends_at', '>', now)
    .where(sql<boolean>`(select 'auction_ending' <> all (muted_kinds) from users where id = ${viewer.id})`)
    .orderBy('auction_ends_at')
    .limit(MAX_DEVICE_REMINDERS)
    .$narrowType<{ auction_ends_at: Date }>()
    .execute();
  return rows.map((row) => ({
    listingId: row.id,
    title: row.title,
    auctionEndsAt: row.auction_ends_at.toISOString(),
  }));
}

/** The primary key lets only one process claim an auction. */
async function claimEndingAuctions(tx: Tx): Promise<string[]> {
  const { rows } = await sql<{ listing_id: string }>`
    insert into reminded_auctions
    select id from listings
    where type = 'auction' and status = 'active' and not hidden
      and auction_ends_at > ${tx.now} and auction_ends_at <= ${after(tx.now, REMINDER_LEAD_MS)}
      and not exists (select from reminded_auctions where listing_id = listings.id)
    order by id limit ${MAX_AUCTIONS_A_COMMIT}
    on conflict do nothing
    returning listing_id`.execute(tx.db);
  return rows.map((row) => row.listing_id);
}

async function remindBatch(tx: Tx): Promise<number> {
  const ids = await claimEndingAuctions(tx);
  if (ids.length === 0) return 0;
  const { rows } = await sql<{ id: string; title: string; seller_id: string; user_id: string }>`
    select listings.id, listings.title, listings.seller_id, follower.user_id
    from listings, lateral (
      select user_id from watchlist where listing_id = listings.id
      union select bidder_id from bids where listing_id = listings.id and removed is null
    ) as follower
    where listings.id = any(${ids}::uuid[])`.execute(tx.db);
  const notices = rows.map(({ id, title, seller_id, user_id }): Notice => ({
    userId: user_id,
    kind: 'auction_ending',
    title: REMINDER_TITLE,
    body: title,
    target: { type: 'listing', id },
    actorId: seller_id,
    listingId: id,
    collapseKey: `ending:${id}`,
  }));
  await notify(tx, notices);
  return ids.length;
}

export async function remindOfEndingAuctions(context: Context): Promise<void> {
  // An auction that got its time back, after a pause or a removed bid, is announced again. A soft close never adds this much.
  const farOff = after(context.clock(), 2 * REMINDER_LEAD_MS);
  await sql`
    delete from reminded_auctions using listings
    where listings.id = listing_id and (listings.status <> 'active' or listings.auction_ends_at > ${farOff})`.execute(
    context.db,
  );
  let more = true;
  while (more) more = (await transact(context, remindBatch)) === MAX_AUCTIONS_A_COMMIT;
}
