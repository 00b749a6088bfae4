import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { COLUMN_WIDTH } from './src/theme/layout';
import { palettes } from './src/theme/palettes';

const colors = Object.fromEntries(
  Object.keys(palettes.dark).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

const forWeb = process.env.NATIVEWIND_OS === 'web';

// In a browser each of these sets CSS variables on every element, used or not, which slows each restyle.
const COSTLY_AND_UNUSED = [
  'backdropFilter',
  'backgroundOpacity',
  'borderOpacity',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'textOpacity',
  'touchAction',
  'transform',
];

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewind],
  corePlugins: forWeb ? Object.fromEntries(COSTLY_AND_UNUSED.map((name) => [name, false])) : {},
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      maxWidth: { column: `${COLUMN_WIDTH}px` },
      borderColor: { DEFAULT: 'rgb(var(--divider))' },
      fontFamily: {
        sans: forWeb ? ['Inter', 'system-ui', 'sans-serif'] : ['Inter'],
      },
    },
  },
} satisfies Config;
