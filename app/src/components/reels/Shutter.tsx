import type { ReactElement } from 'react';
import { View } from 'react-native';

import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';

interface Props {
  recording: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function Shutter({ recording, disabled, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={recording ? 'Stop recording' : 'Start recording'}
      disabled={disabled}
      onPress={onPress}
      className={classes(
        'h-20 w-20 items-center justify-center rounded-full border-4 border-white bg-black/40 active:opacity-70',
        disabled && 'opacity-40',
      )}
    >
      <View className={classes('bg-danger', recording ? 'h-8 w-8 rounded-lg' : 'h-16 w-16 rounded-full')} />
    </Tappable>
  );
}
