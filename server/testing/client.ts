import assert from 'node:assert/strict';

import {
  pathOf,
  successStatus,
  type AnswerOf,
  type CallOf,
  type Endpoint,
} from '@social-commerce/domain/api/endpoint';
import { errorBodySchema, type ErrorDetail } from '@social-commerce/domain/api/errors';

export interface Outcome<Body> {
  status: number;
  headers: Headers;
  /** Set on success. */
  body: Body;
  /** Set on failure. */
  error: ErrorDetail;
}

/** The typed input of an endpoint, or any other shape for a test of bad input. */
type LooseCall = { params?: Record<string, unknown>; query?: object; body?: unknown };
type CallArguments<E extends Endpoint> = keyof CallOf<E> extends never ? [] : [input: CallOf<E>];

/** Calls a real server over HTTP, and holds each answer to its schema: a missing or an extra field fails. */
export class Client {
  accessToken?: string;

  constructor(public url: string) {}

  fetch(path: string, init: RequestInit = {}) {
    const authorization = this.accessToken ? { authorization: `Bearer ${this.accessToken}` } : undefined;
    return fetch(new URL(path, this.url), {
      ...init,
      headers: { ...authorization, ...(init.headers as object) },
    });
  }

  /** Returns the outcome, whatever it is. */
  async attempt<E extends Endpoint>(endpoint: E, input: LooseCall = {}): Promise<Outcome<AnswerOf<E>>> {
    const query = Object.entries(input.query ?? {}).filter(([, value]) => value !== undefined);
    const search = query.length > 0 ? `?${new URLSearchParams(query).toString()}` : '';
    const response = await this.fetch(pathOf(endpoint, input.params) + search, {
      method: endpoint.method,
      ...(input.body !== undefined && {
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(input.body),
      }),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    const body: unknown = text === '' ? undefined : isJson ? JSON.parse(text) : text;
    if (response.ok) {
      assert.equal(response.status, successStatus(endpoint));
      assert.deepEqual(body, endpoint.response?.parse(body));
    }
    const error = response.ok ? undefined : errorBodySchema.parse(body).error;
    return { status: response.status, headers: response.headers, body, error } as Outcome<AnswerOf<E>>;
  }

  /** Returns the answer, and throws on a refusal. */
  async call<E extends Endpoint>(endpoint: E, ...[input]: CallArguments<E>): Promise<AnswerOf<E>> {
    const { status, body, error } = await this.attempt(endpoint, input as LooseCall | undefined);
    if (status >= 400)
      throw new Error(`${endpoint.method} ${endpoint.path} answered ${status}: ${JSON.stringify(error)}`);
    return body;
  }
}
