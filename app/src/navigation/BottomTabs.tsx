import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Screen } from '@/components/ui/Screen';
import { tabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function BottomTabs(): ReactElement {
  if (tabRoutes.length === 0) return <Screen header={<TabHeader title="Social Commerce" />}>{null}</Screen>;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabRoutes.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
