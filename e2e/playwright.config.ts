import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '**/*.test.ts',
  globalSetup: '../server/testing/global-setup.ts',
  outputDir: '../test-results',
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'America/Barbados',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
