import { BottomTabBarHeightContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Scenes, type ScenesProps } from './Scenes';
import { ShowAheadContext, useShownAhead } from './showAhead';
import { TabBar } from './TabBar';
import { TapRehearsal } from './TapRehearsal';

// The library's views for a browser draw a frame around every scene again at each tap, and restyle whole screens.
// They also leave the other tabs painted and within the keyboard's reach.

type TabsProps = Omit<BottomTabBarProps, 'insets'>;

function StackView({ state, descriptors }: ScenesProps): ReactElement {
  const [shown, showAhead] = useShownAhead(state);
  return (
    <ShowAheadContext value={showAhead}>
      <Scenes state={shown} descriptors={descriptors} />
      <TapRehearsal />
    </ShowAheadContext>
  );
}

function TabsView({ state, descriptors, navigation }: TabsProps): ReactElement {
  const [shown, showAhead] = useShownAhead(state);
  return (
    <>
      {/* The bar lies below the scenes and covers none of them. */}
      <BottomTabBarHeightContext value={0}>
        <Scenes state={shown} descriptors={descriptors} />
      </BottomTabBarHeightContext>
      <ShowAheadContext value={showAhead}>
        <TabBar state={shown} navigation={navigation} />
      </ShowAheadContext>
    </>
  );
}

export const stackLayout = (props: ScenesProps): ReactElement => <StackView {...props} />;
export const tabLayout = (props: TabsProps): ReactElement => <TabsView {...props} />;
