import type { FeatureRoutes } from '@/navigation/types';

import { DeskAccountScreen } from './DeskAccountScreen';
import { DeskCaseScreen } from './DeskCaseScreen';
import { DeskScreen } from './DeskScreen';

export const deskRoutes: FeatureRoutes = {
  Desk: { component: DeskScreen, path: 'desk' },
  DeskCase: { component: DeskCaseScreen, path: 'desk/reports/:targetType/:targetId' },
  DeskAccount: { component: DeskAccountScreen, path: 'desk/members/:id' },
};
