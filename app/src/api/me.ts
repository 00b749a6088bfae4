import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';

import { addEndpoints, query } from './resource';

export const meApi = addEndpoints({
  endpoints: (build) => ({ me: query(build, accountEndpoints.me, ['me']) }),
});
