import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  icon,
  selected = false,
  disabled = false,
  role = 'button',
}: Props): ReactElement {
  const tone = selected ? 'white' : 'primary';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      className={classes(
        'min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70',
        disabled && 'opacity-50',
      )}
    >
      <View
        className={classes(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          selected ? 'border-button bg-button' : 'border-divider bg-chip',
        )}
      >
        {icon && <Icon name={icon} size={16} color={tone} />}
        <Text variant="small" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}
