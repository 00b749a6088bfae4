import { getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import type { z } from 'zod';

import { newClientId } from '@/api/clientId';
import { toApiError, wasAlreadyRemoved, type ApiError } from '@/api/errors';
import { checkValues, problemAt, type FormRules } from '@/components/forms/checkValues';

interface FormOptions<Values, Schema extends z.ZodType> extends FormRules<Values, Schema> {
  initialValues: Values;
  /** Throw, as `.unwrap()` does, to show the failure. `clientId` stays the same until a submit has gone through. */
  onSubmit: (output: z.output<Schema>, extra: { clientId: string; values: Values }) => Promise<unknown>;
}

export interface SchemaForm<Values> {
  values: Values;
  set: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  /** Marks a field as visited, so that its problem shows. */
  touch: (name: keyof Values & string) => void;
  /** Takes a field, or a path into one, such as `lots.0.title`. */
  errorOf: (name: (keyof Values & string) | `${keyof Values & string}.${string}`) => string | undefined;
  /** A failure that belongs to no field, or a pointer to those that do. */
  notice: string | undefined;
  submit: () => void;
  submitting: boolean;
  dirty: boolean;
  reset: (values?: Values) => void;
}

/** A formik form that is checked by the same schema as the server's route. A failure never clears a field. */
export function useSchemaForm<Values extends object, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
): SchemaForm<Values> {
  const [refused, setRefused] = useState<{ error: ApiError; values: Values }>();
  const clientId = useRef<string>(undefined);
  const sending = useRef(false);

  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    async onSubmit(values): Promise<void> {
      const checked = checkValues(options, values);
      if (!checked.valid) return;
      setRefused(undefined);
      clientId.current ??= newClientId();
      try {
        await options.onSubmit(checked.output, { clientId: clientId.current, values });
        clientId.current = undefined;
      } catch (thrown) {
        if (wasAlreadyRemoved(thrown)) clientId.current = undefined;
        setRefused({ error: toApiError(thrown), values });
      }
    },
  });

  const { values } = formik;
  const submitted = formik.submitCount > 0;
  const checked = checkValues(options, values);
  const ownProblems = checked.valid ? {} : checked.problems;

  function errorOf(name: string): string | undefined {
    const own = submitted || getIn(formik.touched, name) ? problemAt(ownProblems, name) : undefined;
    const unchanged = refused && getIn(refused.values, name) === getIn(values, name);
    return own ?? (unchanged ? problemAt(refused.error.fields, name) : undefined);
  }

  function noticeOf(): string | undefined {
    if (!submitted) return undefined;
    const problems = Object.entries({ ...refused?.error.fields, ...ownProblems });
    const homeless = problems.find(([path]) => !((path.split('.')[0] ?? '') in values));
    if (homeless) return homeless[1];
    if (Object.keys(values).some(errorOf)) return 'Check the marked fields.';
    return problems.length === 0 ? refused?.error.message : undefined;
  }

  return {
    values,
    set: (name, value) => void formik.setFieldValue(name, value, false),
    touch: (name) => void formik.setFieldTouched(name, true, false),
    errorOf,
    notice: noticeOf(),
    submit(): void {
      if (sending.current) return;
      sending.current = true;
      void formik.submitForm().finally(() => (sending.current = false));
    },
    submitting: formik.isSubmitting,
    dirty: formik.dirty,
    reset(next): void {
      setRefused(undefined);
      clientId.current = undefined;
      formik.resetForm(next && { values: next });
    },
  };
}
