import type { FeatureRoutes } from '@/navigation/types';

import { ListingFormScreen } from './ListingFormScreen';
import { MyStoreScreen } from './MyStoreScreen';
import { StoreFormScreen } from './StoreFormScreen';
import { StoreScreen } from './StoreScreen';

export const storeRoutes: FeatureRoutes = {
  Store: { component: StoreScreen, path: 'stores/:id' },
  MyStore: { component: MyStoreScreen, path: 'my-store' },
  StoreForm: { component: StoreFormScreen, path: 'my-store/edit', modal: true },
  ListingForm: { component: ListingFormScreen, path: 'sell', modal: true },
};
