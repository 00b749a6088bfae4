import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { palettes, type Palette, type Scheme } from './palettes';
import { SchemeContext } from './useTheme';

function toVariables(palette: Palette): ReturnType<typeof vars> {
  const channels = (hex: string): string =>
    [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
  return vars(Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)])));
}

const variables = { light: toVariables(palettes.light), dark: toVariables(palettes.dark) };

/** A view inside which the named colours take one scheme's values. */
export function ThemeScope({
  scheme,
  ...props
}: Omit<ViewProps, 'style'> & { scheme: Scheme }): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View {...props} style={variables[scheme]} />
    </SchemeContext>
  );
}
