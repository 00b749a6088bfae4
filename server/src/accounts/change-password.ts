import type { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { InputOf } from '@social-commerce/domain/api/endpoint';

import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import { invalid, type Failure } from '../platform/http/failure';
import { transact, type Tx } from '../platform/transaction';
import { accountLimit, limitGuesses } from './guessing';
import { hashPassword, passwordMatches } from './passwords';
import { endSignIns } from './sign-ins';

// Never a 401, which would make the app sign out.
function wrongPassword(field: string): Failure {
  return invalid(field, "That isn't your current password.", 'wrong_password');
}

/** Has a signed-in member prove their password, within the limit that sign-in has, and then runs `work`. */
export async function withPassword<Result>(
  context: Context,
  viewer: Viewer,
  { field, password }: { field: string; password: string },
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const user = await context.db
    .selectFrom('users')
    .select(['email', 'password_hash'])
    .where('id', '=', viewer.id)
    .executeTakeFirstOrThrow();
  const matches = await limitGuesses(context, [accountLimit(user.email)], () =>
    passwordMatches(user.password_hash, password),
  );
  if (!matches) throw wrongPassword(field);
  return transact(context, async (tx) => {
    // Locked and read again, so a reset during the slow check isn't undone.
    await tx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', viewer.id)
      .where('password_hash', '=', user.password_hash)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => wrongPassword(field));
    return work(tx);
  });
}

/** Whoever held the old password, another sign-in or a reset code is locked out. */
export async function replacePassword(
  tx: Tx,
  userId: string,
  hash: string,
  keptSignInId?: string,
): Promise<void> {
  await tx.db.updateTable('users').set({ password_hash: hash }).where('id', '=', userId).execute();
  await tx.db.deleteFrom('reset_codes').where('user_id', '=', userId).execute();
  await endSignIns(tx, userId, keptSignInId);
}

export async function changePassword(
  context: Context,
  viewer: Viewer,
  { currentPassword, newPassword }: InputOf<typeof accountEndpoints.changePassword>['body'],
): Promise<void> {
  const newHash = await hashPassword(newPassword);
  await withPassword(context, viewer, { field: 'currentPassword', password: currentPassword }, (tx) =>
    replacePassword(tx, viewer.id, newHash, viewer.signInId),
  );
}
