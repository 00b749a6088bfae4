import type { ReactElement, ReactNode } from 'react';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';

export interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

interface Props extends ToggleProps {
  role: 'switch' | 'checkbox';
  children: ReactNode;
}

/** The whole row turns on and off, so it is one large target with one name. */
export function Toggle({
  role,
  value,
  onChange,
  disabled = false,
  className,
  children,
}: Props): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={classes('min-h-11 flex-row items-center gap-3 py-1 active:opacity-70', className)}
    >
      {children}
    </Tappable>
  );
}
