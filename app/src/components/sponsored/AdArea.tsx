import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';

interface Props {
  onPress: (() => void) | undefined;
  className: string;
  children: ReactNode;
}

/** A part of a sponsored card: a button in a list, and the same part at rest in a preview. */
export function AdArea({ onPress, className, children }: Props): ReactElement {
  if (!onPress) return <View className={classes('min-h-11', className)}>{children}</View>;
  return (
    <Tappable role="button" onPress={onPress} className={classes('min-h-11 active:opacity-70', className)}>
      {children}
    </Tappable>
  );
}
