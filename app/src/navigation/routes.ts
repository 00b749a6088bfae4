import { authRoutes } from '@/screens/auth/routes';
import { SuspendedScreen } from '@/screens/settings/SuspendedScreen';
import * as features from './features';
import * as tabs from './tabs';
import type { FeatureRoutes, ScreenName, ScreenRoute, TabName, TabRoute } from './types';

export type NamedRoute = ScreenRoute<ScreenName> & { name: ScreenName };

function listRoutes(feature: FeatureRoutes): NamedRoute[] {
  return Object.entries(feature).map(([name, route]) => ({ ...route, name }) as NamedRoute);
}

export const memberRoutes = Object.values<FeatureRoutes>(features).flatMap(listRoutes);
export const visitorRoutes = [...listRoutes(authRoutes), ...memberRoutes.filter((route) => route.public)];
export const suspendedRoutes = [
  ...listRoutes({ Suspended: { component: SuspendedScreen, path: 'suspended' } }),
  ...memberRoutes.filter((route) => route.public || route.name === 'DeleteAccount'),
];

const TAB_ORDER: TabName[] = ['Home', 'Groups', 'Reels', 'Market', 'Inbox'];
const tabsByName: Partial<Record<TabName, TabRoute>> = tabs;

export const tabRoutes = TAB_ORDER.flatMap((name) => {
  const tab = tabsByName[name];
  return tab ? [{ ...tab, name }] : [];
});
