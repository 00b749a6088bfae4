import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import type { ReactElement } from 'react';

import { useAddListingNoteMutation } from '@/api/listings';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';

export function NoteForm({ listingId, onDone }: { listingId: string; onDone: () => void }): ReactElement {
  const [addNote] = useAddListingNoteMutation();
  const toast = useToast();
  const form = useSchemaForm({
    schema: listingEndpoints.addNote.body,
    initialValues: { text: '' },
    async onSubmit(body, { clientId }): Promise<void> {
      await addNote({ params: { id: listingId }, body: { ...body, clientId } }).unwrap();
      toast('Note added');
      onDone();
    },
  });
  return (
    <>
      <FormText
        form={form}
        name="text"
        label="Note"
        hint="Everyone sees it with today's date. It can't be changed later."
        multiline
      />
      <FormNotice form={form} />
      <Button label="Add note" onPress={form.submit} loading={form.submitting} />
    </>
  );
}
