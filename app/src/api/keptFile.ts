/** A picked or recorded file, copied to where it outlives a restart. It is plain data, so a draft can hold it. */
export interface KeptFile {
  name: string;
  contentType: string;
  bytes: number;
}

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;
