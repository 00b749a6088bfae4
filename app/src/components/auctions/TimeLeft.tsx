import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';

import { formatCountdown, urgencyOf } from './countdown';

/** The only thing that a tick renders. */
export function TimeLeft({ until }: { until: string }): ReactElement {
  const secondsLeft = useSecondsLeft(until);
  return (
    <Text variant="heading" tabular role="timer" tone={urgencyOf(secondsLeft)}>
      {formatCountdown(secondsLeft)}
    </Text>
  );
}
