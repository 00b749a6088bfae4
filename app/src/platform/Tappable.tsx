import type { ReactElement, ReactNode } from 'react';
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
export function Tappable({ onPress, ...pressable }: TappableProps): ReactElement {
  // A handler with an optional parameter must not be given the event.
  return <Pressable {...pressable} onPress={onPress && (() => onPress())} />;
}
