import type { Order } from '@social-commerce/domain/orders/schemas';
import { forwardStep, type Party } from '@social-commerce/domain/orders/steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMoveOrdersMutation } from '@/api/orders';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useOnline } from '@/hooks/useOnline';
import { classes } from '@/lib/classes';

import { NEEDS_CONNECTION, otherName, STEP_LABELS } from './orderWords';

interface Props {
  /** One order, or a bundle whose orders share a status. */
  orders: readonly [Order, ...Order[]];
  role: Party;
  className?: string;
}

function obstacleTo(orders: readonly Order[]): string {
  if (orders.some((order) => order.awaitsAddress)) return 'The buyer has to add an address first.';
  return orders.some((order) => order.awaitsCheck) ? 'Your listing has to be cleared first.' : '';
}

export function NextStepButton({ orders, role, className }: Props): ReactElement | null {
  const online = useOnline();
  const confirm = useConfirm();
  const [moveOrders, busy] = useAction(useMoveOrdersMutation());
  const [first] = orders;
  const status = forwardStep(first.status, role)?.to;
  const label = status && STEP_LABELS[status]?.[orders.length > 1 ? 'all' : 'one'];
  if (!status || !label) return null;

  async function advance(to: NonNullable<typeof status>): Promise<void> {
    // The button keeps its place from step to step, and after this one nobody can cancel.
    const agreed =
      to !== 'delivered' ||
      (await confirm({
        title: `Does ${otherName(first, role)} have ${orders.length > 1 ? 'them all' : 'it'}?`,
        message: "A delivered order can't be cancelled.",
        confirmLabel: 'Yes, delivered',
        cancelLabel: 'Not yet',
      }));
    if (agreed) await moveOrders({ body: { orderIds: orders.map((order) => order.id), status: to } });
  }

  const obstacle = online ? obstacleTo(orders) : NEEDS_CONNECTION;
  return (
    <View className={classes('gap-1', className)}>
      <Button label={label} loading={busy} disabled={obstacle !== ''} onPress={() => void advance(status)} />
      {obstacle ? (
        <Text variant="caption" tone="secondary" className="text-center">
          {obstacle}
        </Text>
      ) : null}
    </View>
  );
}
