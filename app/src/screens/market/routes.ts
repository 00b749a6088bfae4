import type { FeatureRoutes, TabRoute } from '@/navigation/types';

import { ListingScreen } from './ListingScreen';
import { MarketScreen } from './MarketScreen';

export const marketRoutes: FeatureRoutes = {
  Listing: { component: ListingScreen, path: 'listings/:id' },
};

export const marketTab: TabRoute = { component: MarketScreen };
