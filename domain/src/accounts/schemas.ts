import { z } from 'zod';

import { abilitiesSchema } from '../age/policy';
import { characterCount, exactText, idSchema, requiredText, timestampSchema } from '../api/fields';

const EMAIL_PROBLEM = 'Enter an e-mail address, such as ann@example.com.';
export const emailSchema = z
  .string(EMAIL_PROBLEM)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_PROBLEM, abort: true })
  .regex(z.regexes.email, EMAIL_PROBLEM);

const HANDLE_PROBLEM = 'Use 2 to 30 letters, digits, dots or underscores.';
export const handleSchema = z
  .string(HANDLE_PROBLEM)
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .regex(/^[a-z0-9_.]{2,30}$/, HANDLE_PROBLEM);

const MAX_PASSWORD_LENGTH = 200;
export const newPasswordSchema = exactText(MAX_PASSWORD_LENGTH).refine(
  (password) => characterCount(password) >= 8,
  'Use at least 8 characters.',
);
export const currentPasswordSchema = exactText(MAX_PASSWORD_LENGTH).min(1, 'Enter your password.');

export const displayNameSchema = requiredText(50, 'Enter your name.');

export const MAX_BIO_LENGTH = 160;

export const birthDateSchema = z.iso
  .date('Enter your date of birth.')
  .refine((date) => date >= '1900-01-01', 'Check the year of your date of birth.');

/** All that one member learns of another in a list, a card or a header. */
export const memberSummarySchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type MemberSummary = z.output<typeof memberSummarySchema>;

/** A teen's welcome, and the note on turning 18. */
export const ageNoteSchema = z.enum(['welcome', 'adult'], 'Choose welcome or adult.');

/** The signed-in member's own account. */
export const meSchema = memberSummarySchema.extend({
  email: z.string(),
  birthDate: z.iso.date(),
  bio: z.string(),
  status: z.enum(['active', 'suspended', 'deleting']),
  pushToken: z.string().nullable(),
  approveFollowers: z.boolean(),
  isModerator: z.boolean(),
  isTeen: z.boolean(),
  /** Null once it has been read. */
  ageNote: ageNoteSchema.nullable(),
  abilities: abilitiesSchema,
  storeId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Me = z.output<typeof meSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: meSchema });
export type SignedIn = z.output<typeof signedInSchema>;
