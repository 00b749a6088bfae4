import { createHash, createHmac, randomBytes } from 'node:crypto';

import type { Tokens } from '@social-commerce/domain/accounts/schemas';

import { after, DAY, SECOND } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import { notSignedIn } from '../platform/http/failure';
import { newId } from '../platform/ids';
import { transact, type Tx } from '../platform/transaction';
import { signAccessToken, type SignInKey } from './access-token';

const IDLE_LIFETIME_MS = 90 * DAY;
const LOST_RESPONSE_GRACE_MS = 60 * SECOND;

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function startSignIn(context: Context, tx: Tx, userId: string): Promise<Tokens> {
  const signInId = newId();
  const refreshToken = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('sign_ins')
    .values({ id: signInId, user_id: userId, expires_at: after(tx.now, IDLE_LIFETIME_MS) })
    .execute();
  await tx.db
    .insertInto('refresh_tokens')
    .values({ token_hash: hashOf(refreshToken), sign_in_id: signInId })
    .execute();
  return { accessToken: await signAccessToken(context, { userId, signInId }), refreshToken };
}

/** Ends all of a member's sign-ins, and with them their sockets. */
export async function endSignIns(tx: Tx, userId: string, exceptSignInId?: string): Promise<void> {
  let ending = tx.db.deleteFrom('sign_ins').where('user_id', '=', userId);
  if (exceptSignInId) ending = ending.where('id', '<>', exceptSignInId);
  await ending.execute();
  tx.emit({ type: 'access.changed', userId });
}

async function endSignIn(tx: Tx, { userId, signInId }: SignInKey): Promise<void> {
  await tx.db.deleteFrom('sign_ins').where('id', '=', signInId).execute();
  tx.emit({ type: 'access.changed', userId });
}

function lockSignIn(tx: Tx, refreshToken: string): Promise<SignInKey | undefined> {
  return tx.db
    .selectFrom('sign_ins')
    .innerJoin('refresh_tokens', 'refresh_tokens.sign_in_id', 'sign_ins.id')
    .select(['sign_ins.id as signInId', 'sign_ins.user_id as userId'])
    .where('token_hash', '=', hashOf(refreshToken))
    .where('expires_at', '>', tx.now)
    .forUpdate('sign_ins')
    .executeTakeFirst();
}

async function usedAt(db: Db, token: string): Promise<Date | null> {
  const row = await db
    .selectFrom('refresh_tokens')
    .select('used_at')
    .where('token_hash', '=', hashOf(token))
    .executeTakeFirst();
  return row?.used_at ?? null;
}

async function rotate(tx: Tx, { signInId }: SignInKey, token: string, successor: string): Promise<void> {
  await tx.db
    .updateTable('refresh_tokens')
    .set({ used_at: tx.now })
    .where('token_hash', '=', hashOf(token))
    .execute();
  await tx.db
    .insertInto('refresh_tokens')
    .values({ token_hash: hashOf(successor), sign_in_id: signInId })
    .execute();
  await tx.db
    .updateTable('sign_ins')
    .set({ expires_at: after(tx.now, IDLE_LIFETIME_MS) })
    .where('id', '=', signInId)
    .execute();
}

export async function refreshSignIn(context: Context, token: string): Promise<Tokens> {
  // Derived rather than random, so that a repeat can be given the same successor though only hashes are stored.
  const successor = createHmac('sha256', context.secret).update(`refresh ${token}`).digest('base64url');
  const renewed = await transact(context, async (tx) => {
    const signIn = await lockSignIn(tx, token);
    if (!signIn) return undefined;
    const used = await usedAt(tx.db, token);
    if (!used) {
      await rotate(tx, signIn, token, successor);
    } else if (tx.now > after(used, LOST_RESPONSE_GRACE_MS) || (await usedAt(tx.db, successor))) {
      // No lost response explains this, so someone else may hold a copy.
      await endSignIn(tx, signIn);
      return undefined;
    }
    return signIn;
  });
  if (!renewed) throw notSignedIn('You were signed out. Sign in again.');
  return { accessToken: await signAccessToken(context, renewed), refreshToken: successor };
}

export function signOut(context: Context, refreshToken: string): Promise<void> {
  return transact(context, async (tx) => {
    const signIn = await lockSignIn(tx, refreshToken);
    if (signIn) await endSignIn(tx, signIn);
  });
}

export async function sweepSignIns(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('sign_ins').where('expires_at', '<=', now).execute();
  await db.deleteFrom('refresh_tokens').where('used_at', '<=', after(now, -IDLE_LIFETIME_MS)).execute();
}
