import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAppearance } from '@/redux/appearanceSlice';
import { palettes } from './palettes';
import { applyAppearance } from './systemAppearance';
import { ThemeScope } from './ThemeScope';

/** Applies the member's light, dark or system choice, and centres the app in a wide window. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const choice = useSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;

  useEffect(() => applyAppearance(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);

  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="w-full max-w-column flex-1 self-center bg-page web:sm:box-content web:sm:border-x web:sm:border-divider">
        {children}
      </View>
    </ThemeScope>
  );
}
