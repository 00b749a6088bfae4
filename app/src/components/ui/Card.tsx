import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';

interface Props {
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void;
  className?: string;
  children: ReactNode;
}

const CARD = 'gap-2 overflow-hidden rounded-xl border border-divider bg-card p-4';

export function Card({ onPress, className, children }: Props): ReactElement {
  if (!onPress) return <View className={classes(CARD, className)}>{children}</View>;
  return (
    <Tappable role="button" onPress={onPress} className={classes(CARD, 'active:opacity-70', className)}>
      {children}
    </Tappable>
  );
}
