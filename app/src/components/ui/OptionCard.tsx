import type { ReactElement } from 'react';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';

interface Props {
  title: string;
  description?: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One of a few choices that each need a line of explanation. */
export function OptionCard({
  title,
  description,
  icon,
  selected,
  onPress,
  disabled = false,
}: Props): ReactElement {
  const color = selected ? 'accent' : 'secondary';
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={classes(
        'min-h-14 flex-row items-center gap-3 rounded-xl border p-3 active:opacity-70',
        selected ? 'border-accent bg-accent-soft' : 'border-outline bg-field',
      )}
    >
      {icon && <Icon name={icon} color={color} />}
      <Caption label={title} description={description} />
      <Icon
        name={disabled ? 'lock-outline' : selected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={color}
      />
    </Tappable>
  );
}
