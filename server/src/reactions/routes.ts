import type { Subject } from '@social-commerce/domain/posts/schemas';
import { reactionEndpoints as endpoints } from '@social-commerce/domain/reactions/endpoints';

import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { requireSubject, SUBJECTS } from '../posts/subjects';

export function reactionsFeature(context: Context): Feature {
  const setLike =
    (type: Subject['type'], liked: boolean) =>
    ({ viewer, params: { id } }: { viewer: Viewer; params: { id: string } }): Promise<void> =>
      transact(context, async ({ db, now }) => {
        await requireSubject(db, viewer, { type, id }, { hold: true });
        const { column } = SUBJECTS[type];
        const change = liked
          ? db
              .insertInto('reactions')
              .values({ [column]: id, user_id: viewer.id, created_at: now })
              .onConflict((conflict) => conflict.doNothing())
          : db.deleteFrom('reactions').where(column, '=', id).where('user_id', '=', viewer.id);
        await change.execute();
      });
  return {
    routes: [
      route(endpoints.likePost, setLike('post', true)),
      route(endpoints.unlikePost, setLike('post', false)),
      route(endpoints.likeReel, setLike('reel', true)),
      route(endpoints.unlikeReel, setLike('reel', false)),
    ],
  };
}
