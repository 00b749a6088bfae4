import type { FeatureRoutes } from '@/navigation/types';

import { SavedSearchesScreen } from './SavedSearchesScreen';

export const searchRoutes: FeatureRoutes = {
  SavedSearches: { component: SavedSearchesScreen, path: 'saved-searches' },
};
