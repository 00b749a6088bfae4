import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { tabLayout } from './layouts';
import { tabRoutes } from './routes';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function BottomTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      layout={tabLayout}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabRoutes.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
