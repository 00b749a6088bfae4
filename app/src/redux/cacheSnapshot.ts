import { isTemporary, toApiError } from '@/api/errors';

// Android reads a row of at most 2 MB. A character takes up to 3 bytes, and redux-persist's escaping adds a little.
const MAX_CHARACTERS = 500_000;

export interface CacheEntry {
  status: string;
  endpointName?: string;
  originalArgs?: unknown;
  data?: unknown;
  error?: unknown;
  fulfilledTimeStamp?: number;
}

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

// These hold other members' birth dates, e-mail addresses and private messages, which don't belong on a moderator's disk.
const NEVER_KEPT = ['cases', 'case', 'deskAccount', 'helpRequests', 'promotionBills', 'promotionQueue'];

function isWorthKeeping({ data, error, endpointName = '' }: CacheEntry): boolean {
  if (NEVER_KEPT.includes(endpointName)) return false;
  return data !== undefined && (!error || isTemporary(toApiError(error)));
}

/** The newest answers that fit in one storage row. */
export function cacheSnapshot(queries: Record<string, CacheEntry>): Record<string, CacheEntry> {
  const newestFirst = Object.entries(queries)
    .filter(([, entry]) => isWorthKeeping(entry))
    .sort(([, a], [, b]) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0));

  const snapshot: Record<string, CacheEntry> = {};
  let room = MAX_CHARACTERS;
  for (const [key, entry] of newestFirst) {
    // The rest of an entry counts this run's requests, and would mislead the next run.
    const { endpointName, originalArgs, fulfilledTimeStamp, data } = entry;
    const kept = {
      status: 'fulfilled',
      endpointName,
      originalArgs,
      fulfilledTimeStamp,
      data: firstPageOnly(data),
    };
    const size = key.length + JSON.stringify(kept).length;
    if (size > room) continue;
    snapshot[key] = kept;
    room -= size;
  }
  return snapshot;
}
