import { handleSchema } from '@social-commerce/domain/accounts/schemas';

import { systemClock } from '../../platform/clock';
import { openContext, type Context } from '../../platform/context';
import { OperatorError, readSettings } from '../../platform/settings';
import { requireDatabaseIn } from './embedded-folder';

export interface AdminCommand {
  name: string;
  /** What its one argument is, for the usage line. */
  argument: string;
  /** Returns what to tell the operator. */
  run(argument: string): Promise<string>;
}

async function withContext<Result>(work: (context: Context) => Promise<Result>): Promise<Result> {
  const settings = readSettings(process.env);
  // Opening a mistyped folder would make an empty database in it.
  if (!settings.DATABASE_URL) requireDatabaseIn(settings.DATA_DIR);
  const context = await openContext(settings, systemClock);
  return work(context).finally(() => context.close());
}

/** A command about one member, whose handle is read as people type it. */
export function memberCommand(
  name: string,
  work: (context: Context, member: { id: string; handle: string }) => Promise<string>,
): AdminCommand {
  const run = async (typed: string): Promise<string> => {
    const { data: handle } = handleSchema.safeParse(typed);
    if (!handle) throw new OperatorError(`"${typed}" is not a handle.`);
    return withContext(async (context) => {
      const place = context.isEmbedded ? context.settings.DATA_DIR : 'the database at DATABASE_URL';
      const member = await context.db
        .selectFrom('users')
        .select(['id', 'handle'])
        .where('handle', '=', handle)
        .executeTakeFirstOrThrow(() => new OperatorError(`No member has the handle @${handle} in ${place}.`));
      return work(context, member);
    });
  };
  return { name, argument: 'HANDLE', run };
}
