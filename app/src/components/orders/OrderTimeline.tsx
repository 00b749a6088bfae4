import type { Order } from '@social-commerce/domain/orders/schemas';
import { orderStatusSchema } from '@social-commerce/domain/orders/steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';
import { formatDayAndClock } from '@/lib/dates';

import { STATUS_TAGS } from './orderWords';

const FULL_COURSE = orderStatusSchema.exclude(['cancelled']).options;

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const reached = new Map(order.timeline.map(({ status, at }) => [status, at]));
  const isOver = order.status === 'cancelled' || order.status === 'completed';
  const statuses = isOver ? [...reached.keys()] : FULL_COURSE;
  return (
    <View role="list" aria-label="Timeline" className="px-1">
      {statuses.map((status, index) => {
        const at = reached.get(status);
        const next = statuses[index + 1];
        return (
          <View key={status} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              {status === 'cancelled' ? (
                <Icon name="cancel" color="danger" />
              ) : (
                <Icon
                  name={at ? 'check-circle' : 'radio-button-unchecked'}
                  color={at ? 'accent' : 'outline'}
                />
              )}
              {next && (
                <View
                  className={classes('min-h-3 w-0.5 flex-1', reached.has(next) ? 'bg-accent' : 'bg-outline')}
                />
              )}
            </View>
            <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant={status === order.status ? 'strong' : 'body'} tone={at ? 'primary' : 'secondary'}>
                {STATUS_TAGS[status].label}
              </Text>
              {at ? (
                <Text variant="small" tone="secondary" tabular>
                  {formatDayAndClock(at)}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
