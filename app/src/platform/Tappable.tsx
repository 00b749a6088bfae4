import type { ComponentType, ReactNode } from 'react';
import { Pressable } from 'react-native';

export interface TappableProps {
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  onPress: (() => void) | undefined;
  disabled?: boolean;
  className: string;
  children?: ReactNode;
  'aria-label'?: string;
  'aria-busy'?: boolean;
  'aria-checked'?: boolean;
  'aria-expanded'?: boolean;
  'aria-selected'?: boolean;
  'aria-valuetext'?: string;
  /** On a phone only. */
  accessibilityHint?: string;
  /** On a phone only. */
  hitSlop?: number;
}

/** Anything that can be pressed. An `active:` class shows the press. */
export const Tappable: ComponentType<TappableProps> = Pressable;
