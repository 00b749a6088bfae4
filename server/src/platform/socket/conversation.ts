import { fieldProblems } from '@social-commerce/domain/api/errors';
import {
  clientFrameSchema,
  SIGNED_OUT_CLOSE_CODE,
  type ClientFrame,
  type ServerFrame,
} from '@social-commerce/domain/socket/frames';
import type { WebSocket } from 'ws';

import { admit, type Viewer } from '../../access/viewer';
import { signInCache } from '../../accounts/sign-in-cache';
import { MINUTE, SECOND } from '../clock';
import type { Context } from '../context';
import type { FrameHandlers } from '../feature';
import { invalid, invalidFields, notSignedIn, tooOften } from '../http/failure';
import { toFailure } from '../http/to-failure';
import { Connection, sendOrDrop } from './connections';

const SIGN_IN_WITHIN_MS = 30 * SECOND;
const MAX_WAITING_FRAMES = 500;
const FRAMES_A_MINUTE = 1200;
const POLICY_CLOSE_CODE = 1008;
const TRY_AGAIN_CLOSE_CODE = 1013;

type AnyHandler = (frame: ClientFrame, connection: Connection, viewer: Viewer) => void | Promise<void>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('frame', 'A frame must be a JSON object.');
  }
}

/** Handles one socket's frames, one at a time and in order. */
export class Conversation {
  private connection?: Connection;
  private handled = Promise.resolve();
  private waitingFrames = 0;
  private allowance = { minute: 0, used: 0 };
  private readonly signInTimer: NodeJS.Timeout;

  constructor(
    private readonly context: Context,
    private readonly handlers: FrameHandlers,
    private readonly socket: WebSocket,
  ) {
    this.signInTimer = setTimeout(() => socket.terminate(), SIGN_IN_WITHIN_MS);
    socket.once('close', () => clearTimeout(this.signInTimer));
  }

  receive(text: string): void {
    if (this.waitingFrames >= MAX_WAITING_FRAMES)
      return this.socket.close(POLICY_CLOSE_CODE, 'Too many frames');
    this.waitingFrames++;
    this.handled = this.handled.then(() => this.answer(text)).finally(() => this.waitingFrames--);
  }

  private async answer(text: string): Promise<void> {
    let json: unknown;
    try {
      json = parseJson(text);
      this.countFrame();
      const parsed = clientFrameSchema.safeParse(json);
      if (!parsed.success) throw invalidFields(fieldProblems(parsed.error));
      await this.handle(parsed.data);
    } catch (error) {
      const { status, detail } = toFailure(error, this.context.log, 'socket');
      const clientId = (json as { clientId?: unknown } | null | undefined)?.clientId;
      this.send({ type: 'error', error: detail, ...(typeof clientId === 'string' && { clientId }) });
      if (status === 401 || detail.code === 'suspended') this.socket.close(SIGNED_OUT_CLOSE_CODE);
      else if (status >= 500 && !this.connection) this.socket.close(TRY_AGAIN_CLOSE_CODE);
    }
  }

  private countFrame(): void {
    if (this.context.settings.RATE_LIMITS === 'off') return;
    const now = this.context.clock().getTime();
    const minute = Math.floor(now / MINUTE);
    if (minute !== this.allowance.minute) this.allowance = { minute, used: 0 };
    if (++this.allowance.used > FRAMES_A_MINUTE) throw tooOften(MINUTE - (now % MINUTE));
  }

  private async handle(frame: ClientFrame): Promise<void> {
    if (frame.type === 'auth') return this.signIn(frame.token);
    if (!this.connection) throw notSignedIn('Send an auth frame first.');
    const viewer = admit(await signInCache(this.context).viewerOf(this.connection), 'member');
    if (frame.type === 'ping') return this.send({ type: 'pong', serverTime: this.context.clock().getTime() });
    await (this.handlers[frame.type] as AnyHandler | undefined)?.(frame, this.connection, viewer);
  }

  private async signIn(token: string): Promise<void> {
    const viewer = admit(await signInCache(this.context).viewerOfToken(token), 'member');
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (!this.connection) {
      clearTimeout(this.signInTimer);
      this.connection = new Connection(this.socket, viewer.id, viewer.signInId);
      this.context.connections.add(this.connection);
    } else if (this.connection.signInId !== viewer.signInId) {
      throw notSignedIn('Open a new socket for another sign-in.');
    }
    this.send({ type: 'ready', serverTime: this.context.clock().getTime() });
  }

  private send(frame: ServerFrame): void {
    sendOrDrop(this.socket, JSON.stringify(frame));
  }
}
