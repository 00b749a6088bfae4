import { z } from 'zod';

/** `message` is a sentence that the app can show as it is. Some codes add fields of their own. */
export const errorDetailSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorDetail = z.output<typeof errorDetailSchema>;

/** The code of the 404 for a repeated `clientId` whose post, listing or yard sale has since been removed. */
export const ALREADY_REMOVED = 'already_removed';

export const errorBodySchema = z.object({ error: errorDetailSchema });

/** The first problem of each field, keyed by its dotted path, for a form or a 422. */
export function fieldProblems(error: z.ZodError): Record<string, string> {
  const problems = new Map<string, string>();
  for (const issue of error.issues) {
    const field = issue.path.map(String).join('.') || 'body';
    if (!problems.has(field)) problems.set(field, issue.message);
  }
  return Object.fromEntries(problems);
}
