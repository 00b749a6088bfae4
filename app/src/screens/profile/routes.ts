import type { FeatureRoutes } from '@/navigation/types';

import { OwnProfileScreen } from './OwnProfileScreen';

export const profileRoutes: FeatureRoutes = {
  Profile: { component: OwnProfileScreen, path: 'profile' },
};
