import type { AnswerOf, Endpoint, InputOf } from '@social-commerce/domain/api/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Viewer } from '../../access/viewer';

/** `signedIn` also admits a suspended member, who may still see, export and delete their account. */
export type Audience = 'anyone' | 'signedIn' | 'member' | 'moderator';

interface RouteOptions {
  /** Requests a minute by one account, or one address before sign-in, apart from the general limit. */
  perMinute?: number;
  /** The handler reads `request.raw` itself, whatever the content type. */
  rawBody?: boolean;
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  audience: Audience;
  handle(call: object): unknown;
}

type OpenCall<E extends Endpoint> = InputOf<E> & { request: FastifyRequest; reply: FastifyReply };

type Handler<Call, E extends Endpoint> = (call: Call) => Promise<AnswerOf<E>>;

/** A route for active members, unless `audience` says otherwise. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: Handler<OpenCall<E> & { viewer: Viewer }, E>,
  options: RouteOptions & { audience?: Exclude<Audience, 'anyone'> } = {},
): Route {
  return { endpoint, audience: 'member', ...options, handle };
}

/** A route that needs no sign-in. */
export function openRoute<E extends Endpoint>(
  endpoint: E,
  handle: Handler<OpenCall<E>, E>,
  options: RouteOptions = {},
): Route {
  return { endpoint, audience: 'anyone', ...options, handle };
}
