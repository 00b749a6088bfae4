import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from './context';
import { vacuumJob } from './database/vacuum';
import type { Feature } from './feature';
import { openRoute } from './http/route';

export function healthFeature(context: Context): Feature {
  return {
    routes: [
      openRoute(
        {
          method: 'GET',
          path: '/health',
          summary: 'Answers 200 when the server is ready',
          response: z.object({ status: z.literal('ok') }),
        },
        async () => {
          await sql`select 1`.execute(context.db);
          return { status: 'ok' as const };
        },
      ),
    ],
    jobs: context.isEmbedded ? [vacuumJob(context.db)] : [],
  };
}
