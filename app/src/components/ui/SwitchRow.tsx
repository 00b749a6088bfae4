import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { classes } from '@/lib/classes';
import { Caption } from './Caption';

interface Props {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled = false,
  className,
}: Props): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={classes('min-h-11 flex-row items-center gap-3 py-1 active:opacity-70', className)}
    >
      <Caption label={label} description={description} />
      <View
        className={classes(
          'h-7 w-12 justify-center rounded-full px-0.5',
          value ? 'items-end bg-button' : 'bg-gray-500',
          disabled && 'opacity-50',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
