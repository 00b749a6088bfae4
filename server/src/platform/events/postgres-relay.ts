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
/** Under steady load, so that few statements carry many events. */
const PAUSE_MS = 25;
const APPLICATION_NAME = 'social-commerce events';
const ROLL_CALL_MS = 2 * SECOND;
/** A machine that dies closes no connection, so PostgreSQL ends one that has stopped calling the roll. */
const SILENCE_MS = 15 * SECOND;

/** Carries the bus between processes with LISTEN/NOTIFY, on a connection of its own. */
export class PostgresRelay {
  private readonly origin = randomUUID();
  private client?: pg.Client;
  private waiting: BusEvent[] = [];
  private sending?: Promise<void>;
  private lastQuery: Promise<unknown> = Promise.resolve();
  private stopped = false;
  /** The connections of other processes, by backend id, and whether each has said goodbye. */
  private readonly peers = new Map<number, boolean>();
  private rollCall?: NodeJS.Timeout;

  constructor(
    private readonly url: string,
    private readonly bus: Bus,
    private readonly log: Logger,
  ) {}

  async start(): Promise<void> {
    await this.connect();
    this.bus.relay = (event) => this.queue(event);
    await this.callRoll();
    this.rollCall = setInterval(() => void this.callRoll(), ROLL_CALL_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.rollCall);
    await this.sending;
    this.stopped = true;
    await this.send([JSON.stringify([this.origin])]);
    await this.client?.end();
  }

  private async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.url,
      query_timeout: 10 * SECOND,
      connectionTimeoutMillis: 10 * SECOND,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND,
    });
    client.on('error', (error) => this.log.warn({ err: error }, 'The event connection failed'));
    client.on('notification', ({ payload = '', processId }) => {
      if (payload.startsWith(`["${this.origin}"`)) return;
      const [, ...events] = JSON.parse(payload) as [origin: string, ...BusEvent[]];
      // A batch with no events is a goodbye.
      this.peers.set(processId, events.length === 0);
      for (const event of events) this.bus.deliver(event);
    });
    await client.connect();
    // Named here, because a name in the URL would override the client's option and spoil the roll call.
    await client.query(`
      set application_name = '${APPLICATION_NAME}';
      set idle_session_timeout = ${SILENCE_MS};
      listen ${CHANNEL}`);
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
    await sleep(GATHER_MS);
    while (this.waiting.length > 0) {
      await this.send(this.pack(this.waiting.splice(0)));
      await sleep(PAUSE_MS);
    }
    this.sending = undefined;
  }

  private send(payloads: string[]): Promise<unknown> {
    return this.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [
      CHANNEL,
      payloads,
    ]);
  }

  /** A process that vanished without a goodbye may have committed changes and never announced them. */
  private async callRoll(): Promise<void> {
    const present = await this.query<{ pid: number }>(
      'select pid from pg_stat_activity where application_name = $1 and datname = current_database() and pid <> pg_backend_pid()',
      [APPLICATION_NAME],
    );
    if (!present) return;
    const gone = [...this.peers].filter(([known]) => !present.some(({ pid }) => pid === known));
    for (const [pid] of gone) this.peers.delete(pid);
    for (const { pid } of present) this.peers.set(pid, this.peers.get(pid) ?? false);
    if (gone.some(([, saidGoodbye]) => !saidGoodbye)) this.bus.deliver({ type: 'resync' });
  }

  private query<Row extends object>(text: string, values: unknown[]): Promise<Row[] | undefined> {
    const client = this.client;
    const rows = this.lastQuery
      .then(async () => (await client?.query<Row>(text, values))?.rows)
      // Ending the connection leads to a reconnect, and so to a resync that makes up for any loss.
      .catch(() => client?.end().then(() => undefined));
    this.lastQuery = rows;
    return rows;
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
