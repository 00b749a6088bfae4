import type { FrameOf } from '@social-commerce/domain/socket/frames';
import { sql } from 'kysely';

import { listingVisible } from '../access/listings';
import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import { PREPARED } from '../platform/database/prepared';
import { conflict, notFound } from '../platform/http/failure';
import type { Connection } from '../platform/socket/connections';
import { selectAuctions, stateFrame } from './queries';

const MAX_WATCHES_A_SOCKET = 500;

/** Which of this process's sockets follow which auctions. */
export class Watchers {
  private readonly byListing = new Map<string, Set<Connection>>();
  private readonly byConnection = new Map<Connection, Set<string>>();

  constructor(private readonly context: Context) {
    context.bus.on('auction.bid', (frame) => this.broadcast(frame));
    context.bus.on('resync', () => this.resendAll());
    context.connections.onClose((connection) => {
      for (const listingId of this.byConnection.get(connection) ?? []) this.unwatch(listingId, connection);
      this.byConnection.delete(connection);
    });
  }

  async watch(listingId: string, connection: Connection, viewer: Viewer): Promise<void> {
    const query = selectAuctions(this.context.db)
      .where('listings.id', '=', listingId)
      .where(listingVisible(viewer))
      .modifyEnd(PREPARED);
    await query.executeTakeFirstOrThrow(() => notFound('auction'));
    if (!connection.isOpen) return;
    this.add(listingId, connection);
    // Read again now that the socket is listening, or a bid during the access check would be missed.
    connection.send(stateFrame(await query.executeTakeFirstOrThrow(() => notFound('auction'))));
  }

  unwatch(listingId: string, connection: Connection): void {
    this.byConnection.get(connection)?.delete(listingId);
    const audience = this.byListing.get(listingId);
    audience?.delete(connection);
    if (audience?.size === 0) this.byListing.delete(listingId);
  }

  private add(listingId: string, connection: Connection): void {
    const watched = this.byConnection.get(connection) ?? new Set<string>();
    if (watched.size >= MAX_WATCHES_A_SOCKET && !watched.has(listingId)) {
      throw conflict('too_many_watches', `You can watch up to ${MAX_WATCHES_A_SOCKET} auctions at once.`);
    }
    this.byConnection.set(connection, watched.add(listingId));
    this.byListing.set(listingId, (this.byListing.get(listingId) ?? new Set<Connection>()).add(connection));
  }

  private broadcast(frame: FrameOf<'auction.bid'>): void {
    const audience = this.byListing.get(frame.listingId);
    if (!audience) return;
    const json = Buffer.from(JSON.stringify(frame));
    for (const connection of audience) connection.sendJson(json);
  }

  private async resendAll(): Promise<void> {
    if (this.byListing.size === 0) return;
    const auctions = await selectAuctions(this.context.db)
      .where(sql<boolean>`id = any(${[...this.byListing.keys()]}::uuid[])`)
      .execute();
    for (const auction of auctions) this.broadcast(stateFrame(auction));
  }
}
