import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { BottomTabs } from './BottomTabs';
import { memberRoutes, visitorRoutes } from './routes';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A native modal would stay on top of any screen that it opens, so these are cards that slide up.
const MODAL = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootStack({ signedIn }: { signedIn: boolean }): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Stack.Group navigationKey={signedIn ? 'member' : 'visitor'}>
        {signedIn && <Stack.Screen name="Tabs" component={BottomTabs} />}
        {(signedIn ? memberRoutes : visitorRoutes).map(({ name, component, modal }) => (
          <Stack.Screen key={name} name={name} component={component} options={modal ? MODAL : undefined} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
