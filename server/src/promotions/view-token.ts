import { createHmac, timingSafeEqual } from 'node:crypto';

import { newId } from '../platform/ids';

interface Serving {
  promotionId: string;
  servingId: string;
}

function sign(secret: Buffer, ...parts: string[]): string {
  return createHmac('sha256', secret).update(parts.join(' ')).digest('base64url').slice(0, 22);
}

function tokenOf(secret: Buffer, viewerId: string, { promotionId, servingId }: Serving): string {
  return [promotionId, servingId, sign(secret, 'view', viewerId, promotionId, servingId)].join('.');
}

/** Signed rather than stored, so serving writes nothing and any process can check it. */
export function issueViewToken(secret: Buffer, viewerId: string, promotionId: string): string {
  return tokenOf(secret, viewerId, { promotionId, servingId: newId() });
}

/** Null unless this very token was issued to this viewer. */
export function readViewToken(secret: Buffer, viewerId: string, token: string): Serving | null {
  const [promotionId = '', servingId = ''] = token.split('.');
  const given = Buffer.from(token);
  const expected = Buffer.from(tokenOf(secret, viewerId, { promotionId, servingId }));
  return given.length === expected.length && timingSafeEqual(given, expected)
    ? { promotionId, servingId }
    : null;
}

/** The same for one person throughout one promotion, and unrelated between promotions. */
export function readerKey(secret: Buffer, viewerId: string, promotionId: string): string {
  return sign(secret, 'reader', viewerId, promotionId);
}
