import path from 'node:path';

import { DEFAULT_CURRENCY, toCents } from '@social-commerce/domain/money/amount';
import { readTypedAmount } from '@social-commerce/domain/money/typed-amount';
import { z } from 'zod';

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const port = z.coerce.number().int().min(0).max(65535);
const onOrOff = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['on', 'off']));
const addressList = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Give addresses such as 10.0.0.0/8')));
const price = z.string().transform((typed, check) => {
  const { amount, problem } = readTypedAmount(typed);
  if (amount !== undefined) return toCents(amount);
  check.addIssue(problem);
  return z.NEVER;
});

const settingsSchema = z.object({
  PORT: port.default(3000),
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
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'Give an smtp:// or smtps:// URL' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'Give an address, such as Market <market@example.com>').optional(),
  SAFETY_CONTACT: z.email('Give an e-mail address, such as safety@example.com').optional(),
  RATE_LIMITS: onOrOff.default('on'),
  PROMOTION_PRICE_SMALL: price.prefault('5.00'),
  PROMOTION_PRICE_MEDIUM: price.prefault('14.00'),
  PROMOTION_PRICE_LARGE: price.prefault('35.00'),
  PROMOTION_CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Give a three-letter code, such as BBD')
    .default(DEFAULT_CURRENCY),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXY: addressList.optional(),
  PLAIN_HTTP_FOR_DEVELOPMENT: onOrOff.default('off'),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

const GIVEN_TOGETHER: (keyof Settings)[][] = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
];

/** Something that the operator can put right. The command line prints it without a stack. */
export class OperatorError extends Error {}

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new OperatorError(`A setting is wrong.\n${z.prettifyError(parsed.error)}`);
  for (const names of GIVEN_TOGETHER) {
    const missing = names.filter((name) => parsed.data[name] === undefined);
    if (missing.length > 0 && missing.length < names.length)
      throw new OperatorError(`Set ${missing.join(' and ')} too: ${names.join(', ')} go together.`);
  }
  return parsed.data;
}
