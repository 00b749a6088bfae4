import type { AnswerOf, CallOf, Endpoint } from '@social-commerce/domain/api/endpoint';

import { answerOf, send, type Reply, type RequestParts } from './http';
import { renewCredentials, requireCredentials } from './tokenRefresh';

type OmittableParts<Call> = { [Part in keyof Call]: object extends Call[Part] ? Part : never }[keyof Call];
type Relaxed<Call> = Omit<Call, OmittableParts<Call>> & Partial<Call>;

/** `CallOf`, except that a part with nothing required may be left out, and so may the whole. */
export type ArgumentOf<E extends Endpoint> =
  object extends Relaxed<CallOf<E>> ? Relaxed<CallOf<E>> | void : Relaxed<CallOf<E>>;

/** Tries with the current access token and, if that is refused, once more with a new one. */
export async function withAccessToken(attempt: (accessToken: string) => Promise<Reply>): Promise<unknown> {
  const credentials = requireCredentials();
  const reply = await attempt(credentials.accessToken);
  if (reply.status !== 401) return answerOf(reply);
  const renewed = await renewCredentials(credentials);
  return answerOf(await attempt(renewed.accessToken));
}

export async function request(endpoint: Endpoint, parts: RequestParts): Promise<unknown> {
  if (endpoint.anonymous || endpoint.path.startsWith('/auth/')) return answerOf(await send(endpoint, parts));
  return withAccessToken((accessToken) => send(endpoint, parts, accessToken));
}

/** Calls the server past the cache. It throws what `toApiError` reads. */
export function call<E extends Endpoint>(endpoint: E, argument: ArgumentOf<E>): Promise<AnswerOf<E>> {
  return request(endpoint, (argument ?? {}) as RequestParts) as Promise<AnswerOf<E>>;
}
