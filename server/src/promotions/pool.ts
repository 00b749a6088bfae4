import type { Candidate } from '@social-commerce/domain/promotions/draw';
import { LRUCache } from 'lru-cache';

import type { Viewer } from '../access/viewer';
import { SECOND } from '../platform/clock';
import { perServer } from '../platform/context';

// `promotions.changed` empties the cache at once. This bounds the harm when a process dies before sending it.
const TRUST_FOR_MS = 10 * SECOND;

type Pool = (viewer: Viewer, listingsOnly: boolean) => Promise<Candidate[]>;

/** The running promotions, to draw from. It is only a hint: the database checks each one that is drawn. */
export const promotionPool = perServer(({ db, bus }): Pool => {
  const pools = new LRUCache<string, Promise<Candidate[]>>({ max: 4, ttl: TRUST_FOR_MS });
  bus.on('promotions.changed', () => pools.clear());
  bus.on('resync', () => pools.clear());

  return ({ abilities: { seeAllPromotions } }, listingsOnly) => {
    const key = `${seeAllPromotions} ${listingsOnly}`;
    const known = pools.get(key);
    if (known) return known;
    const loading = db
      .selectFrom('promotions')
      .select(['id', 'tier'])
      .where('status', '=', 'active')
      .$if(!seeAllPromotions, (query) => query.where('teen_safe', '=', true))
      .$if(listingsOnly, (query) => query.where('target_type', '=', 'listing'))
      .execute();
    pools.set(key, loading);
    loading.catch(() => pools.delete(key));
    return loading;
  };
});
