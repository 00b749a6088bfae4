import { mayJoin } from '@social-commerce/domain/age/policy';
import { sql } from 'kysely';

import type { Viewer } from '../access/viewer';
import { endSignIns } from '../accounts/sign-ins';
import { callOffPurge } from '../deletion/schedule';
import { notify } from '../notifications/notify';
import { conflict } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { updateHolds } from '../promotions/holds';
import { lockAccount } from './accounts';
import { settleReports } from './decide';
import { endLiveBusiness } from './live-business';
import { logAction } from './log';

/** Their content needs no change: every read already leaves out a member who is not active. */
export async function suspend(tx: Tx, viewer: Viewer, id: string, reason: string): Promise<void> {
  const { status } = await lockAccount(tx, id);
  if (status !== 'active') {
    const state = status === 'deleting' ? 'being deleted' : 'suspended';
    throw conflict('wrong_state', `This account is already ${state}.`);
  }
  await tx.db
    .updateTable('users')
    .set({ status: 'suspended', push_token: null })
    .where('id', '=', id)
    .execute();
  await endSignIns(tx, id);
  await endLiveBusiness(tx, id);
  await updateHolds(tx, sql`owner_id = ${id}`);
  // Reports on their content stay open, since that content would come back with a reinstatement.
  const aboutThem = sql<boolean>`subject_id = ${id} and target_type in ('user', 'store') and status = 'open'`;
  await settleReports(tx, aboutThem, 'actioned');
  await logAction(tx, {
    moderatorId: viewer.id,
    action: 'suspend',
    targetType: 'user',
    targetId: id,
    reason,
  });
}

export async function reinstate(tx: Tx, viewer: Viewer, id: string, reason: string): Promise<void> {
  const account = await lockAccount(tx, id);
  if (account.status !== 'suspended') throw conflict('wrong_state', 'This account is not suspended.');
  if (!mayJoin(account.birth_date, tx.today)) {
    throw conflict('under_age', 'This member is under 13. If that is wrong, correct the birth date first.');
  }
  await callOffPurge(tx, account);
  await tx.db.updateTable('users').set({ status: 'active' }).where('id', '=', id).execute();
  await updateHolds(tx, sql`owner_id = ${id}`);
  tx.emit({ type: 'access.changed', userId: id });
  await notify(tx, [
    {
      userId: id,
      kind: 'account',
      title: 'Your account is open again',
      body: 'Your posts and listings are back. Cancelled auctions, bids and orders are not.',
      target: { type: 'user', id },
    },
  ]);
  await logAction(tx, {
    moderatorId: viewer.id,
    action: 'reinstate',
    targetType: 'user',
    targetId: id,
    reason,
  });
}
