import { PURGE_AFTER_DAYS } from '@social-commerce/domain/deletion/terms';
import { moderationEndpoints } from '@social-commerce/domain/moderation/endpoints';
import { MAX_DECISION_REASON_LENGTH } from '@social-commerce/domain/moderation/schemas';
import { useState, type ReactElement } from 'react';

import { useCorrectBirthDateMutation } from '@/api/moderation';
import { FormDate } from '@/components/forms/FormDate';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';

export function BirthDateCorrection({ id }: { id: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const toast = useToast();
  const [correct] = useCorrectBirthDateMutation();
  const form = useSchemaForm({
    schema: moderationEndpoints.correctBirthDate.body,
    initialValues: { birthDate: '', reason: '' },
    onSubmit: async (body) => {
      await correct({ params: { id }, body }).unwrap();
      form.reset();
      setOpen(false);
      toast('Birth date corrected');
    },
  });
  return (
    <>
      <Button label="Correct birth date" variant="outline" onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title="Correct birth date">
        <Notice
          tone="warning"
          title="Check the year"
          message={`Under 18, their auctions, deliveries and deals in adult goods are cancelled for good. Under 13, they are also suspended, and erased after ${PURGE_AFTER_DAYS} days.`}
        />
        <FormDate form={form} name="birthDate" label="Date of birth" />
        <FormText
          form={form}
          name="reason"
          label="Reason"
          hint="How you know. The member may see it."
          multiline
          maxCharacters={MAX_DECISION_REASON_LENGTH}
        />
        <FormNotice form={form} />
        <Button label="Save birth date" loading={form.submitting} onPress={form.submit} />
      </Sheet>
    </>
  );
}
