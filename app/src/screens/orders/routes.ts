import type { FeatureRoutes } from '@/navigation/types';

import { OrdersScreen } from './OrdersScreen';

export const orderRoutes: FeatureRoutes = {
  Orders: { component: OrdersScreen, path: 'orders' },
};
