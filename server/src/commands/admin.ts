import { handleSchema } from '@social-commerce/domain/accounts/schemas';

import { systemClock } from '../platform/clock';
import { openContext, type Context } from '../platform/context';
import { OperatorError, readSettings } from '../platform/settings';
import { transact } from '../platform/transaction';

const USAGE = 'Usage: social-commerce admin grant-moderator HANDLE';

function grantModerator(context: Context, handle: string): Promise<void> {
  return transact(context, async (tx) => {
    const user = await tx.db
      .updateTable('users')
      .set({ is_moderator: true })
      .where('handle', '=', handle)
      .returning('id')
      .executeTakeFirst();
    if (!user) {
      const place = context.isEmbedded ? context.settings.DATA_DIR : 'the database at DATABASE_URL';
      throw new OperatorError(`No member has the handle @${handle} in ${place}.`);
    }
    tx.emit({ type: 'access.changed', userId: user.id });
  });
}

export async function admin([job, typedHandle, ...extra]: string[]): Promise<void> {
  if (job !== 'grant-moderator' || typedHandle === undefined || extra.length > 0)
    throw new OperatorError(USAGE);
  const { data: handle } = handleSchema.safeParse(typedHandle);
  if (!handle) throw new OperatorError(`"${typedHandle}" is not a handle.\n${USAGE}`);

  const context = await openContext(readSettings(process.env), systemClock);
  await grantModerator(context, handle).finally(() => context.close());
  console.log(`@${handle} is now a moderator.`);
}
