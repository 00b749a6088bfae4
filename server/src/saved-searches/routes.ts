import {
  savedSearchEndpoints as endpoints,
  type SavedSearch,
} from '@social-commerce/domain/saved-searches/endpoints';

import { answerCreated } from '../access/created';
import type { Context } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import type { Feature } from '../platform/feature';
import { notFound } from '../platform/http/failure';
import { route } from '../platform/http/route';
import { pageByTime } from '../platform/paging';
import { transact } from '../platform/transaction';
import { saveSearch } from './save';

const SHOWN = ['id', 'filters', 'place_label', 'created_at'] as const;

function present(row: Pick<Tables['saved_searches'], (typeof SHOWN)[number]>): SavedSearch {
  return {
    id: row.id,
    filters: row.filters,
    placeLabel: row.place_label,
    createdAt: row.created_at.toISOString(),
  };
}

export function savedSearchesFeature(context: Context): Feature {
  const searches = context.db.selectFrom('saved_searches').select(SHOWN);
  return {
    routes: [
      route(endpoints.save, async ({ viewer, body }) => {
        const id = await transact(context, (tx) => saveSearch(tx, viewer, body));
        const saved = searches.where('id', '=', id).executeTakeFirstOrThrow(() => notFound('saved search'));
        return present(await answerCreated(saved));
      }),
      route(endpoints.list, ({ viewer, query }) =>
        pageByTime(
          searches.where('user_id', '=', viewer.id),
          { time: 'created_at', id: 'id' },
          query,
          present,
        ),
      ),
      route(endpoints.remove, ({ viewer, params }) =>
        transact(context, async (tx) => {
          await tx.db
            .deleteFrom('saved_searches')
            .where('id', '=', params.id)
            .where('user_id', '=', viewer.id)
            .returning('id')
            .executeTakeFirstOrThrow(() => notFound('saved search'));
          tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['savedSearches'] });
        }),
      ),
    ],
  };
}
