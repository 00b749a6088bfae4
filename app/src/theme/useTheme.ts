import { createContext, useContext } from 'react';
import { palettes, type Palette, type Scheme } from './palettes';

export const SchemeContext = createContext<Scheme>('dark');

/** The colours as values, for whatever takes no class name: icons, SVG and maps. */
export function useTheme(): { scheme: Scheme; colors: Palette } {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: palettes[scheme] };
}
