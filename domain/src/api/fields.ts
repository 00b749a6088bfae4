import { z } from 'zod';

export const idSchema = z.guid('This is not a valid id.').toLowerCase();
export const idParams = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();

/** Counts code points, as PostgreSQL does, so an emoji is one character everywhere. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

// A database can't hold NUL, and half of a surrogate pair would silently become another character.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Text kept exactly as it was sent. */
export function exactText(maxCharacters: number): z.ZodString {
  return withTextChecks(z.string('Enter some text.'), maxCharacters);
}

/** Text that a member wrote, trimmed. It may be empty. */
export function plainText(maxCharacters: number): z.ZodString {
  return withTextChecks(z.string('Enter some text.').trim(), maxCharacters);
}

export function requiredText(maxCharacters: number, whenEmpty: string): z.ZodString {
  return withTextChecks(z.string(whenEmpty).trim().min(1, whenEmpty), maxCharacters);
}

function withTextChecks(schema: z.ZodString, maxCharacters: number): z.ZodString {
  return schema
    .refine(
      (text) => !UNSTORABLE.test(text),
      "This has a character that can't be saved. Remove it and try again.",
    )
    .refine(
      (text) => text.length <= maxCharacters || characterCount(text) <= maxCharacters,
      `Use at most ${maxCharacters} characters.`,
    )
    .meta({ maxLength: maxCharacters });
}

/** Repeating a creating request with the same `clientId` gets the first result and makes nothing twice. */
export const clientIdSchema = exactText(64).optional();

/** No search within the limit is an error, so what can't be stored is read as a space. */
export const searchTextSchema = withTextChecks(
  z.string('Enter some text.').overwrite((text) => text.split(UNSTORABLE).join(' ').trim()),
  100,
);
