import { BottomTabBarHeightContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from './TabBar';

type Props = Omit<BottomTabBarProps, 'insets'>;

// coveredScreens.css takes this up, and keeps the layout.
const COVERED = { display: 'none', zIndex: -1 } as const;

/**
 * The library's view leaves the other tabs painted and within the keyboard's reach, and changes their
 * `pointer-events`, which makes a browser restyle two whole screens at each tap.
 */
function TabScenes({ state, descriptors, navigation }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const chosen = state.routes[state.index]?.key;
  const [opened, setOpened] = useState([chosen]);
  if (!opened.includes(chosen)) setOpened([...opened, chosen]);
  return (
    <View className="flex-1">
      <View className="flex-1 overflow-hidden">
        {/* The bar lies below the scenes and covers none of them. */}
        <BottomTabBarHeightContext value={0}>
          {state.routes
            .filter(({ key }) => opened.includes(key))
            .map(({ key }) => (
              <View
                key={key}
                aria-hidden={key !== chosen}
                style={[StyleSheet.absoluteFill, key !== chosen && COVERED]}
              >
                {descriptors[key]?.render()}
              </View>
            ))}
        </BottomTabBarHeightContext>
      </View>
      <TabBar state={state} descriptors={descriptors} navigation={navigation} insets={insets} />
    </View>
  );
}

export function tabLayout(props: Props): ReactElement {
  return <TabScenes {...props} />;
}
