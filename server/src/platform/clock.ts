/** The server's only source of time. SQL never reads the database's clock. */
export type Clock = () => Date;

export const systemClock: Clock = () => new Date(Date.now());

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A negative span gives an earlier time. */
export function after(instant: Date, spanMs: number): Date {
  return new Date(instant.getTime() + spanMs);
}

export function earlier(one: Date, other: Date): Date {
  return one <= other ? one : other;
}
