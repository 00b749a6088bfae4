import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { TabParamList } from '@/navigation/types';
import { onWindowFocus } from '@/platform/windowFocus';

/** Runs when the member comes back to this tab from another screen or window, or presses it again. */
export function useOnReturn(refresh: () => unknown): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  useEffect(() => {
    const refreshIfShown = (): void => {
      if (navigation.isFocused()) refresh();
    };
    const stops = [
      navigation.addListener('focus', refreshIfShown),
      navigation.addListener('tabPress', refreshIfShown),
      onWindowFocus(refreshIfShown),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, refresh]);
}
