import type { Logger } from 'pino';

import { MISSING_REFERENCE, sqlState } from '../database/errors';
import { conflict, Failure, invalid, tooLarge } from './failure';

/** What the client is told about any error. Only unexpected ones are logged. */
export function toFailure(error: unknown, log: Logger, where: string): Failure {
  if (error instanceof Failure) return error;
  const { statusCode = 500, message } = error as Error & { statusCode?: number };
  if (statusCode === 413) return tooLarge('The request is too large.');
  if (statusCode >= 400 && statusCode < 500) return invalid('body', `The request can't be read: ${message}`);
  if (sqlState(error) === MISSING_REFERENCE)
    return conflict('gone', 'Something that this needs was just deleted.');
  log.error({ err: error, where }, 'A request failed');
  return new Failure(500, { code: 'server_error', message: 'Something went wrong on our side. Try again.' });
}
