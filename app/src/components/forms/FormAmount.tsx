import type { ReactElement } from 'react';

import { FormText, type FormTextProps } from './FormText';

/** Its name must also be in the form's `amounts`. */
export function FormAmount<Values>({
  currency,
  ...field
}: FormTextProps<Values> & { currency: string }): ReactElement {
  return <FormText inputMode="decimal" autoComplete="off" placeholder="0.00" prefix={currency} {...field} />;
}
