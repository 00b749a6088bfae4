import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';

import { addEndpoints, mutation, query } from './resource';

export const meApi = addEndpoints({
  endpoints: (build) => ({
    me: query(build, accountEndpoints.me, ['me']),
    editMe: mutation(build, accountEndpoints.editMe, [
      'me',
      'people',
      'posts',
      'comments',
      'reels',
      'groups',
    ]),
  }),
});

export const { useMeQuery, useEditMeMutation } = meApi;
