import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Text } from './Text';

interface Props {
  title?: string;
  description?: string;
  /** For rows, which bring their own padding. */
  flush?: boolean;
  className?: string;
  children: ReactNode;
}

/** A titled panel of a form or a settings page. */
export function Section({ title, description, flush = false, className, children }: Props): ReactElement {
  return (
    <View
      className={classes(
        'rounded-3xl border border-divider bg-card',
        flush ? 'py-2' : 'gap-4 p-4',
        className,
      )}
    >
      {title ? (
        <View className={classes('gap-1', flush && 'px-4 pb-1 pt-2')}>
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          {description ? (
            <Text variant="small" tone="secondary">
              {description}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}
