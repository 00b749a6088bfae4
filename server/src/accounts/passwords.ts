import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

// The library's defaults are Argon2id with 19 MiB and two passes.
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they compose an accented letter.
  return hash(password.normalize('NFKC'));
}

let decoyHash: Promise<string> | undefined;

/** Takes as long without an account as with one, so timing doesn't tell which addresses are members'. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  return verify(
    passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID()))),
    password.normalize('NFKC'),
  );
}
