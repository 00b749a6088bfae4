import { useContext, type ComponentProps, type ReactElement, type Ref } from 'react';
import { TextInput } from 'react-native';
import { classes } from '@/lib/classes';
import { SheetInput } from '@/platform/SheetInput';
import { useTheme } from '@/theme/useTheme';
import { InsideSheetContext } from './sheetContext';

export type InputProps = ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> };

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
