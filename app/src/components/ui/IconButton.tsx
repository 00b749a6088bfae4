import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';
import { CountBadge } from './CountBadge';
import { Icon, type IconColor, type IconName } from './Icon';

const discClasses = cva('h-11 w-11 items-center justify-center rounded-full active:opacity-60', {
  variants: { variant: { plain: '', filled: 'bg-chip', primary: 'bg-button', overlay: 'bg-black/60' } },
});

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` is for buttons on a photo, a video or a map. */
  variant?: 'plain' | 'filled' | 'primary' | 'overlay';
  color?: IconColor;
  /** A smaller glyph in the same tap area, for an action that repeats down a list. */
  quiet?: boolean;
  unread?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' || variant === 'overlay' ? 'white' : 'primary',
  quiet = false,
  unread = 0,
  disabled = false,
  className,
}: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={unread > 0 ? `${label}, ${unread} unread` : label}
      disabled={disabled}
      onPress={onPress}
      className={classes(discClasses({ variant }), disabled && 'opacity-40', className)}
    >
      <Icon name={icon} color={color} size={quiet ? 16 : undefined} />
      <CountBadge count={unread} className="absolute right-0 top-0" />
    </Tappable>
  );
}
