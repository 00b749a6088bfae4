import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export interface GlyphProps {
  name: keyof typeof MaterialIcons.glyphMap;
  size: number;
  color: string;
}

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={color} />
    </View>
  );
}
