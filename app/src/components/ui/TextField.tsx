import { characterCount } from '@social-commerce/domain/api/fields';
import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { BareInput, type InputProps } from './BareInput';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is marked and never cut, so a paste loses nothing. */
  maxCharacters?: number;
  /** Fixed text before the value, such as a currency. */
  prefix?: string;
  right?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  maxCharacters,
  prefix,
  right,
  className,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const counter = maxCharacters ? { used: characterCount(input.value), limit: maxCharacters } : undefined;
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      counter={counter}
      noteId={noteId}
      className={className}
    >
      <View
        className={classes(
          'flex-row items-center rounded-lg border border-outline bg-field',
          focused && 'border-accent',
          error && 'border-danger',
        )}
      >
        {prefix ? (
          <Text tone="secondary" className="pl-3">
            {prefix}
          </Text>
        ) : null}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error || hint}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className={classes(
            'flex-1 rounded-lg p-3',
            input.multiline ? 'min-h-28' : 'min-h-12',
            prefix && 'pl-1.5',
          )}
        />
        {right}
      </View>
    </FieldFrame>
  );
}
