import { isTeen } from '@social-commerce/domain/age/policy';

import type { Context } from '../../platform/context';
import { OperatorError } from '../../platform/settings';
import { transact } from '../../platform/transaction';
import { memberCommand } from './command';

function setModerator(context: Context, userId: string, isModerator: boolean): Promise<void> {
  return transact(context, async (tx) => {
    const member = await tx.db
      .updateTable('users')
      .set({ is_moderator: isModerator })
      .where('id', '=', userId)
      .returning(['status', 'birth_date'])
      .executeTakeFirstOrThrow();
    // The desk shows adult goods and strangers' messages.
    if (isModerator && (member.status !== 'active' || isTeen(member.birth_date, tx.today))) {
      throw new OperatorError('Only an active member who is 18 or over can be a moderator.');
    }
    tx.emit({ type: 'access.changed', userId });
    tx.emit({ type: 'data.changed', userId, topics: ['me'] });
  });
}

export const grantModerator = memberCommand('grant-moderator', async (context, { id, handle }) => {
  await setModerator(context, id, true);
  return `@${handle} is now a moderator.`;
});

export const revokeModerator = memberCommand('revoke-moderator', async (context, { id, handle }) => {
  await setModerator(context, id, false);
  return `@${handle} is no longer a moderator.`;
});
