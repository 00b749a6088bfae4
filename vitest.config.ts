import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['domain/src/**/*.test.ts', 'server/**/*.test.ts'],
    globalSetup: 'server/testing/global-setup.ts',
    // Files share a process, so the server's libraries load once. Each file starts its own server.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
