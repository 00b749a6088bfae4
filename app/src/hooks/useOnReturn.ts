import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { afterPaint } from '@/lib/afterPaint';
import type { TabParamList } from '@/navigation/types';
import { onWindowFocus } from '@/platform/windowFocus';

/** Runs when the member comes back to this tab from another screen or window, or presses it again. */
export function useOnReturn(refresh: () => unknown): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  useEffect(() => {
    let callOff: (() => void) | undefined;
    const refreshIfShown = (): void => {
      callOff?.();
      // Asking draws the list again, which must not hold up the frame that brings it back.
      if (navigation.isFocused()) callOff = afterPaint(refresh);
    };
    const stops = [
      navigation.addListener('focus', refreshIfShown),
      navigation.addListener('tabPress', refreshIfShown),
      onWindowFocus(refreshIfShown),
      (): void => callOff?.(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, refresh]);
}
