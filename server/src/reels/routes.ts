import { reelEndpoints as endpoints } from '@social-commerce/domain/reels/endpoints';

import { answerCreated } from '../access/created';
import { loadPerson } from '../people/queries';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { pageByTime } from '../platform/paging';
import { transact } from '../platform/transaction';
import { loadReel, presentReel, selectReels } from './queries';
import { publishReel, removeReel } from './write';

const NEWEST_FIRST = { time: 'reels.created_at', id: 'reels.id' };
const REELS_A_MINUTE = 30;

export function reelsFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(
        endpoints.create,
        async ({ viewer, body }) =>
          answerCreated(loadReel(db, viewer, await transact(context, (tx) => publishReel(tx, viewer, body)))),
        { perMinute: REELS_A_MINUTE },
      ),
      route(endpoints.browse, ({ viewer, query }) =>
        pageByTime(selectReels(db, viewer), NEWEST_FIRST, query, (row) => presentReel(row, viewer)),
      ),
      route(endpoints.get, ({ viewer, params }) => loadReel(db, viewer, params.id)),
      route(endpoints.remove, ({ viewer, params }) =>
        transact(context, (tx) => removeReel(tx, viewer, params.id)),
      ),
      route(endpoints.byMember, async ({ viewer, params, query }) => {
        await loadPerson(db, viewer, params.id);
        const reels = selectReels(db, viewer).where('reels.author_id', '=', params.id);
        return pageByTime(reels, NEWEST_FIRST, query, (row) => presentReel(row, viewer));
      }),
    ],
  };
}
