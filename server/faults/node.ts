import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SERVER_TIME_HEADER } from '@social-commerce/domain/api/endpoint';
import { expect } from 'vitest';

import { MINUTE } from '../src/platform/clock';
import { CLI, spawnServer, type ServerProcess } from '../testing/process';

const MOVABLE_CLOCK = new URL('./movable-clock.js', import.meta.url).href;

/** One of the server processes on a database, which a test kills, starts again and moves through time. */
export class ServerNode {
  process!: ServerProcess;
  private readonly clockFile: string;

  constructor(
    name: string,
    private readonly settings: { DATA_DIR: string },
  ) {
    this.clockFile = path.join(settings.DATA_DIR, `${name}.clock`);
  }

  async start(offsetMs: number) {
    await writeFile(this.clockFile, String(offsetMs));
    const settings = { ...this.settings, CLOCK_FILE: this.clockFile };
    this.process = await spawnServer(settings, ['--import', MOVABLE_CLOCK, CLI, 'serve']);
  }

  async setClock(offsetMs: number) {
    await writeFile(this.clockFile, String(offsetMs));
    process.kill(this.process.pid, 'SIGUSR2');
    const shownTime = async () =>
      Number((await fetch(`${this.process.url}/api/v1/health/live`)).headers.get(SERVER_TIME_HEADER));
    await expect.poll(shownTime, { timeout: 30_000 }).toBeGreaterThan(Date.now() + offsetMs - MINUTE);
  }
}
