import {
  SIGNED_OUT_CLOSE_CODE,
  type ClientFrame,
  type FrameOf,
  type ServerFrame,
} from '@social-commerce/domain/socket/frames';

import { hasNetwork, noteFrame, noteReached } from '@/api/connection';
import type { Credentials } from '@/api/credentials';
import { createSignal } from '@/api/signal';
import { renewCredentials, signInLost } from '@/api/tokenRefresh';
import { readCredentials } from '@/platform/credentialStore';

import { backoffMs } from './backoff';
import { openLink, type Link } from './link';
import { probeServer } from './reachability';

const LONGEST_WAIT_MS = 30_000;

const frames = createSignal<ServerFrame>();
const caughtUp = createSignal();

let wanted = false;
let link: Link | undefined;
let ready = false;
let failures = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function drop(): void {
  clearTimeout(retryTimer);
  link?.close();
  link = undefined;
  ready = false;
}

function connect(): void {
  if (!wanted || link || !hasNetwork()) return;
  clearTimeout(retryTimer);
  const credentials = readCredentials();
  if (!credentials) return signInLost.emit();
  link = openLink(credentials.accessToken, {
    onFrame: receive,
    onLost: (closeCode) => void recover(credentials, closeCode),
  });
}

function receive(frame: ServerFrame): void {
  if (frame.type === 'ready') {
    ready = true;
    failures = 0;
    noteReached();
  } else {
    noteFrame();
  }
  frames.emit(frame);
  if (frame.type === 'ready' || frame.type === 'resync') caughtUp.emit();
}

async function recover(used: Credentials, closeCode?: number): Promise<void> {
  drop();
  const isFirstFailure = failures === 0;
  retryTimer = setTimeout(connect, backoffMs(failures++, LONGEST_WAIT_MS));
  if (closeCode !== SIGNED_OUT_CLOSE_CODE) return probeServer();
  // A refused refresh ends the session, which stops the socket. Any other failure is left to the retry.
  const renewed = await renewCredentials(used).catch(() => null);
  if (renewed && isFirstFailure) connect();
}

/** The app's one socket. It stays connected for as long as someone is signed in. */
export const socket = {
  start(): void {
    wanted = true;
    failures = 0;
    connect();
  },

  stop(): void {
    wanted = false;
    drop();
  },

  /** After a change of network or a return to the foreground: connects at once, or tests the link that it has. */
  wake(): void {
    if (!hasNetwork()) drop();
    else if (link) link.check();
    else connect();
  },

  /** Connected, with no sign of life still owed. */
  isResponsive: (): boolean => ready && link?.owesAnswer() === false,

  /** False when it is not connected. Nothing is buffered: send again from `onReady`. */
  send(frame: ClientFrame): boolean {
    if (ready) link?.send(frame);
    return ready;
  },

  onFrame<Type extends ServerFrame['type']>(
    type: Type,
    listener: (frame: FrameOf<Type>) => void,
  ): () => void {
    return frames.listen((frame) => {
      if (frame.type === type) listener(frame as FrameOf<Type>);
    });
  },

  /** Runs now if connected, and again whenever events may have been missed. */
  onReady(listener: () => void): () => void {
    if (ready) listener();
    return caughtUp.listen(listener);
  },
};
