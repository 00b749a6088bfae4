import { randomBytes } from 'node:crypto';

import { localClock, type LocalTime } from '@social-commerce/domain/age/calendar';
import type { Logger } from 'pino';

import type { Clock } from './clock';
import { openDatabase } from './database/open';
import type { Db } from './database/tables';
import { Bus } from './events/bus';
import { PostgresRelay } from './events/postgres-relay';
import { createLog } from './log';
import type { MediaStore } from './media-store/media-store';
import { openMediaStore } from './media-store/open';
import type { Settings } from './settings';
import { Connections } from './socket/connections';

/** All that a feature may lean on. */
export interface Context {
  settings: Settings;
  log: Logger;
  clock: Clock;
  /** The date and hour in `TIME_ZONE`. */
  localTime(instant: Date): LocalTime;
  db: Db;
  isEmbedded: boolean;
  bus: Bus;
  media: MediaStore;
  connections: Connections;
  /** Made at first start and kept in the database, so every process shares it and none has a default. */
  secret: Buffer;
  close(): Promise<void>;
}

async function loadSecret(db: Db): Promise<Buffer> {
  const { value } = await db
    .insertInto('secrets')
    .values({ name: 'signing', value: randomBytes(32) })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'signing' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

export async function openContext(settings: Settings, clock: Clock): Promise<Context> {
  const log = createLog(settings);
  const database = await openDatabase(settings, log);
  const bus = new Bus(log);
  const relay = database.serverUrl ? new PostgresRelay(database.serverUrl, bus, log) : undefined;
  await relay?.start();
  return {
    settings,
    log,
    clock,
    localTime: localClock(settings.TIME_ZONE),
    db: database.db,
    isEmbedded: database.serverUrl === null,
    bus,
    media: await openMediaStore(settings),
    connections: new Connections(),
    secret: await loadSecret(database.db),
    close: async () => {
      await relay?.stop();
      await database.close();
    },
  };
}

/** Something that a server has one of, such as a cache or a queue, made on first use. */
export function perServer<Service>(create: (context: Context) => Service): (context: Context) => Service {
  const made = new WeakMap<Context, Service>();
  return (context) => {
    const service = made.get(context) ?? create(context);
    made.set(context, service);
    return service;
  };
}
