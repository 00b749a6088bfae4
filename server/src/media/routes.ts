import { pathOf } from '@social-commerce/domain/api/endpoint';
import { mediaEndpoints as endpoints } from '@social-commerce/domain/media/endpoints';

import type { Context } from '../platform/context';
import { createOnce } from '../platform/create-once';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { downloadRoute } from './download';
import { finishUpload } from './finish';
import { checkSize } from './receive';
import { mediaSweepJob } from './sweep';

const UPLOADS_A_MINUTE = 120;

export function mediaFeature(context: Context): Feature {
  return {
    routes: [
      route(
        endpoints.startUpload,
        async ({ viewer, body: { kind, bytes, clientId } }) => {
          checkSize(kind, bytes);
          const id = await transact(context, (tx) =>
            createOnce(tx, { userId: viewer.id, route: 'uploads', clientId }, (id) =>
              tx.db
                .insertInto('uploads')
                .values({ id, owner_id: viewer.id, kind, created_at: tx.now })
                .execute(),
            ),
          );
          return { uploadUrl: pathOf(endpoints.finishUpload, { id }) };
        },
        { perMinute: UPLOADS_A_MINUTE },
      ),
      route(
        endpoints.finishUpload,
        ({ viewer, params, request }) => finishUpload(context, viewer.id, params.id, request.raw),
        {
          rawBody: true,
          perMinute: UPLOADS_A_MINUTE,
        },
      ),
      downloadRoute(context),
    ],
    jobs: [mediaSweepJob(context)],
  };
}
