import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['domain/src/**/*.test.ts', 'server/**/*.test.ts'],
    globalSetup: 'server/testing/global-setup.ts',
    // Files share a process, so the server's libraries load once. Each file starts its own server.
    isolate: false,
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
