import { v7 } from 'uuid';

/** Ids rise with time, which keeps indexes compact and orders rows made in the same millisecond. */
export function newId(): string {
  return v7();
}
