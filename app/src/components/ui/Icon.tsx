import type { ReactElement } from 'react';
import { Glyph, type GlyphProps } from '@/platform/Glyph';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

export type IconName = GlyphProps['name'];
export type IconColor = ColorName | 'white';

interface Props {
  name: IconName;
  size?: number;
  color?: IconColor;
}

/** Screen readers skip an icon, so the control or text beside it must carry its meaning. */
export function Icon({ name, size = 24, color = 'primary' }: Props): ReactElement {
  const { colors } = useTheme();
  return <Glyph name={name} size={size} color={color === 'white' ? color : colors[color]} />;
}
