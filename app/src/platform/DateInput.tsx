import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';
import { useTheme } from '@/theme/useTheme';
import { Tappable } from './Tappable';

export interface DateInputProps {
  label: string;
  /** YYYY-MM-DD, or empty. */
  value: string;
  onChange: (date: string) => void;
  invalid: boolean;
}

/** Picks a past day. It reads and writes the local day, at noon, so no zone or summer time can move it. */
export function DateInput({ label, value, onChange, invalid }: DateInputProps): ReactElement {
  const { scheme } = useTheme();
  const [wheelOpen, setWheelOpen] = useState(false);
  const [today] = useState(() => new Date());
  const shown = value ? parseISO(`${value}T12:00`) : today;
  const text = value ? format(shown, 'd MMMM yyyy') : 'Choose a date';
  const picker = {
    value: shown,
    mode: 'date',
    display: 'spinner',
    minimumDate: new Date(1900, 0, 1),
    maximumDate: today,
    onValueChange: (_event: unknown, date: Date): void => onChange(format(date, 'yyyy-MM-dd')),
  } as const;

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setWheelOpen(!wheelOpen);
  }

  return (
    <>
      <Tappable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        onPress={open}
        className={classes(
          'min-h-12 flex-row items-center justify-between rounded-lg border bg-field p-3 active:opacity-70',
          invalid ? 'border-danger' : 'border-outline',
        )}
      >
        <Text tone={value ? 'primary' : 'secondary'}>{text}</Text>
        <Icon name="calendar-today" size={20} color="secondary" />
      </Tappable>
      {wheelOpen && <DateTimePicker {...picker} themeVariant={scheme} />}
    </>
  );
}
