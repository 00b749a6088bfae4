import { peopleEndpoints as endpoints } from '@social-commerce/domain/people/endpoints';

import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { block, unblock } from './blocks';
import { approveFollower, endFollow, follow } from './follows';
import { listBlocked, listFollows, loadProfile } from './queries';
import { searchPeople, suggestPeople } from './search';

export function peopleFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(endpoints.search, ({ viewer, query }) => searchPeople(db, viewer, query), { perMinute: 240 }),
      route(endpoints.suggestions, async ({ viewer }) => ({
        items: await suggestPeople(db, viewer),
        nextCursor: null,
      })),
      route(endpoints.profile, ({ viewer, params }) => loadProfile(db, viewer, params.id)),
      route(endpoints.followers, ({ viewer, params, query }) =>
        listFollows(db, viewer, { ownerId: params.id, list: 'followers' }, query),
      ),
      route(endpoints.following, ({ viewer, params, query }) =>
        listFollows(db, viewer, { ownerId: params.id, list: 'following' }, query),
      ),
      route(endpoints.requests, ({ viewer, query }) =>
        listFollows(db, viewer, { ownerId: viewer.id, list: 'requests' }, query),
      ),
      route(
        endpoints.follow,
        ({ viewer, params }) => transact(context, (tx) => follow(tx, viewer, params.id)),
        {
          perMinute: 60,
        },
      ),
      route(endpoints.unfollow, ({ viewer, params }) =>
        transact(context, (tx) => endFollow(tx, viewer.id, params.id)),
      ),
      route(endpoints.approveFollower, ({ viewer, params }) =>
        transact(context, (tx) => approveFollower(tx, viewer, params.id)),
      ),
      route(endpoints.removeFollower, ({ viewer, params }) =>
        transact(context, (tx) => endFollow(tx, params.id, viewer.id)),
      ),
      route(
        endpoints.block,
        ({ viewer, params }) => transact(context, (tx) => block(tx, viewer, params.id)),
        {
          perMinute: 60,
        },
      ),
      route(endpoints.unblock, ({ viewer, params }) =>
        transact(context, (tx) => unblock(tx, viewer, params.id)),
      ),
      route(endpoints.blocked, ({ viewer, query }) => listBlocked(db, viewer, query)),
    ],
  };
}
