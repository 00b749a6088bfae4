import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';

import type { PoolConfig } from 'pg';

import type { WorkerRequest } from './embedded-worker';
import { lockFolder } from './folder-lock';
import { refuseIfMoved } from './moved';

const TERMINATE_MESSAGE = 'X'.charCodeAt(0);

/** Looks like a socket to `pg`, so one driver, with one set of types and errors, serves both databases. */
class WorkerSocket extends Duplex {
  private readonly receive = (reply: Uint8Array): void => {
    this.push(Buffer.from(reply.buffer));
  };

  constructor(private readonly worker: Worker) {
    super();
  }

  connect(): void {
    this.worker.on('message', this.receive);
    this.post('reset');
    process.nextTick(() => this.emit('connect'));
  }

  // The driver calls these on any socket. They mean nothing for a worker.
  setNoDelay(): void {}
  ref(): void {}

  override _read(): void {}

  override _writev(chunks: { chunk: Buffer }[], done: () => void): void {
    // Copied out of Node's shared buffer pool, all of which would otherwise be cloned to the worker.
    const message = new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)));
    if (message[0] === TERMINATE_MESSAGE) this.destroy();
    else this.post(message);
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.worker.off('message', this.receive);
    done(error);
  }

  private post(request: WorkerRequest): void {
    this.worker.postMessage(request);
  }
}

export function databaseFolder(dataFolder: string): string {
  return path.join(dataFolder, 'database');
}

export interface EmbeddedDatabase {
  poolConfig: PoolConfig;
  stop(): Promise<void>;
}

/** Without a folder the database lives in memory. If its thread fails later, so does the process. */
export async function startEmbeddedDatabase(dataFolder: string | null): Promise<EmbeddedDatabase> {
  if (dataFolder !== null) refuseIfMoved(dataFolder);
  const unlock = dataFolder === null ? undefined : lockFolder(dataFolder);
  const worker = new Worker(createRequire(import.meta.url).resolve('#embedded-worker'), {
    workerData: dataFolder === null ? null : databaseFolder(dataFolder),
    execArgv: [],
  });
  const exited = new Promise<void>((resolve) => {
    worker.once('exit', () => {
      unlock?.();
      resolve();
    });
  });
  await once(worker, 'message');
  return {
    poolConfig: {
      stream: () => new WorkerSocket(worker),
      // One connection, kept for good: transactions take turns, and none can interleave with another.
      max: 1,
      idleTimeoutMillis: 0,
      connectionTimeoutMillis: 30_000,
      user: 'postgres',
      ssl: false,
    },
    stop: () => {
      worker.postMessage('close' satisfies WorkerRequest);
      return exited;
    },
  };
}
