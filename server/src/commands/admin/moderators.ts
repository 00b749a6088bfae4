import type { Context } from '../../platform/context';
import { transact } from '../../platform/transaction';
import { memberCommand } from './command';

function setModerator(context: Context, userId: string, isModerator: boolean): Promise<void> {
  return transact(context, async (tx) => {
    await tx.db.updateTable('users').set({ is_moderator: isModerator }).where('id', '=', userId).execute();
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
