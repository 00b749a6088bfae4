import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { SchemaForm } from '@/hooks/useSchemaForm';

export interface FormTextProps<Values> extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  form: SchemaForm<Values>;
  name: keyof Values & string;
}

export function FormText<Values>({ form, name, ...field }: FormTextProps<Values>): ReactElement {
  const value = String(form.values[name] ?? '');
  return (
    <TextField
      {...field}
      value={value}
      error={form.errorOf(name)}
      onChangeText={(text) => form.set(name, text as Values[typeof name])}
      onBlur={(event) => {
        // Passing through an empty field is no mistake yet.
        if (value !== '') form.touch(name);
        field.onBlur?.(event);
      }}
    />
  );
}
