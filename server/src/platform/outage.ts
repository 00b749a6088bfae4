/** Something that the server depends on is out of reach for now, so the same request may work later. */
export class Outage extends Error {
  constructor(what: string, { cause }: { cause: unknown }) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`${what}: ${message || code}`, { cause });
  }
}
