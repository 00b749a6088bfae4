import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from './context';
import { vacuumJob } from './database/vacuum';
import type { Feature } from './feature';
import { openRoute } from './http/route';

const response = z.object({ status: z.literal('ok') });
const OK = { status: 'ok' } as const;

export function healthFeature(context: Context): Feature {
  return {
    routes: [
      openRoute(
        {
          method: 'GET',
          path: '/health',
          summary: 'Answers 200 when the server is ready',
          response,
        },
        async () => {
          await sql`select 1`.execute(context.db);
          return OK;
        },
      ),
      openRoute(
        { method: 'GET', path: '/health/live', summary: 'Answers 200 while the process runs', response },
        () => Promise.resolve(OK),
      ),
    ],
    jobs: context.isEmbedded ? [vacuumJob(context.db)] : [],
  };
}
