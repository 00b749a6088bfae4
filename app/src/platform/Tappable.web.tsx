import type { MouseEvent, ReactElement } from 'react';

import type { TappableProps } from './Tappable';
import './quietTouches';
import './tappable.css';

/**
 * `Pressable` follows each press, hover and change of focus in script, and answers Space for one role only.
 * A browser's own button does all of that by itself.
 */
export function Tappable({
  onPress,
  disabled,
  className,
  accessibilityHint,
  hitSlop,
  ...button
}: TappableProps): ReactElement {
  function press(event: MouseEvent): void {
    // Whatever lies around the button, such as a map, was not pressed.
    event.stopPropagation();
    if (!disabled) onPress?.();
  }
  // A browser's own `disabled` would take the focus from a button that is only busy.
  const unavailable = disabled && { 'aria-disabled': true, tabIndex: -1 };
  return (
    <button {...button} {...unavailable} type="button" onClick={press} className={`tappable ${className}`} />
  );
}
