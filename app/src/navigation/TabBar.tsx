import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tabRoutes } from './routes';
import { ShowAheadContext } from './showAhead';
import { TabBarItem } from './TabBarItem';

export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactElement {
  const insets = useSafeAreaInsets();
  const showAhead = useContext(ShowAheadContext);
  const open = useCallback(
    (name: string): void => {
      const target = navigation.getState().routes.find((route) => route.name === name)?.key;
      showAhead(target, () => {
        // Lists listen for this, and scroll to the top when their own tab is pressed again.
        navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
        navigation.navigate(name);
      });
    },
    [navigation, showAhead],
  );

  return (
    <View
      role="tablist"
      aria-label="Main"
      className="flex-row border-t border-divider bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabRoutes.map(({ name, useUnreadCount }) => (
        <TabBarItem
          key={name}
          name={name}
          selected={state.routes[state.index]?.name === name}
          useUnreadCount={useUnreadCount}
          onOpen={open}
        />
      ))}
    </View>
  );
}
