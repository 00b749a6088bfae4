import { setImmediate as nextTurn } from 'node:timers/promises';

import type { FrameOf } from '@social-commerce/domain/socket/frames';

import type { Connection } from '../platform/socket/connections';

/** A bid needs about five turns of the event loop, and waits for one slice at each. */
const SENDS_A_TURN = 50;

interface State {
  version: number;
  /** Serialised once for every socket. */
  json: Buffer;
}

/**
 * One auction's watchers in this process. A large audience is served in slices, so that bids are decided in between,
 * and each slice gets the newest state: a burst of bids costs about two rounds, not one for each bid.
 */
export class Audience {
  /** The version that each socket was last sent. One whose access is still being checked has `Infinity`. */
  readonly sent = new Map<Connection, number>();
  private newest?: State;
  private sending = false;
  private holds = 0;

  offer(frame: FrameOf<'auction.bid'>): void {
    if (this.newest && frame.version <= this.newest.version) return;
    this.newest = { version: frame.version, json: Buffer.from(JSON.stringify(frame)) };
    void this.sendRounds();
  }

  /** Sends one socket the newest state now, whatever it has seen, and each later one. */
  admit(connection: Connection, frame: FrameOf<'auction.bid'>): void {
    this.offer(frame);
    if (this.sent.has(connection)) this.send(connection);
  }

  /** Nothing goes out while access is checked again. Call the result when that is done. */
  hold(): () => void {
    this.holds++;
    return () => {
      this.holds--;
      void this.sendRounds();
    };
  }

  private send(connection: Connection): void {
    if (!this.newest) return;
    this.sent.set(connection, this.newest.version);
    connection.sendJson(this.newest.json);
  }

  private async sendRounds(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    let served: State | undefined;
    while (served !== this.newest && this.holds === 0) {
      served = this.newest;
      let sends = 0;
      for (const [connection, version] of this.sent) {
        if (!this.newest || version >= this.newest.version) continue;
        this.send(connection);
        if (++sends % SENDS_A_TURN !== 0) continue;
        await nextTurn();
        if (this.holds > 0) break;
      }
    }
    this.sending = false;
  }
}
