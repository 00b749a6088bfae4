import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { MAX_NOTE_LENGTH, type Order } from '@social-commerce/domain/orders/schemas';
import type { Party } from '@social-commerce/domain/orders/steps';
import { useState, type ReactElement } from 'react';

import { useAskForOrderHelpMutation } from '@/api/orders';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';

/** For a ready order that is stuck, and for a no-show that the buyer disputes. */
export function AskModerator({ order, role }: { order: Order; role: Party }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const [ask] = useAskForOrderHelpMutation();
  const form = useSchemaForm({
    schema: orderEndpoints.askForHelp.body,
    initialValues: { message: '' },
    onSubmit: async (body, { clientId }) => {
      await ask({ params: { id: order.id }, body: { ...body, clientId } }).unwrap();
      form.reset();
      setOpen(false);
    },
  });

  const disputes = order.noShow && role === 'buyer';
  if (order.help === 'open') {
    return <Notice icon="support-agent" message="A moderator has your request. You'll get their answer." />;
  }
  if (!disputes && order.status !== 'ready') return null;

  const label = disputes ? 'Report a wrong no-show' : 'Ask a moderator';
  return (
    <>
      <Button label={label} variant="ghost" icon="support-agent" onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <Text tone="secondary">
          {disputes
            ? 'If you came as agreed, a moderator can take the no-show off your record.'
            : "If you can't finish this order together, a moderator can cancel or complete it."}
        </Text>
        <FormText
          form={form}
          name="message"
          label="What happened?"
          hint="Only moderators see it."
          multiline
          maxCharacters={MAX_NOTE_LENGTH}
        />
        <FormNotice form={form} />
        <Button label="Send" loading={form.submitting} onPress={form.submit} />
      </Sheet>
    </>
  );
}
