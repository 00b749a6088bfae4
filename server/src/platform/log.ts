import { scrubMessage } from '@social-commerce/domain/privacy/scrub';
import { pino, type Logger } from 'pino';

import type { Settings } from './settings';

/** Keeps only these fields, because a database error's others quote the row that caused it. */
function describeError(error: Error & { code?: string }): object {
  const message = String(error.message);
  // A stack begins with the message.
  const frames = error.stack?.replace(message, '').match(/^\s+at .*/gm);
  return { type: error.name, code: error.code, message: scrubMessage(message), stack: frames?.join('\n') };
}

export function createLog(settings: Settings): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } });
}
