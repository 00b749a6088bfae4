import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

/** A sheet rises with the keyboard only for its own kind of input. */
export const SheetInput = cssInterop(BottomSheetTextInput, {
  className: 'style',
}) as ComponentType<TextInputProps>;
