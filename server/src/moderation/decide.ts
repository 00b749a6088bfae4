import { wasUpheld, type Case, type CaseDecision } from '@social-commerce/domain/moderation/schemas';
import { canBeHidden, type ReportTarget } from '@social-commerce/domain/reports/schemas';
import { sql } from 'kysely';

import type { Condition } from '../access/members';
import type { Viewer } from '../access/viewer';
import { cancelAuction } from '../auctions/interventions';
import { notify } from '../notifications/notify';
import { cancelPlacedFor } from '../orders/cancel';
import { conflict } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { stopByModerator } from '../promotions/ending';
import { setHidden, type HideableType } from '../reports/hiding';
import { lockTarget } from '../reports/targets';
import { listingChanged } from '../search/listing-changed';
import { loadCase } from './cases';
import { AUCTION_STOPPED, endSecondChances } from './live-business';
import { logAction } from './log';

export async function settleReports(
  tx: Tx,
  which: Condition,
  status: 'actioned' | 'dismissed',
): Promise<void> {
  await tx.db.updateTable('reports').set({ status, settled_at: tx.now }).where(which).execute();
}

async function tellAuthor(
  tx: Tx,
  { targetType: type, targetId, subject }: Case,
  title: string,
  body: string,
): Promise<void> {
  if (!subject) return;
  const hasScreen = type !== 'comment' && type !== 'message';
  const target = hasScreen ? { type, id: targetId } : { type: 'user' as const, id: subject.id };
  await notify(tx, [
    { userId: subject.id, kind: 'account', title, body, target, collapseKey: `hidden:${targetId}` },
  ]);
}

async function hide(tx: Tx, reported: Case, type: HideableType, reason: string): Promise<void> {
  const id = reported.targetId;
  // With none open, the moderator is reversing a dismissal.
  await settleReports(tx, sql`target_id = ${id} and status = ${reported.status}`, 'actioned');
  await setHidden(tx, type, id, true);
  if (type === 'listing') {
    await cancelAuction(tx, id, AUCTION_STOPPED);
    await endSecondChances(tx, sql`listings.id = ${id}`);
    await cancelPlacedFor(tx, id, { by: 'moderator', reason: 'The listing was taken down after a report.' });
  }
  // The reason for hiding a group is for its admins, not for those who advertise their posts in it.
  await stopByModerator(tx, id, type === 'group' ? 'Its group was hidden.' : reason);
  if (type !== 'promotion') await tellAuthor(tx, reported, `A moderator hid your ${type}`, reason);
}

async function restore(tx: Tx, reported: Case, type: HideableType): Promise<void> {
  await settleReports(tx, sql`target_id = ${reported.targetId}`, 'dismissed');
  await setHidden(tx, type, reported.targetId, false);
  if (type === 'listing') await listingChanged(tx, reported.targetId);
  await tellAuthor(
    tx,
    reported,
    `Your ${type} is no longer hidden`,
    'A moderator found nothing wrong with it.',
  );
}

export async function decideCase(
  tx: Tx,
  viewer: Viewer,
  target: ReportTarget,
  { decision, reason }: { decision: CaseDecision; reason: string },
): Promise<Case> {
  const { targetType: type, targetId } = target;
  await lockTarget(tx, targetId);
  const reported = await loadCase(tx.db, viewer, target);
  if (!reported.decisions.includes(decision)) {
    throw conflict(
      'wrong_state',
      `You can't ${decision} this now. Another moderator may have decided already.`,
    );
  }
  // Dismissing a late report must not undo an earlier decision to hide.
  const restores = reported.content?.hidden && (decision === 'restore' || !wasUpheld(reported));
  if (canBeHidden(type) && decision === 'hide') await hide(tx, reported, type, reason);
  else if (canBeHidden(type) && restores) await restore(tx, reported, type);
  else await settleReports(tx, sql`target_id = ${targetId} and status = 'open'`, 'dismissed');
  await logAction(tx, { moderatorId: viewer.id, action: decision, ...target, reason });
  return loadCase(tx.db, viewer, target);
}
