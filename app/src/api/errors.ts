import { ALREADY_REMOVED, errorBodySchema, type ErrorDetail } from '@social-commerce/domain/api/errors';

/** Every failure in the app has this one shape. `message` can be shown as it is. */
export interface ApiError {
  /** 0 when the server gave no answer. */
  status: number;
  code: string;
  message: string;
  fields: Record<string, string>;
  /** What a code adds of its own, such as `minimum` for `outbid`. */
  extras: Record<string, unknown>;
}

/** Carries an `ApiError` through `throw`. */
export class Failure extends Error {
  readonly error: ApiError;

  constructor(status: number, { code, message, fields = {}, ...extras }: ErrorDetail) {
    super(message);
    this.error = { status, code, message, fields, extras };
  }
}

const UNREACHABLE = {
  code: 'unreachable',
  message: "Can't reach the server. Check your connection and try again.",
};
const UNEXPECTED = { code: 'unexpected', message: 'Something went wrong. Try again.' };
const GATEWAY_STATUSES = [502, 503, 504];

export function unreachable(): Failure {
  return new Failure(0, UNREACHABLE);
}

/** A refusal by the app itself, such as a file that it can't read. */
export function refusal(code: string, message: string): Failure {
  return new Failure(0, { code, message });
}

export function isGatewayStatus(status: number): boolean {
  return GATEWAY_STATUSES.includes(status);
}

export function failureOf(status: number, body: unknown): Failure {
  const parsed = errorBodySchema.safeParse(body);
  if (parsed.success) return new Failure(status, parsed.data.error);
  return isGatewayStatus(status) ? unreachable() : new Failure(status, UNEXPECTED);
}

/** Reads whatever was caught, or a query's `error`. */
export function toApiError(thrown: unknown): ApiError {
  if (thrown instanceof Failure) return thrown.error;
  if (typeof thrown === 'object' && thrown !== null && 'extras' in thrown) return thrown as ApiError;
  return new Failure(0, UNEXPECTED).error;
}

/** An earlier try with this `clientId` went through, and what it made is gone. */
export function wasAlreadyRemoved(thrown: unknown): boolean {
  return toApiError(thrown).code === ALREADY_REMOVED;
}

/** True when the same request may work later, so a queue keeps it and a screen keeps its cached data. */
export function isTemporary(error: ApiError): boolean {
  return (
    error.code === UNREACHABLE.code || error.status >= 500 || error.status === 429 || error.status === 401
  );
}
