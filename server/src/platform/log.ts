import { pino, type Logger } from 'pino';

import type { Settings } from './settings';

/** Keeps only these fields, because a database error's others quote the row that caused it. */
function describeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLog(settings: Settings): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } });
}
