import type { ReactElement, ReactNode } from 'react';

import { FormHeader } from '@/components/ui/FormHeader';
import { Screen } from '@/components/ui/Screen';
import type { SchemaForm } from '@/hooks/useSchemaForm';

import { FormNotice } from './FormNotice';

interface Props<Values> {
  title: string;
  submitLabel: string;
  form: SchemaForm<Values>;
  children: ReactNode;
}

/** A form that is sent from its header. A failure shows at the foot, wherever the page has scrolled to. */
export function FormScreen<Values>({ title, submitLabel, form, children }: Props<Values>): ReactElement {
  const action = { label: submitLabel, onPress: form.submit, loading: form.submitting };
  return (
    <Screen
      scroll
      header={<FormHeader title={title} action={action} />}
      footer={form.notice && <FormNotice form={form} />}
    >
      {children}
    </Screen>
  );
}
