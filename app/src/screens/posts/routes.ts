import type { FeatureRoutes, TabRoute } from '@/navigation/types';

import { ComposerScreen } from './ComposerScreen';
import { HomeScreen } from './HomeScreen';
import { PostScreen } from './PostScreen';

export const postRoutes: FeatureRoutes = {
  Composer: { component: ComposerScreen, path: 'compose', modal: true },
  Post: { component: PostScreen, path: 'posts/:id' },
};

export const homeTab: TabRoute = { component: HomeScreen };
