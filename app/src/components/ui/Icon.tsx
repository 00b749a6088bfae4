import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof MaterialIcons.glyphMap;
export type IconColor = ColorName | 'white';

interface Props {
  name: IconName;
  size?: number;
  color?: IconColor;
}

/** Screen readers skip an icon, so the control or text beside it must carry its meaning. */
export function Icon({ name, size = 24, color = 'primary' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={color === 'white' ? color : colors[color]} />
    </View>
  );
}
