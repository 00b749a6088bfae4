import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';

import { addEndpoints, mutation, query } from './resource';

export const { useOwnStoreQuery, useSaveStoreMutation } = addEndpoints({
  endpoints: (build) => ({
    ownStore: query(build, storeEndpoints.mine, ['stores']),
    saveStore: mutation(build, storeEndpoints.save, ['stores', 'listings', 'me']),
  }),
});
