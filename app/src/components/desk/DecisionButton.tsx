import { MAX_DECISION_REASON_LENGTH, reasonedSchema } from '@social-commerce/domain/moderation/schemas';
import { useState, type ReactElement } from 'react';

import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';

import { UsualReasons } from './UsualReasons';

export interface DecisionWords {
  label: string;
  /** What will happen, and who reads the reason. */
  consequence: string;
  done: string;
  destructive?: boolean;
  /** One tap fills in the reason. */
  usualReasons?: string[];
}

interface Props extends DecisionWords {
  /** Throws to show a refusal. */
  onDecide: (reason: string) => Promise<unknown>;
}

/** Every decision is logged with its reason, so each button first asks for one. */
export function DecisionButton({
  label,
  consequence,
  done,
  destructive,
  usualReasons,
  onDecide,
}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const toast = useToast();
  const form = useSchemaForm({
    schema: reasonedSchema,
    initialValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await onDecide(reason);
      form.reset();
      setOpen(false);
      toast(done);
    },
  });
  return (
    <>
      <Button
        label={label}
        variant={destructive ? 'danger' : 'outline'}
        className="grow"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <Text tone="secondary">{consequence}</Text>
        {usualReasons && (
          <UsualReasons
            reasons={usualReasons}
            value={form.values.reason}
            onChange={(reason) => form.set('reason', reason)}
          />
        )}
        <FormText
          form={form}
          name="reason"
          label="Reason"
          multiline
          maxCharacters={MAX_DECISION_REASON_LENGTH}
        />
        <FormNotice form={form} />
        <Button
          label={label}
          variant={destructive ? 'danger' : 'primary'}
          loading={form.submitting}
          onPress={form.submit}
        />
      </Sheet>
    </>
  );
}
