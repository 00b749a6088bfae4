import type { BottomTabNavigatorProps } from '@react-navigation/bottom-tabs';

/** A phone keeps the library's own view, whose scenes are native screens. */
export const tabLayout: BottomTabNavigatorProps['layout'] = undefined;
