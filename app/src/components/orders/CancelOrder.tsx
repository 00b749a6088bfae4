import { MAX_REASON_LENGTH, moveSchema, type Order } from '@social-commerce/domain/orders/schemas';
import { findStep, NO_SHOW_REASON, type Party } from '@social-commerce/domain/orders/steps';
import { useState, type ReactElement } from 'react';

import { useMoveOrdersMutation } from '@/api/orders';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useOnline } from '@/hooks/useOnline';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useThinkAgain } from '@/hooks/useThinkAgain';

const SELLER_REASONS = [NO_SHOW_REASON, 'Buyer asked to cancel', 'Item is damaged or lost'];

const WIN_WARNINGS: Record<Party, string> = {
  buyer: 'Sellers you order from will see this as a cancelled win.',
  seller: 'Your store will show this as a cancelled win. You can then offer the lot to the next bidder.',
};

export function CancelOrder({ order, role }: { order: Order; role: Party }): ReactElement | null {
  const online = useOnline();
  const thinkAgain = useThinkAgain();
  const [open, setOpen] = useState(false);
  const [moveOrders] = useMoveOrdersMutation();
  const step = findStep(order.status, 'cancelled', role);
  const form = useSchemaForm({
    schema: moveSchema.refine(({ reason }) => !step?.needsReason || Boolean(reason), {
      path: ['reason'],
      error: 'Choose a reason, or write your own.',
    }),
    initialValues: { status: 'cancelled', reason: '' },
    onSubmit: async (move) => {
      if (!(await thinkAgain(move.reason))) return;
      await moveOrders({ body: { ...move, orderIds: [order.id] } }).unwrap();
      setOpen(false);
    },
  });
  if (!step) return null;

  const declines = role === 'seller' && order.status === 'placed';
  const label = declines ? 'Decline order' : 'Cancel order';
  return (
    <>
      <Button
        label={declines ? 'Decline' : label}
        variant="outline"
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={`${label}?`}>
        {step.needsReason && (
          <ChipGroup
            label="Common reasons"
            options={SELLER_REASONS.map((reason) => ({ value: reason, label: reason }))}
            value={form.values.reason}
            onChange={(reason) => form.set('reason', reason)}
          />
        )}
        <FormText
          form={form}
          name="reason"
          label={step.needsReason ? 'Reason' : 'Reason (optional)'}
          hint={
            form.values.reason === NO_SHOW_REASON
              ? "A no-show goes on the buyer's record, and they can dispute it."
              : `The ${role === 'buyer' ? 'seller' : 'buyer'} sees it.`
          }
          maxCharacters={MAX_REASON_LENGTH}
        />
        {order.origin !== 'order' && <Notice tone="warning" message={WIN_WARNINGS[role]} />}
        <FormNotice form={form} />
        <Button label={label} variant="danger" loading={form.submitting} onPress={form.submit} />
        <Button label="Keep order" variant="secondary" onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
