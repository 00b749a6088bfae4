import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

/** Every response carries the server's clock here, in milliseconds, so countdowns can follow it. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** One HTTP route. The server, the app, the tests and the OpenAPI document all read this one description. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `API_PREFIX`, with a `:name` for each field of `params`. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the answer has no body. */
  response?: z.ZodType;
  /** Defaults to 200, or to 204 when there is no `response`. */
  status?: 201 | 202;
  /** Called without signing in, as every route under `/auth/` is. */
  anonymous?: true;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes to call an endpoint. */
export type CallOf<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> };

/** The same request once it is checked, with its defaults filled in. */
export type InputOf<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type AnswerOf<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : void;

export function successStatus(endpoint: Endpoint): number {
  return endpoint.status ?? (endpoint.response ? 200 : 204);
}

export function pathOf(endpoint: Endpoint, params: Record<string, unknown> = {}): string {
  const filled = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  return API_PREFIX + filled;
}
