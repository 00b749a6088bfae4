import { postEndpoints as endpoints } from '@social-commerce/domain/posts/endpoints';

import { answerCreated } from '../access/created';
import { loadPerson } from '../people/queries';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { pageByTime } from '../platform/paging';
import { transact } from '../platform/transaction';
import { HOME } from '../promotions/placements';
import { withSponsored } from '../promotions/sponsored-page';
import { readFeed } from './feed';
import { requireGroupReader } from './groups';
import { loadPost, NEWEST_POSTS, presentPost, selectPosts } from './queries';
import { publishPost, removePost } from './write';

const POSTS_A_MINUTE = 60;

export function postsFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(
        endpoints.create,
        async ({ viewer, body }) =>
          answerCreated(loadPost(db, viewer, await transact(context, (tx) => publishPost(tx, viewer, body)))),
        { perMinute: POSTS_A_MINUTE },
      ),
      route(endpoints.get, ({ viewer, params }) => loadPost(db, viewer, params.id)),
      route(endpoints.remove, ({ viewer, params }) =>
        transact(context, (tx) => removePost(tx, viewer, params.id)),
      ),
      route(endpoints.feed, ({ viewer, query }) =>
        withSponsored(context, viewer, HOME, {
          page: query,
          read: (cursor) => readFeed(db, viewer, {}, { ...query, cursor }),
        }),
      ),
      route(endpoints.byMember, async ({ viewer, params, query }) => {
        await loadPerson(db, viewer, params.id);
        const posts = selectPosts(db, viewer).where('posts.author_id', '=', params.id);
        return pageByTime(posts, NEWEST_POSTS, query, (row) => presentPost(row, viewer));
      }),
      route(endpoints.inGroup, async ({ viewer, params, query }) => {
        await requireGroupReader(db, viewer, params.id);
        const posts = selectPosts(db, viewer).where('posts.group_id', '=', params.id);
        return pageByTime(posts, NEWEST_POSTS, query, (row) => presentPost(row, viewer));
      }),
    ],
  };
}
