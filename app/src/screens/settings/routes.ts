import type { FeatureRoutes } from '@/navigation/types';

import { BlockedScreen } from './BlockedScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes: FeatureRoutes = {
  Settings: { component: SettingsScreen, path: 'settings' },
  Blocked: { component: BlockedScreen, path: 'settings/blocked' },
  ChangePassword: { component: ChangePasswordScreen, path: 'settings/password' },
};
