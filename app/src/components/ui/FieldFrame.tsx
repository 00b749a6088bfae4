import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  counter?: { used: number; limit: number };
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  className?: string;
  children: ReactNode;
}

/** A label above any control, with its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  counter,
  noteId,
  className,
  children,
}: Props): ReactElement {
  return (
    <View className={classes('gap-1.5', className)}>
      <Text variant="small" className="font-semibold">
        {label}
      </Text>
      {children}
      {error || hint || counter ? (
        <View className="flex-row gap-3">
          <Text
            id={noteId}
            role={error ? 'alert' : undefined}
            variant="small"
            tone={error ? 'danger' : 'secondary'}
            className="flex-1"
          >
            {error || hint}
          </Text>
          {counter && (
            <Text variant="small" tone={counter.used > counter.limit ? 'danger' : 'secondary'} tabular>
              {counter.used}/{counter.limit}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}
