import type { ReactElement } from 'react';
import { Tappable } from '@/platform/Tappable';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** Floats over a screen's content. A list beneath it needs 88 points of padding at its end. */
export function Fab({ label, onPress, icon = 'add' }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-accent active:opacity-80"
    >
      <Icon name={icon} size={28} color="white" />
    </Tappable>
  );
}
