import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { BareInput, type InputProps } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends InputProps {
  /** Shown while the field is empty, and read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchPill({ label, className, ...input }: Props): ReactElement {
  return (
    <View
      className={classes(
        'flex-row items-center gap-2 rounded-full border border-divider bg-chip pl-3 web:focus-within:border-accent',
        className,
      )}
    >
      <Icon name="search" size={20} color="secondary" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        className="flex-1"
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="secondary"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
