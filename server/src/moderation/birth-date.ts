import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import { isTeen, mayJoin, UNDER_AGE_MESSAGE } from '@social-commerce/domain/age/policy';
import { PURGE_AFTER_DAYS } from '@social-commerce/domain/deletion/terms';
import { topicSchema } from '@social-commerce/domain/socket/topics';
import { sql } from 'kysely';

import type { Viewer } from '../access/viewer';
import { callOffPurge, schedulePurge } from '../deletion/schedule';
import { notify } from '../notifications/notify';
import { invalid } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { lockAccount } from './accounts';
import { settleReports } from './decide';
import { logAction } from './log';
import { suspend } from './suspension';
import { applyTeenRules } from './teen-rules';

const NOW_A_TEEN =
  'The rules for under-18s now apply. Auctions, deliveries and adult goods were stopped. ' +
  'Your listings need a public meeting place, and your followers may need your approval.';

const TOO_YOUNG = `${UNDER_AGE_MESSAGE} This account and its data are erased after ${PURGE_AFTER_DAYS} days.`;

export async function correctBirthDate(
  tx: Tx,
  viewer: Viewer,
  id: string,
  { birthDate, reason }: { birthDate: CalendarDate; reason: string },
): Promise<void> {
  if (birthDate > tx.today) throw invalid('birthDate', "A birth date can't be in the future.");
  const before = await lockAccount(tx, id);
  if (birthDate === before.birth_date)
    throw invalid('birthDate', 'This is the birth date on record already.');
  await tx.db.updateTable('users').set({ birth_date: birthDate }).where('id', '=', id).execute();
  const becameTeen = isTeen(birthDate, tx.today) && !isTeen(before.birth_date, tx.today);
  if (becameTeen) await applyTeenRules(tx, before);

  await settleReports(tx, sql`target_id = ${id} and reason = 'under_13' and status = 'open'`, 'actioned');
  const action = 'correct_birth_date';
  await logAction(tx, { moderatorId: viewer.id, action, targetType: 'user', targetId: id, reason });
  await notify(tx, [
    {
      userId: id,
      kind: 'account',
      title: 'A moderator corrected your date of birth',
      body: becameTeen ? NOW_A_TEEN : reason,
      target: { type: isTeen(birthDate, tx.today) ? 'protections' : 'user', id },
    },
  ]);
  tx.emit({ type: 'access.changed', userId: id });
  tx.emit({ type: 'data.changed', userId: id, topics: topicSchema.options });
  if (mayJoin(birthDate, tx.today)) return callOffPurge(tx, before);
  // It waits for the purge as a suspended account, so that a mistyped year can be put right.
  if (before.status === 'active') await suspend(tx, viewer, id, TOO_YOUNG);
  await schedulePurge(tx, id);
}
