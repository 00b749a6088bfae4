import { createHmac, randomInt } from 'node:crypto';

import type { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { RESET_CODE_ALPHABET, RESET_CODE_LENGTH } from '@social-commerce/domain/accounts/reset-code';
import type { SignedIn } from '@social-commerce/domain/accounts/schemas';
import type { InputOf } from '@social-commerce/domain/api/endpoint';

import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import { invalid } from '../platform/http/failure';
import { transact, type Tx } from '../platform/transaction';
import { replacePassword } from './change-password';
import { addressLimit, limitGuesses, resetLimit } from './guessing';
import { welcome } from './join';
import { hashPassword } from './passwords';

export interface IssuedCode {
  /** As a person reads it, such as `7KQ2-M9XD`. */
  code: string;
  hash: string;
}

function hashOf(context: Context, code: string): string {
  return createHmac('sha256', context.secret).update(`reset ${code}`).digest('base64url');
}

/** Earlier codes stay good, so a stranger who asks for another can't spoil the one being typed. */
export async function issueResetCode(
  context: Context,
  tx: Tx,
  userId: string,
  lifetimeMs: number,
): Promise<IssuedCode> {
  const code = Array.from({ length: RESET_CODE_LENGTH }, () =>
    RESET_CODE_ALPHABET.charAt(randomInt(RESET_CODE_ALPHABET.length)),
  ).join('');
  const hash = hashOf(context, code);
  await tx.db
    .insertInto('reset_codes')
    .values({ user_id: userId, code_hash: hash, expires_at: after(tx.now, lifetimeMs) })
    .execute();
  const half = RESET_CODE_LENGTH / 2;
  return { code: `${code.slice(0, half)}-${code.slice(half)}`, hash };
}

function ownerOfCode(
  db: Db,
  email: string,
  codeHash: string,
  now: Date,
): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('users')
    .innerJoin('reset_codes', 'reset_codes.user_id', 'users.id')
    .select('users.id')
    .where('users.email', '=', email)
    .where('users.status', '<>', 'deleting')
    .where('code_hash', '=', codeHash)
    .where('expires_at', '>', now)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function resetPassword(
  context: Context,
  { email, code, newPassword }: InputOf<typeof accountEndpoints.resetPassword>['body'],
  address: string,
): Promise<SignedIn> {
  const wrong = invalid('code', 'This code is wrong, used or out of date.', 'wrong_code');
  const codeHash = hashOf(context, code);
  const known = await limitGuesses(context, [addressLimit(address), resetLimit(email)], async () =>
    Boolean(await ownerOfCode(context.db, email, codeHash, context.clock())),
  );
  if (!known) throw wrong;
  const passwordHash = await hashPassword(newPassword);
  return transact(context, async (tx) => {
    // Read again under the lock, so a code works once.
    const owner = await ownerOfCode(tx.db, email, codeHash, tx.now);
    if (!owner) throw wrong;
    await replacePassword(tx, owner.id, passwordHash);
    return welcome(context, tx, owner.id);
  });
}

export async function sweepResetCodes(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('reset_codes').where('expires_at', '<=', now).execute();
}
