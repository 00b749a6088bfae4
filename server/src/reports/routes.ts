import { reportEndpoints } from '@social-commerce/domain/reports/endpoints';

import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/transaction';
import { submitReport } from './submit';
import { loadVerdict } from './verdict';

export function reportsFeature(context: Context): Feature {
  return {
    routes: [
      route(
        reportEndpoints.create,
        ({ viewer, body }) => transact(context, (tx) => submitReport(tx, viewer, body)),
        { perMinute: 20 },
      ),
      route(reportEndpoints.verdict, ({ viewer, params }) => loadVerdict(context.db, viewer, params.id)),
    ],
  };
}
