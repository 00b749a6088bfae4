import { deletionEndpoints as endpoints } from '@social-commerce/domain/deletion/endpoints';

import { MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { findObstacles } from './obstacles';
import { listPending } from './pending';
import { purgeEarly, settleDeletions } from './purge';
import { requestDeletion } from './request';

export function deletionFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(endpoints.obstacles, async ({ viewer }) => ({ obstacles: await findObstacles(db, viewer) }), {
        audience: 'signedIn',
      }),
      route(endpoints.request, ({ viewer, body }) => requestDeletion(context, viewer, body.password), {
        audience: 'signedIn',
        perMinute: 20,
      }),
      route(endpoints.pending, ({ query }) => listPending(db, query), { audience: 'moderator' }),
      route(endpoints.purge, ({ viewer, params }) => purgeEarly(context, viewer, params.id), {
        audience: 'moderator',
      }),
    ],
    jobs: [{ name: 'settle deletions', everyMs: MINUTE, run: () => settleDeletions(context) }],
  };
}
