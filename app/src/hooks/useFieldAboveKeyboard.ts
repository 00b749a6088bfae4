import type { RefObject } from 'react';
import { Platform, TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

/** Leaves room for the field's hint or error. */
const MARGIN = 32;

/**
 * An `onLayout` for a scroll view that the keyboard shrinks, which brings the focused field back into view.
 * Android and browsers do so by themselves, but iOS leaves a field of several lines covered.
 */
export function useFieldAboveKeyboard(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent: { layout } }) => {
    const field = Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput();
    const page = content.current;
    if (!field || !page) return;
    page.measureInWindow((_x, pageTop) =>
      scroller.current?.getNativeScrollRef()?.measureInWindow((_left, frameTop) =>
        // It gives no answer for a field outside the page, such as one in a sheet.
        field.measureLayout(page, (_fieldLeft, top, _width, height) => {
          const needed = top + height + MARGIN - layout.height;
          if (needed > frameTop - pageTop) scroller.current?.scrollTo({ y: needed });
        }),
      ),
    );
  };
}
