import { adultsBornBy } from '@social-commerce/domain/age/policy';
import { sql } from 'kysely';

import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import { conflict } from '../platform/http/failure';
import type { Connection } from '../platform/socket/connections';
import { Audience } from './audience';
import { visibleToMember } from './bidder-access';
import { loadAuction, selectAuctions, stateFrame } from './queries';

const MAX_WATCHES_A_SOCKET = 500;

type Watch = [listingId: string, connection: Connection];

/** Which of this process's sockets follow which auctions. */
export class Watchers {
  private readonly byListing = new Map<string, { audience: Audience; sellerId?: string }>();
  private readonly byConnection = new Map<Connection, Set<string>>();

  constructor(private readonly context: Context) {
    const { bus, connections } = context;
    bus.on('auction.bid', (frame) => this.byListing.get(frame.listingId)?.audience.offer(frame));
    bus.on('auction.edited', ({ listingId }) => this.review(this.watchesOf([listingId])));
    bus.on('access.changed', ({ userId }) => this.review(this.watchesTouching(userId)));
    bus.on('resync', () => this.catchUp());
    connections.onClose((connection) => {
      this.unwatchAll(connection);
      this.byConnection.delete(connection);
    });
  }

  async watch(listingId: string, connection: Connection, viewer: Viewer): Promise<void> {
    if (!connection.isOpen) return;
    const watched = this.byConnection.get(connection) ?? new Set<string>();
    if (watched.size >= MAX_WATCHES_A_SOCKET && !watched.has(listingId)) {
      throw conflict('too_many_watches', `You can watch up to ${MAX_WATCHES_A_SOCKET} auctions at once.`);
    }
    // The socket joins before the read, though it is sent nothing yet, or a bid during the read would be missed.
    const entry = this.byListing.get(listingId) ?? { audience: new Audience() };
    this.byListing.set(listingId, entry);
    this.byConnection.set(connection, watched.add(listingId));
    entry.audience.sent.set(connection, Infinity);
    try {
      const auction = await loadAuction(this.context.db, viewer, listingId);
      entry.sellerId = auction.seller_id;
      entry.audience.admit(connection, stateFrame(auction));
    } catch (error) {
      this.unwatch(listingId, connection);
      throw error;
    }
  }

  unwatch(listingId: string, connection: Connection): void {
    this.byConnection.get(connection)?.delete(listingId);
    const sent = this.byListing.get(listingId)?.audience.sent;
    sent?.delete(connection);
    if (sent?.size === 0) this.byListing.delete(listingId);
  }

  unwatchAll(connection: Connection): void {
    for (const listingId of this.byConnection.get(connection) ?? []) this.unwatch(listingId, connection);
  }

  private watchesOf(listingIds: string[]): Watch[] {
    return listingIds.flatMap((id) =>
      [...(this.byListing.get(id)?.audience.sent.keys() ?? [])].map((connection): Watch => [id, connection]),
    );
  }

  /** The member's own watches, and everyone's of the member's auctions. */
  private watchesTouching(userId: string): Watch[] {
    const selling: string[] = [];
    for (const [id, { sellerId = userId }] of this.byListing) if (sellerId === userId) selling.push(id);
    const own = this.context.connections
      .of(userId)
      .flatMap((connection) =>
        [...(this.byConnection.get(connection) ?? [])].map((id): Watch => [id, connection]),
      );
    return [...own, ...this.watchesOf(selling)];
  }

  /** Drops the watches whose members may no longer see the auction, and has their apps look again. */
  private async review(watches: Watch[]): Promise<void> {
    if (watches.length === 0) return;
    const releases = [...new Set(watches.map(([id]) => id))].map((id) =>
      this.byListing.get(id)?.audience.hold(),
    );
    try {
      for (const [listingId, connection] of await this.findBarred(watches)) {
        this.unwatch(listingId, connection);
        connection.send({ type: 'changed', topics: ['listings'] });
      }
    } finally {
      for (const release of releases) release?.();
    }
  }

  private async findBarred(watches: Watch[]): Promise<Watch[]> {
    const { db, clock, localTime } = this.context;
    const visible = visibleToMember(sql.ref('watch.user_id'), adultsBornBy(localTime(clock()).date));
    // A paused auction keeps its watchers: nothing happens in it, and they should hear when it resumes.
    const { rows } = await sql<{ turn: number }>`
      select turn from unnest(
        ${watches.map(([id]) => id)}::uuid[], ${watches.map(([, { userId }]) => userId)}::uuid[]
      ) with ordinality as watch (listing_id, user_id, turn)
      where not exists (
        select from (select id, seller_id, status, adults_only, false as hidden from listings) as listings
        where listings.id = watch.listing_id and ${visible}
      )`.execute(db);
    const barred = new Set(rows.map(({ turn }) => turn - 1));
    return watches.filter((_, index) => barred.has(index));
  }

  private async catchUp(): Promise<void> {
    const ids = [...this.byListing.keys()];
    if (ids.length === 0) return;
    await this.review(this.watchesOf(ids));
    const auctions = await selectAuctions(this.context.db)
      .where(sql<boolean>`id = any(${ids}::uuid[])`)
      .execute();
    for (const auction of auctions) this.byListing.get(auction.id)?.audience.offer(stateFrame(auction));
  }
}
