import { formatMoney, toAmount } from '@social-commerce/domain/money/amount';
import { sql } from 'kysely';

import { notify, type Notice } from '../notifications/notify';
import { placeWinningOrders } from '../orders/place';
import type { Context } from '../platform/context';
import { PREPARED } from '../platform/database/prepared';
import type { Db } from '../platform/database/tables';
import { transact, type Tx } from '../platform/transaction';
import { bidQueue } from './bid-queue';
import { selectAuctions, stateFrame, type Auction } from './queries';

const MAX_CLOSED_A_COMMIT = 200;

/** Written out so that it matches the partial index. An auction under review does not close. */
function selectDue(db: Db, now: Date): ReturnType<typeof selectAuctions> {
  return selectAuctions(db)
    .where(sql<boolean>`status = 'active' and not hidden and auction_ends_at <= ${now}`)
    .orderBy('auction_ends_at');
}

function noticesOf({ id, title, currency, seller_id, high_bid, high_bidder_id }: Auction): Notice[] {
  const about = { target: { type: 'listing', id }, listingId: id } as const;
  if (high_bid === null || high_bidder_id === null) {
    return [
      {
        ...about,
        userId: seller_id,
        kind: 'auction_unsold',
        title: 'Your auction ended unsold',
        body: title,
      },
    ];
  }
  const body = `${title} for ${formatMoney(toAmount(high_bid), currency)}`;
  return [
    { ...about, userId: high_bidder_id, kind: 'auction_won', title: 'You won', body },
    { ...about, userId: seller_id, kind: 'auction_sold', title: 'Your auction sold', body },
  ];
}

async function closeBatch(tx: Tx, until: Date): Promise<number> {
  // A locked row is taking a bid, which may extend it. The next run looks again.
  const due = await selectDue(tx.db, until)
    .limit(MAX_CLOSED_A_COMMIT)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (due.length === 0) return 0;
  const closed = await tx.db
    .updateTable('listings')
    .set({ status: 'ended', version: sql`version + 1` })
    .where(
      'id',
      'in',
      due.map((auction) => auction.id),
    )
    .returningAll()
    .$castTo<Auction>()
    .execute();
  const sold = closed.filter((auction) => auction.high_bidder_id !== null);
  if (sold.length > 0) await placeWinningOrders(tx, sold);
  await notify(tx, closed.flatMap(noticesOf));
  for (const auction of closed) tx.emit(stateFrame(auction));
  for (const userId of new Set(closed.map((auction) => auction.seller_id))) {
    tx.emit({ type: 'data.changed', userId, topics: ['listings'] });
  }
  return closed.length;
}

export async function closeDueAuctions(context: Context): Promise<void> {
  // A bid that came in time may still be waiting behind another auction's commit.
  const until = bidQueue(context).decidedUntil();
  // Most runs find nothing, and need no transaction.
  const first = await selectDue(context.db, until).limit(1).modifyEnd(PREPARED).executeTakeFirst();
  let more = first !== undefined;
  while (more) more = (await transact(context, (tx) => closeBatch(tx, until))) === MAX_CLOSED_A_COMMIT;
}
