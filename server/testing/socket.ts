import assert from 'node:assert/strict';
import { once } from 'node:events';

import { API_PREFIX } from '@social-commerce/domain/api/endpoint';
import {
  serverFrameSchema,
  SOCKET_PATH,
  type FrameOf,
  type ServerFrame,
} from '@social-commerce/domain/socket/frames';
import { WebSocket } from 'ws';

const PATIENCE_MS = 15_000;

export class TestSocket {
  /** Frames that have arrived and that `next` has not yet taken. */
  readonly frames: ServerFrame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;

  private constructor(
    readonly raw: WebSocket,
    private readonly patienceMs: number,
  ) {
    this.closed = new Promise((resolve) => raw.once('close', resolve));
    raw.on('error', () => {});
    raw.on('message', (data: Buffer) => {
      const frame: unknown = JSON.parse(data.toString());
      assert.deepEqual(frame, serverFrameSchema.parse(frame));
      this.frames.push(frame);
    });
  }

  static async open(serverUrl: string, patienceMs = PATIENCE_MS) {
    const socket = new TestSocket(
      new WebSocket(serverUrl.replace(/^http/, 'ws') + API_PREFIX + SOCKET_PATH),
      patienceMs,
    );
    await once(socket.raw, 'open');
    return socket;
  }

  send(frame: unknown) {
    this.raw.send(JSON.stringify(frame));
  }

  /** Takes the first matching frame, waiting for one if need be. */
  async next<Type extends ServerFrame['type']>(
    type: Type,
    matches: (frame: FrameOf<Type>) => boolean = () => true,
  ) {
    const signal = AbortSignal.timeout(this.patienceMs);
    for (;;) {
      const index = this.frames.findIndex((frame) => frame.type === type && matches(frame as FrameOf<Type>));
      if (index >= 0) return this.frames.splice(index, 1)[0] as FrameOf<Type>;
      await once(this.raw, 'message', { signal }).catch(() => {
        throw new Error(`No ${type} frame came. Waiting: ${JSON.stringify(this.frames)}`);
      });
    }
  }

  /** Waits for a round trip, after which earlier frames have been handled. */
  async settle() {
    this.send({ type: 'ping' });
    await this.next('pong');
  }

  close() {
    this.raw.close();
    return this.closed;
  }
}
