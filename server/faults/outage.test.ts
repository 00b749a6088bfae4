import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../testing/harness';
import { startPostgres } from '../testing/postgres';
import { createStorage, POSTGRES_URL } from '../testing/storage';
import { BiddingStorm } from './storm';

test.runIf(POSTGRES_URL)(
  'while PostgreSQL is down, requests get 503, and the server then recovers by itself',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const storage = await createStorage(postgres.url);
    onTestFinished(storage.remove);
    const server = await startTestServer({ settings: { ...storage.settings, LOG_LEVEL: 'silent' } });
    onTestFinished(server.stop);
    const [seller, ...bidders] = await Promise.all([
      server.member(),
      server.member(),
      server.member(),
      server.member(),
    ]);
    const socket = await seller.socket();
    const storm = await BiddingStorm.begin(seller, bidders);

    for (const mode of ['fast', 'immediate'] as const) {
      await storm.rage(20);
      const before = storm.interrupted;
      await postgres.stop(mode);
      await expect.poll(() => storm.interrupted, { timeout: 30_000 }).toBeGreaterThan(before);
      const health = await server.anonymous.fetch('/api/v1/health');
      expect([health.status, health.headers.get('retry-after')]).toEqual([503, '2']);
      expect((await health.json()).error.code).toBe('unavailable');
      expect((await server.anonymous.fetch('/api/v1/health/live')).status).toBe(200);
      await postgres.start();
      await socket.next('resync');
    }
    await storm.rage(20);
    await storm.expectNothingLostOrDoubled();
  },
  120_000,
);
