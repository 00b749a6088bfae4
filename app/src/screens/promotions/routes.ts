import { PROMOTE_OFFERED } from '@/components/promotions/promoteOffered';
import type { FeatureRoutes } from '@/navigation/types';

import { PromoteScreen } from './PromoteScreen';
import { PromotionScreen } from './PromotionScreen';
import { PromotionsScreen } from './PromotionsScreen';

export const promotionRoutes: FeatureRoutes = {
  ...(PROMOTE_OFFERED && { Promote: { component: PromoteScreen, path: 'promote', modal: true } }),
  Promotions: { component: PromotionsScreen, path: 'promotions' },
  Promotion: { component: PromotionScreen, path: 'promotions/:id' },
};
