import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { classes } from '@/lib/classes';
import { Chip } from './Chip';
import type { IconName } from './Icon';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; disabled?: boolean }[];
  /** One value for a single choice, or an array where several may be chosen. */
  value: Value | readonly Value[] | undefined;
  /** Receives the value of the chip that was pressed. */
  onChange: (value: Value) => void;
  /** One line that scrolls from edge to edge, in place of wrapping. */
  scrollable?: boolean;
}

export function ChipGroup<Value extends string | number | null | undefined>({
  label,
  options,
  value,
  onChange,
  scrollable = false,
}: Props<Value>): ReactElement {
  const several = Array.isArray(value);
  const chips = (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      className={classes('flex-row gap-x-2', scrollable ? 'px-4' : 'flex-wrap')}
    >
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          role={several ? 'checkbox' : 'radio'}
          selected={several ? value.includes(option) : value === option}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
  if (!scrollable) return chips;
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {chips}
      </ScrollView>
    </View>
  );
}
