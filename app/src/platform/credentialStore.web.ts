import type { Credentials } from '@/api/credentials';

// Tabs of one member share one pair of tokens, so a refresh in one serves them all. Each tab also remembers
// whose it is, so two windows can hold two members. A new tab starts as whoever signed in last.
const MEMBER_KEY = 'member';
const keyOf = (memberId: string): string => `credentials:${memberId}`;

let tabMember = sessionStorage.getItem(MEMBER_KEY) ?? localStorage.getItem(MEMBER_KEY);
if (tabMember) sessionStorage.setItem(MEMBER_KEY, tabMember);

export function readCredentials(): Credentials | null {
  if (!tabMember) return null;
  return JSON.parse(localStorage.getItem(keyOf(tabMember)) ?? 'null') as Credentials | null;
}

export function saveCredentials(credentials: Credentials | null): void {
  if (credentials) {
    localStorage.setItem(keyOf(credentials.memberId), JSON.stringify(credentials));
    localStorage.setItem(MEMBER_KEY, credentials.memberId);
  } else if (tabMember) {
    localStorage.removeItem(keyOf(tabMember));
    if (localStorage.getItem(MEMBER_KEY) === tabMember) localStorage.removeItem(MEMBER_KEY);
  }
  tabMember = credentials?.memberId ?? '';
  sessionStorage.setItem(MEMBER_KEY, tabMember);
}

/** Tabs take turns to refresh. A page served over plain HTTP has no locks, and relies on the server's grace. */
export async function withCredentialsLock<Result>(work: () => Promise<Result>): Promise<Result> {
  return window.isSecureContext ? navigator.locks.request('credentials', work) : work();
}
