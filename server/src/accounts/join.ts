import type { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { SignedIn } from '@social-commerce/domain/accounts/schemas';
import { isTeen, mayJoin, UNDER_AGE_MESSAGE } from '@social-commerce/domain/age/policy';
import type { InputOf } from '@social-commerce/domain/api/endpoint';

import type { Context } from '../platform/context';
import { violates } from '../platform/database/errors';
import { conflict, invalid, notSignedIn, type Failure } from '../platform/http/failure';
import { newId } from '../platform/ids';
import { transact, type Tx } from '../platform/transaction';
import { accountLimit, addressLimit, limitGuesses } from './guessing';
import { hashPassword, passwordMatches } from './passwords';
import { loadMe } from './queries';
import { startSignIn } from './sign-ins';

function taken(field: string, message: string): Failure {
  return conflict(`${field}_taken`, message, { fields: { [field]: message } });
}

/** Turns a clash on a unique field of `users` into a refusal that names the field. */
export function explainTaken(error: unknown): never {
  if (violates(error, 'users_email_unique'))
    throw taken('email', 'An account already uses this e-mail address.');
  if (violates(error, 'users_handle_unique')) throw taken('handle', 'This handle is taken. Try another.');
  throw error;
}

export async function welcome(context: Context, tx: Tx, userId: string): Promise<SignedIn> {
  return { user: await loadMe(tx.db, userId, tx.today), ...(await startSignIn(context, tx, userId)) };
}

export async function signUp(
  context: Context,
  form: InputOf<typeof accountEndpoints.signUp>['body'],
): Promise<SignedIn> {
  if (!mayJoin(form.birthDate, context.localTime(context.clock()).date)) {
    throw invalid('birthDate', UNDER_AGE_MESSAGE, 'under_age');
  }
  const passwordHash = await hashPassword(form.password);
  return transact(context, async (tx) => {
    const id = newId();
    await tx.db
      .insertInto('users')
      .values({
        id,
        email: form.email,
        handle: form.handle,
        password_hash: passwordHash,
        display_name: form.displayName,
        birth_date: form.birthDate,
        // Stored, so that the 18th birthday opens nothing that was posted for followers.
        approve_followers: isTeen(form.birthDate, tx.today),
        created_at: tx.now,
      })
      .execute()
      .catch(explainTaken);
    return welcome(context, tx, id);
  });
}

export async function signIn(
  context: Context,
  { email, password }: InputOf<typeof accountEndpoints.signIn>['body'],
  address: string,
): Promise<SignedIn> {
  const wrong = notSignedIn("That e-mail address and password don't match.", 'wrong_credentials');
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const matches = await limitGuesses(context, [addressLimit(address), accountLimit(email)], () =>
    passwordMatches(user?.password_hash, password),
  );
  if (!user || !matches) throw wrong;
  return transact(context, async (tx) => {
    // Locked and read again, so a password change or a deletion during the slow check isn't missed.
    const current = await tx.db
      .selectFrom('users')
      .select(['password_hash', 'status'])
      .where('id', '=', user.id)
      .forShare()
      .executeTakeFirst();
    if (current?.password_hash !== user.password_hash) throw wrong;
    if (current.status === 'deleting') throw notSignedIn('This account is being deleted.', 'deleting');
    return welcome(context, tx, user.id);
  });
}
