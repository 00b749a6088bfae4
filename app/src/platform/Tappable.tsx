import type { ComponentType } from 'react';
import { Pressable, type ViewProps } from 'react-native';

export interface TappableProps extends ViewProps {
  onPress?: () => void;
  disabled?: boolean;
}

/** Anything that can be pressed. An `active:` class shows the press. */
export const Tappable: ComponentType<TappableProps> = Pressable;
