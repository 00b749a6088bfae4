import type { FeatureRoutes } from '@/navigation/types';

import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

export const orderRoutes: FeatureRoutes = {
  Orders: { component: OrdersScreen, path: 'orders' },
  Order: { component: OrderScreen, path: 'orders/:id' },
};
