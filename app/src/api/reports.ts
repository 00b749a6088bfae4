import { reportEndpoints } from '@social-commerce/domain/reports/endpoints';

import { addEndpoints, mutation } from './resource';

export const { useSendReportMutation } = addEndpoints({
  endpoints: (build) => ({ sendReport: mutation(build, reportEndpoints.create, ['moderation']) }),
});
