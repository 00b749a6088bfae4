import { BottomTabBarHeightContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Scenes, type ScenesProps } from './Scenes';
import { TabBar } from './TabBar';

// The library's views for a browser draw a frame around every scene again at each tap, and restyle whole screens.
// They also leave the other tabs painted and within the keyboard's reach.

export function stackLayout({ state, descriptors }: ScenesProps): ReactElement {
  return <Scenes state={state} descriptors={descriptors} />;
}

export function tabLayout({
  state,
  descriptors,
  navigation,
}: Omit<BottomTabBarProps, 'insets'>): ReactElement {
  return (
    <>
      {/* The bar lies below the scenes and covers none of them. */}
      <BottomTabBarHeightContext value={0}>
        <Scenes state={state} descriptors={descriptors} />
      </BottomTabBarHeightContext>
      <TabBar state={state} navigation={navigation} />
    </>
  );
}
