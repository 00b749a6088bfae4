import { fieldProblems } from '@social-commerce/domain/api/errors';
import { readTypedAmount } from '@social-commerce/domain/money/typed-amount';
import type { z } from 'zod';

export interface FormRules<Values, Schema extends z.ZodType> {
  /** Usually an endpoint's `body`. */
  schema: Schema;
  /** Fields that hold an amount as it was typed. They become wire amounts, or undefined when empty. */
  amounts?: (keyof Values & string)[];
  /** Lets its code or symbol be typed beside an amount. */
  currency?: string;
  /** Shapes the values for the schema, where the two differ. Amounts are already converted. */
  toInput?: (values: Values) => unknown;
}

type Checked<Output> = { valid: true; output: Output } | { valid: false; problems: Record<string, string> };

/** A problem at `location.lat` is shown beside `location`, unless the form has a field for the part itself. */
export function problemAt(problems: Record<string, string>, name: string): string | undefined {
  return problems[name] ?? Object.entries(problems).find(([path]) => path.startsWith(`${name}.`))?.[1];
}

export function checkValues<Values extends object, Schema extends z.ZodType>(
  { schema, amounts = [], currency, toInput }: FormRules<Values, Schema>,
  values: Values,
): Checked<z.output<Schema>> {
  const readings = amounts.map((name) => {
    const typed = String(values[name] ?? '').trim();
    return { name, typed, ...readTypedAmount(typed, currency) };
  });
  // An unreadable amount goes on as typed, so it blocks the form only if the schema looks at that field.
  const converted = Object.fromEntries(
    readings.map(({ name, typed, amount }) => [name, amount ?? (typed || undefined)]),
  );
  const input = { ...values, ...converted };

  const result = schema.safeParse(toInput ? toInput(input) : input);
  if (result.success) return { valid: true, output: result.data };

  const problems = fieldProblems(result.error);
  for (const { name, problem } of readings) if (problem && problems[name]) problems[name] = problem;
  return { valid: false, problems };
}
