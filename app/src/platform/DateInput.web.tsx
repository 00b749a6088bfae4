import type { ReactElement } from 'react';

import { classes } from '@/lib/classes';
import { useTheme } from '@/theme/useTheme';

import type { DateInputProps } from './DateInput';

/** The browser's own field, whose value is already a day with no zone. */
export function DateInput({ label, value, onChange, invalid }: DateInputProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min="1900-01-01"
      max="9999-12-31"
      onChange={(event) => onChange(event.target.value)}
      style={{ colorScheme: scheme }}
      className={classes(
        'box-border min-h-12 w-full rounded-lg border border-solid bg-field p-3 font-sans text-[16px] font-medium outline-none focus-within:border-accent',
        value ? 'text-primary' : 'text-secondary',
        invalid ? 'border-danger' : 'border-outline',
      )}
    />
  );
}
