import { ALREADY_REMOVED } from '@social-commerce/domain/api/errors';

import { Failure } from '../platform/http/failure';

/**
 * Loads the answer to a creating request. If its maker can't see the thing, this is a repeat of one that has since
 * been removed. A form must be told so, or it would try the same `clientId` for ever.
 */
export function answerCreated<Created>(loading: Promise<Created>): Promise<Created> {
  return loading.catch((error: unknown) => {
    if (!(error instanceof Failure && error.status === 404)) throw error;
    const message = 'Your earlier try went through, and has since been removed.';
    throw new Failure(404, { code: ALREADY_REMOVED, message });
  });
}
