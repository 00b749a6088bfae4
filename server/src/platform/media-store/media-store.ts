import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files by key. A key is written once and never changes. */
export interface MediaStore {
  /** Stores a copy of a local file, durably by the time it resolves. */
  put(key: string, localFile: string): Promise<void>;
  /** Null when there is no such file. */
  size(key: string): Promise<number | null>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  remove(keys: readonly string[]): Promise<void>;
}
