import type { ReportTargetType } from '@social-commerce/domain/reports/schemas';
import type { Topic } from '@social-commerce/domain/socket/topics';
import { sql } from 'kysely';

import { pauseAuction, resumeAuction } from '../auctions/interventions';
import { refreshBidders } from '../auctions/notices';
import { loadBids } from '../auctions/queries';
import { threadNoticeKey } from '../chat/unread';
import { withdrawNotice } from '../notifications/notify';
import type { Tx } from '../platform/transaction';
import { hiddenWith } from '../promotions/ending';
import { updateHolds } from '../promotions/holds';
import { TARGETS } from './targets';

export type HideableType = Exclude<ReportTargetType, 'user' | 'store'>;

const STALE: Record<HideableType, Topic[]> = {
  post: ['posts'],
  comment: ['comments', 'posts', 'reels'],
  reel: ['reels'],
  listing: ['listings', 'auctions', 'stores'],
  group: ['groups', 'posts'],
  message: ['messages', 'threads', 'notifications'],
  promotion: ['promotions'],
};

async function holdAuction(tx: Tx, id: string, hidden: boolean): Promise<void> {
  await (hidden ? pauseAuction : resumeAuction)(tx, id);
  const bidderIds = (await loadBids(tx.db, id)).map((bid) => bid.bidder_id);
  refreshBidders(tx, bidderIds);
}

/** The recipient's notification may quote the message, and their unread count includes it. */
async function tellRecipient(tx: Tx, messageId: string): Promise<void> {
  const side = await tx.db
    .selectFrom('messages')
    .innerJoin('thread_sides', 'thread_sides.thread_id', 'messages.thread_id')
    .select(['thread_sides.user_id', 'thread_sides.thread_id'])
    .where('messages.id', '=', messageId)
    .whereRef('thread_sides.peer_id', '=', 'messages.sender_id')
    .executeTakeFirstOrThrow();
  await withdrawNotice(tx, side.user_id, threadNoticeKey(side.thread_id));
  tx.emit({ type: 'thread.unread', userId: side.user_id, threadId: side.thread_id });
}

/** Hides or shows content, and tells the open apps of its author and its reporters. */
export async function setHidden(tx: Tx, type: HideableType, id: string, hidden: boolean): Promise<void> {
  if (type === 'listing') await holdAuction(tx, id, hidden);
  const { rows } = await sql`
    update ${sql.table(TARGETS[type].table)} set hidden = ${hidden} where id = ${id} returning id`.execute(
    tx.db,
  );
  if (rows.length === 0) return;
  if (type === 'message' && hidden) await tellRecipient(tx, id);
  await updateHolds(tx, hiddenWith(id));

  const reports = await tx.db
    .selectFrom('reports')
    .select(['reporter_id', 'subject_id'])
    .where('target_id', '=', id)
    .execute();
  for (const userId of new Set(reports.flatMap((report) => [report.reporter_id, report.subject_id]))) {
    if (userId) tx.emit({ type: 'data.changed', userId, topics: [...STALE[type], 'moderation'] });
  }
}
