import type { KeyboardEvent, ReactElement } from 'react';
import { TouchableWithoutFeedback, View } from 'react-native';

import type { TappableProps } from './Tappable';

const CURSOR = { cursor: 'pointer', touchAction: 'manipulation' } as const;
// React Native for the web answers Space on buttons alone.
const CHOSEN_BY_SPACE: TappableProps['role'][] = ['checkbox', 'switch', 'radio', 'tab'];

/** `Pressable` renders again at each press, release, hover and change of focus, which a browser's CSS shows by itself. */
export function Tappable({ onPress, disabled, style, ...view }: TappableProps): ReactElement {
  function onKeyDownCapture(event: KeyboardEvent): void {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat && !disabled) onPress?.();
  }
  return (
    <TouchableWithoutFeedback onPress={onPress} disabled={disabled}>
      <View
        {...view}
        {...(CHOSEN_BY_SPACE.includes(view.role) && { onKeyDownCapture })}
        style={disabled ? style : [CURSOR, style]}
      />
    </TouchableWithoutFeedback>
  );
}
