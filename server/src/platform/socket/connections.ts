import type { ServerFrame } from '@social-commerce/domain/socket/frames';
import type { WebSocket } from 'ws';

// A client this far behind has stopped reading. It catches up by reconnecting.
const MAX_UNSENT_BYTES = 256 * 1024;

export function sendOrDrop(socket: WebSocket, json: string | Buffer): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(json, { binary: false });
}

/** One signed-in socket. */
export class Connection {
  constructor(
    readonly socket: WebSocket,
    readonly userId: string,
    readonly signInId: string,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    this.sendJson(JSON.stringify(frame));
  }

  /** For a frame that was serialised once for many sockets. */
  sendJson(json: string | Buffer): void {
    sendOrDrop(this.socket, json);
  }
}

/** This process's signed-in sockets, by member. */
export class Connections {
  private readonly byMember = new Map<string, Set<Connection>>();
  private readonly closeListeners: ((connection: Connection) => void)[] = [];

  add(connection: Connection): void {
    const own = this.byMember.get(connection.userId) ?? new Set();
    this.byMember.set(connection.userId, own.add(connection));
    connection.socket.once('close', () => {
      own.delete(connection);
      if (own.size === 0) this.byMember.delete(connection.userId);
      for (const listener of this.closeListeners) listener(connection);
    });
  }

  onClose(listener: (connection: Connection) => void): void {
    this.closeListeners.push(listener);
  }

  of(userId: string): Connection[] {
    return [...(this.byMember.get(userId) ?? [])];
  }

  all(): Connection[] {
    return [...this.byMember.values()].flatMap((own) => [...own]);
  }

  sendTo(userId: string, frame: ServerFrame): void {
    for (const connection of this.of(userId)) connection.send(frame);
  }
}
