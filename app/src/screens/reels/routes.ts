import type { FeatureRoutes, TabRoute } from '@/navigation/types';

import { ReelCommentsScreen } from './ReelCommentsScreen';
import { ReelEditorScreen } from './ReelEditorScreen';
import { ReelScreen } from './ReelScreen';
import { ReelsScreen } from './ReelsScreen';

export const reelRoutes: FeatureRoutes = {
  Reel: { component: ReelScreen, path: 'reels/:id' },
  ReelComments: { component: ReelCommentsScreen, path: 'reels/:id/comments', modal: true },
  ReelEditor: { component: ReelEditorScreen, path: 'record', modal: true },
};

export const reelsTab: TabRoute = { component: ReelsScreen };
