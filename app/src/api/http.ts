import { pathOf, SERVER_TIME_HEADER, type Endpoint } from '@social-commerce/domain/api/endpoint';
import { create } from 'axios';

import { serverUrl } from './address';
import { timeRequest } from './connection';
import { failureOf, isGatewayStatus, unreachable } from './errors';
import { noteServerTime } from './serverClock';

const GIVE_UP_AFTER_MS = 20_000;

export const http = create({ validateStatus: null });

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  giveUpAfterMs?: number;
}

export interface Reply {
  status: number;
  data: unknown;
}

/** One try of one request. It rejects only when no answer came, and keeps the connection state and clock true. */
export async function send(endpoint: Endpoint, parts: RequestParts, accessToken?: string): Promise<Reply> {
  const url = serverUrl(pathOf(endpoint, parts.params as Record<string, unknown> | undefined));
  const askedAt = Date.now();
  const ended = timeRequest();
  try {
    const reply = await http.request<unknown>({
      method: endpoint.method,
      url,
      params: parts.query,
      paramsSerializer: { indexes: null },
      data: endpoint.body ? (parts.body ?? {}) : undefined,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Content-Type': endpoint.body ? 'application/json' : false,
      },
      timeout: parts.giveUpAfterMs ?? GIVE_UP_AFTER_MS,
    });
    noteServerTime(Number(reply.headers[SERVER_TIME_HEADER]), askedAt);
    ended(!isGatewayStatus(reply.status));
    return reply;
  } catch {
    ended(false);
    throw unreachable();
  }
}

export function answerOf(reply: Reply): unknown {
  if (reply.status >= 400) throw failureOf(reply.status, reply.data);
  return reply.data;
}
