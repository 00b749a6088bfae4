import { commentEndpoints as endpoints } from '@social-commerce/domain/comments/endpoints';

import { answerCreated } from '../access/created';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { listComments, loadComment } from './queries';
import { addComment, removeComment } from './write';

const COMMENTS_A_MINUTE = 60;

const BY_SUBJECT = [
  { type: 'post', list: endpoints.listForPost, add: endpoints.addToPost },
  { type: 'reel', list: endpoints.listForReel, add: endpoints.addToReel },
] as const;

export function commentsFeature(context: Context): Feature {
  return {
    routes: [
      ...BY_SUBJECT.flatMap(({ type, list, add }) => [
        route(list, ({ viewer, params, query }) =>
          listComments(context.db, viewer, { type, id: params.id }, query),
        ),
        route(
          add,
          async ({ viewer, params, body }) => {
            const id = await transact(context, (tx) => addComment(tx, viewer, { type, id: params.id }, body));
            return answerCreated(loadComment(context.db, viewer, id));
          },
          { perMinute: COMMENTS_A_MINUTE },
        ),
      ]),
      route(endpoints.remove, ({ viewer, params }) =>
        transact(context, (tx) => removeComment(tx, viewer, params.id)),
      ),
    ],
  };
}
