import type { ReactElement } from 'react';

import { FormText, type FormTextProps } from './FormText';

export function FormEmail<Values>(field: FormTextProps<Values>): ReactElement {
  return (
    <FormText inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...field} />
  );
}
