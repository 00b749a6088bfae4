import type { ErrorDetail } from '@social-commerce/domain/api/errors';

/** An expected refusal. Its message goes to the member as it is, so write a plain sentence. */
export class Failure extends Error {
  readonly status: number;
  readonly detail: ErrorDetail;

  constructor(status: number, detail: ErrorDetail) {
    // Nobody reads a refusal's stack, and capturing one is much of the cost of a lost bid.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(detail.message);
    Error.stackTraceLimit = stackTraceLimit;
    this.status = status;
    this.detail = detail;
  }
}

export function notSignedIn(message = 'Sign in to continue.', code = 'not_signed_in'): Failure {
  return new Failure(401, { code, message });
}

export function forbidden(code: string, message: string): Failure {
  return new Failure(403, { code, message });
}

/** The same whether the thing is absent or not the member's to see. */
export function notFound(thing: string): Failure {
  return new Failure(404, { code: 'not_found', message: `This ${thing} isn't available.` });
}

export function conflict(code: string, message: string, extra?: Record<string, unknown>): Failure {
  return new Failure(409, { code, message, ...extra });
}

export function tooLarge(message: string): Failure {
  return new Failure(413, { code: 'too_large', message });
}

export function invalid(field: string, message: string, code = 'invalid'): Failure {
  return new Failure(422, { code, message, fields: { [field]: message } });
}

export function invalidFields(fields: Record<string, string>): Failure {
  return new Failure(422, {
    code: 'invalid',
    message: Object.values(fields)[0] ?? 'Check what you entered.',
    fields,
  });
}

export function tooOften(waitMs: number): Failure {
  const retryAfterSec = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = retryAfterSec > 60 ? `${Math.ceil(retryAfterSec / 60)} minutes` : 'a minute';
  return new Failure(429, {
    code: 'too_often',
    message: `Too many tries. Try again in ${wait}.`,
    retryAfterSec,
  });
}

export function unavailable(code: string, message: string): Failure {
  return new Failure(503, { code, message, retryAfterSec: 2 });
}
