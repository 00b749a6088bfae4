import { reportEndpoints } from '@social-commerce/domain/reports/endpoints';

import { addEndpoints, mutation, query } from './resource';

export const { useSendReportMutation, useVerdictQuery } = addEndpoints({
  endpoints: (build) => ({
    sendReport: mutation(build, reportEndpoints.create, ['moderation']),
    verdict: query(build, reportEndpoints.verdict, ['moderation']),
  }),
});
