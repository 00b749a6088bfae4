import type { BottomTabNavigatorProps } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';

// A phone keeps the library's own views, whose scenes are native screens.
export const stackLayout: NativeStackNavigatorProps['layout'] = undefined;
export const tabLayout: BottomTabNavigatorProps['layout'] = undefined;
