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
  className,
  accessibilityHint,
  hitSlop,
  ...button
}: TappableProps): ReactElement {
  function press(event: MouseEvent): void {
    // Whatever lies around the button, such as a map, was not pressed.
    event.stopPropagation();
    onPress?.();
  }
  return <button {...button} type="button" onClick={press} className={`tappable ${className}`} />;
}
