import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Caption } from './Caption';
import { Toggle, type ToggleProps } from './Toggle';

export function SwitchRow(props: ToggleProps): ReactElement {
  return (
    <Toggle role="switch" {...props}>
      <Caption label={props.label} description={props.description} />
      <View
        className={classes(
          'h-7 w-12 justify-center rounded-full px-0.5',
          props.value ? 'items-end bg-button' : 'bg-gray-500',
          props.disabled && 'opacity-50',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Toggle>
  );
}
