import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import type { ReactElement } from 'react';

import type { GlyphProps } from './Glyph';

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  // A browser fetches the second font only for an icon that the first lacks, such as one with a computed name.
  const font = `${size}px/1 UsedIcons, AllIcons`;
  return (
    <span
      aria-hidden
      className="relative inline-block shrink-0 select-none"
      style={{ width: size, height: size, font, color }}
    >
      {String.fromCodePoint(codePoints[name])}
    </span>
  );
}
