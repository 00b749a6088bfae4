import type { ClientFrame, ServerFrame } from '@social-commerce/domain/socket/frames';

import { socketUrl } from '@/api/address';
import { noteServerTime } from '@/api/serverClock';

const QUIET_BEFORE_PING_MS = 20_000;
const ANSWER_WITHIN_MS = 8000;

interface LinkEvents {
  onFrame: (frame: ServerFrame) => void;
  /** With no code when the link just went silent. Never called after `close`. */
  onLost: (closeCode?: number) => void;
}

export interface Link {
  send: (frame: ClientFrame) => void;
  /** Asks for a sign of life now. */
  check: () => void;
  owesAnswer: () => boolean;
  close: () => void;
}

/** One WebSocket, signed in by its first frame. Mobile networks drop links silently, so it pings when quiet. */
export function openLink(token: string, { onFrame, onLost }: LinkEvents): Link {
  const webSocket = new WebSocket(socketUrl());
  let askedAt = Date.now();
  let awaitingAnswer = true;
  let timer = setTimeout(() => lose(), ANSWER_WITHIN_MS);

  function send(frame: ClientFrame): void {
    if (webSocket.readyState === WebSocket.OPEN) webSocket.send(JSON.stringify(frame));
  }

  function check(): void {
    if (awaitingAnswer) return;
    awaitingAnswer = true;
    askedAt = Date.now();
    clearTimeout(timer);
    timer = setTimeout(() => lose(), ANSWER_WITHIN_MS);
    send({ type: 'ping' });
  }

  function close(): void {
    clearTimeout(timer);
    webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
    webSocket.close();
  }

  function lose(closeCode?: number): void {
    close();
    onLost(closeCode);
  }

  webSocket.onopen = (): void => send({ type: 'auth', token });
  webSocket.onclose = (event): void => lose(event.code);
  webSocket.onmessage = (event): void => {
    const frame = JSON.parse(String(event.data)) as ServerFrame;
    awaitingAnswer = false;
    clearTimeout(timer);
    timer = setTimeout(check, QUIET_BEFORE_PING_MS);
    if (frame.type === 'ready' || frame.type === 'pong') noteServerTime(frame.serverTime, askedAt);
    onFrame(frame);
  };

  return { send, check, owesAnswer: () => awaitingAnswer, close };
}
