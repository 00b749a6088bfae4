import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

import { SECOND } from '../clock';
import type { Bus } from './bus';
import type { BusEvent } from './events';

const CHANNEL = 'social_commerce';
const MAX_PAYLOAD_BYTES = 7800;
const GATHER_MS = 5;

/** Carries the bus between processes with LISTEN/NOTIFY, on a connection of its own. */
export class PostgresRelay {
  private readonly origin = randomUUID();
  private client?: pg.Client;
  private waiting: BusEvent[] = [];
  private sending?: Promise<void>;
  private stopped = false;

  constructor(
    private readonly url: string,
    private readonly bus: Bus,
    private readonly log: Logger,
  ) {}

  async start(): Promise<void> {
    await this.connect();
    this.bus.relay = (event) => this.queue(event);
  }

  async stop(): Promise<void> {
    await this.sending;
    this.stopped = true;
    await this.client?.end();
  }

  private async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.url,
      application_name: 'social-commerce events',
      connectionTimeoutMillis: 10 * SECOND,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND,
    });
    client.on('error', (error) => this.log.warn({ err: error }, 'The event connection failed'));
    client.on('notification', ({ payload = '' }) => {
      const [origin, ...events] = JSON.parse(payload) as [string, ...BusEvent[]];
      if (origin !== this.origin) for (const event of events) this.bus.deliver(event);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    if (this.stopped) return client.end();
    client.once('end', () => void this.reconnect());
    this.client = client;
  }

  private async reconnect(): Promise<void> {
    this.client = undefined;
    while (!this.stopped && !this.client) {
      await this.connect().catch(() => sleep(SECOND / 2));
    }
    // This process missed the others' events, and they missed its own.
    if (!this.stopped) this.bus.publish({ type: 'resync' });
  }

  private queue(event: BusEvent): void {
    if (!this.client || this.stopped) return;
    this.waiting.push(event);
    this.sending ??= this.sendWaiting();
  }

  // NOTIFY takes a lock that all commits share, so events go in batches, outside their transactions.
  private async sendWaiting(): Promise<void> {
    while (this.waiting.length > 0) {
      await sleep(GATHER_MS);
      const payloads = this.pack(this.waiting.splice(0));
      const client = this.client;
      await client
        ?.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL, payloads])
        // Ending the connection leads to a reconnect, and so to a resync that makes up for the loss.
        .catch(() => client.end());
    }
    this.sending = undefined;
  }

  private pack(events: BusEvent[]): string[] {
    const batches: string[][] = [];
    let room = 0;
    for (const event of events) {
      const json = JSON.stringify(event);
      const size = Buffer.byteLength(json) + 1;
      if (size > room) {
        batches.push([]);
        room = MAX_PAYLOAD_BYTES;
      }
      batches.at(-1)?.push(json);
      room -= size;
    }
    return batches.map((batch) => `["${this.origin}",${batch.join(',')}]`);
  }
}
