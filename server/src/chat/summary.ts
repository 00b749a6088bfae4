import type { Selectable } from 'kysely';

import type { Tables } from '../platform/database/tables';

const SUMMARY_CHARACTERS = 120;

export type MessageContent = Pick<Selectable<Tables['messages']>, 'text' | 'shared_type'>;

/** One line for the inbox or a notification. It never names a shared item, which the reader may not see. */
export function summaryOf({ text, shared_type }: MessageContent): string {
  if (text === null) return shared_type ? `Shared a ${shared_type}` : 'Sent a photo';
  const characters = Array.from(text.replace(/\s+/g, ' '));
  return (
    characters.slice(0, SUMMARY_CHARACTERS).join('') + (characters.length > SUMMARY_CHARACTERS ? '…' : '')
  );
}
