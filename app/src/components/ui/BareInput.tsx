import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { useContext, type ComponentProps, type ComponentType, type ReactElement, type Ref } from 'react';
import { Platform, TextInput } from 'react-native';
import { classes } from '@/lib/classes';
import { useTheme } from '@/theme/useTheme';
import { InsideSheetContext } from './sheetContext';

export type InputProps = ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> };

// A sheet rises with the keyboard only for its own kind of input, which doesn't run in a browser.
const SheetInput = (
  Platform.OS === 'web' ? TextInput : cssInterop(BottomSheetTextInput, { className: 'style' })
) as ComponentType<InputProps>;

/** A text input in the app's type and colours, with no frame or visible label. */
export function BareInput({ className, ...props }: InputProps): ReactElement {
  const { colors } = useTheme();
  const Input = useContext(InsideSheetContext) ? SheetInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.secondary}
      maxFontSizeMultiplier={2}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      className={classes(
        'min-h-11 min-w-0 font-sans text-[16px] font-medium text-primary web:outline-none web:placeholder-shown:text-secondary',
        className,
      )}
    />
  );
}
