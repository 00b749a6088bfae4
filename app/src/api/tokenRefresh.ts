import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { Tokens } from '@social-commerce/domain/accounts/schemas';

import { readCredentials, saveCredentials, withCredentialsLock } from '@/platform/credentialStore';

import type { Credentials } from './credentials';
import { Failure } from './errors';
import { answerOf, send } from './http';
import { createSignal } from './signal';

/** The server no longer accepts this device's sign-in. */
export const signInLost = createSignal();

const REFUSED_STATUSES = [401, 403];

const refreshes = new Map<string, Promise<Credentials>>();

function signedOut(): Failure {
  return new Failure(401, { code: 'signed_out', message: 'Sign in again to continue.' });
}

export function requireCredentials(): Credentials {
  const credentials = readCredentials();
  if (credentials) return credentials;
  signInLost.emit();
  throw signedOut();
}

/** A request that one member began must never go on as another. */
function credentialsOf(memberId: string): Credentials {
  const credentials = requireCredentials();
  if (credentials.memberId !== memberId) throw signedOut();
  return credentials;
}

async function refresh(refused: Credentials): Promise<Credentials> {
  const current = credentialsOf(refused.memberId);
  if (current.refreshToken !== refused.refreshToken) return current;

  const reply = await send(accountEndpoints.refresh, { body: { refreshToken: current.refreshToken } });
  const latest = credentialsOf(refused.memberId);
  if (latest.refreshToken !== current.refreshToken) return latest;
  if (REFUSED_STATUSES.includes(reply.status)) {
    signInLost.emit();
    throw signedOut();
  }
  const renewed = { ...(answerOf(reply) as Tokens), memberId: current.memberId };
  saveCredentials(renewed);
  return renewed;
}

/** Replaces an access token that was refused. Everyone who was refused the same one shares one refresh. */
export function renewCredentials(refused: Credentials): Promise<Credentials> {
  const key = refused.refreshToken;
  const shared =
    refreshes.get(key) ?? withCredentialsLock(() => refresh(refused)).finally(() => refreshes.delete(key));
  refreshes.set(key, shared);
  return shared;
}
