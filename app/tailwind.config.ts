import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { COLUMN_WIDTH } from './src/theme/layout';
import { palettes } from './src/theme/palettes';

const colors = Object.fromEntries(
  Object.keys(palettes.dark).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      maxWidth: { column: `${COLUMN_WIDTH}px` },
      borderColor: { DEFAULT: 'rgb(var(--divider))' },
      fontFamily: {
        sans: process.env.NATIVEWIND_OS === 'web' ? ['Inter', 'system-ui', 'sans-serif'] : ['Inter'],
      },
    },
  },
} satisfies Config;
