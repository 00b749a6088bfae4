import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ThemeScope } from '@/theme/ThemeScope';

/** A `Screen` that is black in either theme, for video. */
export function DarkScreen(props: ComponentProps<typeof Screen>): ReactElement {
  const focused = useIsFocused();
  return (
    <ThemeScope scheme="dark" className="flex-1">
      {focused && <StatusBar style="light" />}
      <Screen {...props} />
    </ThemeScope>
  );
}
