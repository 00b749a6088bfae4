import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/ui/FieldFrame';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { DateInput } from '@/platform/DateInput';

interface Props<Values> {
  form: SchemaForm<Values>;
  name: keyof Values & string;
  label: string;
  hint?: string;
}

/** A past day, held as YYYY-MM-DD. */
export function FormDate<Values>({ form, name, label, hint }: Props<Values>): ReactElement {
  const error = form.errorOf(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateInput
        label={label}
        value={String(form.values[name])}
        onChange={(date) => form.set(name, date as Values[typeof name])}
        invalid={Boolean(error)}
      />
    </FieldFrame>
  );
}
