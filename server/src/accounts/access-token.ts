import { errors, jwtVerify, SignJWT } from 'jose';

import { after, MINUTE, SECOND } from '../platform/clock';
import type { Context } from '../platform/context';

const LIFETIME_MS = 15 * MINUTE;
const AUDIENCE = 'access';

export interface SignInKey {
  userId: string;
  signInId: string;
}

export interface AccessClaims extends SignInKey {
  expiresAtMs: number;
}

export function signAccessToken(context: Context, { userId, signInId }: SignInKey): Promise<string> {
  return new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setAudience(AUDIENCE)
    .setExpirationTime(after(context.clock(), LIFETIME_MS))
    .sign(context.secret);
}

export async function readAccessToken(context: Context, token: string): Promise<AccessClaims | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, context.secret, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
      currentDate: context.clock(),
    });
    return { userId: payload.sub, signInId: payload.sid, expiresAtMs: payload.exp * SECOND };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
