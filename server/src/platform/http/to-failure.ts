import type { Logger } from 'pino';

import { DISK_FULL, MISSING_REFERENCE, sqlState } from '../database/errors';
import { Outage } from '../outage';
import { conflict, Failure, invalid, tooLarge, unavailable } from './failure';

const OUT_OF_SPACE = new Set<unknown>(['ENOSPC', 'EDQUOT', DISK_FULL]);

/** What the client is told about any error. Only unexpected ones are logged. */
export function toFailure(error: unknown, log: Logger, where: string): Failure {
  if (error instanceof Failure) return error;
  const { statusCode = 500, message, code } = error as NodeJS.ErrnoException & { statusCode?: number };
  if (statusCode === 413) return tooLarge('The request is too large.');
  if (statusCode >= 400 && statusCode < 500) return invalid('body', `The request can't be read: ${message}`);
  if (sqlState(error) === MISSING_REFERENCE)
    return conflict('gone', 'Something that this needs was just deleted.');
  log.error({ err: error, where }, 'A request failed');
  if (OUT_OF_SPACE.has(code))
    return unavailable(
      'storage_full',
      "The server has run out of space, so this wasn't saved. Try again later.",
    );
  if (error instanceof Outage)
    return unavailable('unavailable', 'The service is interrupted. Try again in a moment.');
  return new Failure(500, { code: 'server_error', message: 'Something went wrong on our side. Try again.' });
}
