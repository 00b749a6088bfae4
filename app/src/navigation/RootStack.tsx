import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BottomTabs } from './BottomTabs';
import { stackLayout } from './layouts';
import { memberRoutes, suspendedRoutes, visitorRoutes } from './routes';
import { screenLayout } from './screenLayout';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A native modal would stay on top of any screen that it opens, so these are cards that slide up.
const MODAL = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

const ROUTES = { member: memberRoutes, suspended: suspendedRoutes, visitor: visitorRoutes };

export function RootStack({ standing }: { standing: keyof typeof ROUTES }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} layout={stackLayout} screenLayout={screenLayout}>
      <Stack.Group navigationKey={standing}>
        {standing === 'member' && <Stack.Screen name="Tabs" component={BottomTabs} />}
        {ROUTES[standing].map(({ name, component, modal }) => (
          <Stack.Screen key={name} name={name} component={component} options={modal ? MODAL : undefined} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
