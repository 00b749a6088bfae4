import type { FeatureRoutes } from '@/navigation/types';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { InfoScreen } from './InfoScreen';
import { ProtectionsScreen } from './ProtectionsScreen';

export const privacyRoutes: FeatureRoutes = {
  Protections: { component: ProtectionsScreen, path: 'settings/protections' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete' },
  Info: { component: InfoScreen, path: 'info/:page', public: true },
};
