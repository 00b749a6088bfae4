import path from 'node:path';

import { z } from 'zod';

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|memory$)/, 'Give a postgres:// URL, or "memory"')
    .optional(),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'Give a zone such as America/Barbados')
    .default('America/Barbados'),
  RATE_LIMITS: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['on', 'off']))
    .default('on'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Something that the operator can put right. The command line prints it without a stack. */
export class OperatorError extends Error {}

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new OperatorError(`A setting is wrong.\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
