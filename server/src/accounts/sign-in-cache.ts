import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import { abilitiesOf, adultsBornBy } from '@social-commerce/domain/age/policy';
import { LRUCache } from 'lru-cache';

import type { Viewer } from '../access/viewer';
import { SECOND } from '../platform/clock';
import { perServer, type Context } from '../platform/context';
import { PREPARED } from '../platform/database/prepared';
import { readAccessToken, type AccessClaims, type SignInKey } from './access-token';

const MAX_ENTRIES = 50_000;
// `access.changed` drops an entry at once. This bounds the harm when a process dies before sending it.
const TRUST_FOR_MS = 10 * SECOND;

interface Account {
  today: CalendarDate;
  /** By sign-in id. */
  viewers: Promise<Map<string, Viewer>>;
  loaded?: Map<string, Viewer>;
}

function hasExpired({ expiresAtMs }: AccessClaims, now: Date): boolean {
  return expiresAtMs <= now.getTime();
}

/** Saves each request a signature check and a query. */
class SignInCache {
  private readonly claims = new LRUCache<string, AccessClaims>({ max: MAX_ENTRIES });
  private readonly accounts = new LRUCache<string, Account>({ max: MAX_ENTRIES, ttl: TRUST_FOR_MS });

  constructor(private readonly context: Context) {
    context.bus.on('access.changed', ({ userId }) => void this.accounts.delete(userId));
    context.bus.on('resync', () => this.accounts.clear());
  }

  /** What `viewerOfToken` would give, when that needs no waiting. */
  rememberedViewer(token: string): Viewer | undefined {
    const claims = this.claims.get(token);
    const now = this.context.clock();
    if (!claims || hasExpired(claims, now)) return undefined;
    return this.accountOn(claims.userId, this.context.localTime(now).date)?.loaded?.get(claims.signInId);
  }

  async viewerOfToken(token: string): Promise<Viewer | null> {
    let claims = this.claims.get(token);
    if (!claims) {
      claims = (await readAccessToken(this.context, token)) ?? undefined;
      if (claims) this.claims.set(token, claims);
    }
    return claims && !hasExpired(claims, this.context.clock()) ? this.viewerOf(claims) : null;
  }

  /** Null once the sign-in has ended. */
  async viewerOf({ userId, signInId }: SignInKey): Promise<Viewer | null> {
    const today = this.context.localTime(this.context.clock()).date;
    const known = this.accountOn(userId, today);
    const remembered = known && (await known.viewers).get(signInId);
    if (remembered) return remembered;
    // An unknown sign-in may have begun a moment ago in another process, so look before refusing.
    const account: Account = { today, viewers: this.load(userId, today) };
    this.accounts.set(userId, account);
    account.viewers.catch(() => this.accounts.delete(userId));
    account.loaded = await account.viewers;
    return account.loaded.get(signInId) ?? null;
  }

  private accountOn(userId: string, today: CalendarDate): Account | undefined {
    const account = this.accounts.get(userId);
    return account?.today === today ? account : undefined;
  }

  private async load(userId: string, today: CalendarDate): Promise<Map<string, Viewer>> {
    const rows = await this.context.db
      .selectFrom('users')
      .innerJoin('sign_ins', 'sign_ins.user_id', 'users.id')
      .select(['sign_ins.id', 'users.status', 'users.is_moderator', 'users.birth_date'])
      .where('users.id', '=', userId)
      .modifyEnd(PREPARED)
      .execute();
    const viewers = new Map<string, Viewer>();
    for (const { id, status, is_moderator, birth_date } of rows) {
      if (status === 'deleting') continue;
      viewers.set(id, {
        id: userId,
        signInId: id,
        status,
        isModerator: is_moderator,
        abilities: abilitiesOf(birth_date, today),
        adultsBornBy: adultsBornBy(today),
      });
    }
    return viewers;
  }
}

export const signInCache = perServer((context) => new SignInCache(context));
