import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { SignedIn } from '@social-commerce/domain/accounts/schemas';
import { pathOf } from '@social-commerce/domain/api/endpoint';

import { startTestServer } from '../../server/testing/harness';
import { signedInRows } from './signed-in';

export { expect };
export { expectAccessible, screenshot } from './checks';
export { choosePhotos } from './photos';

const WEB_DIR = fileURLToPath(new URL('../../app/dist', import.meta.url));

type Server = Awaited<ReturnType<typeof startTestServer>>;
type Account = { email: string; password: string };

interface Fixtures {
  /** The real server. The tests of one file share it. */
  server: Server;
  /** Opens the app in a browser of its own, signed in as `member` or, with null, freshly installed. */
  openAs: (member: Account | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

/** A sign-in of its own, so that its tokens rotate on their own. */
async function signedInStorage(
  origin: string,
  { email, password }: Account,
): Promise<BrowserContextOptions['storageState']> {
  const answer = await fetch(origin + pathOf(accountEndpoints.signIn), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });
  if (!answer.ok) throw new Error(`Signing in as ${email} failed: ${await answer.text()}`);
  const localStorage = signedInRows((await answer.json()) as SignedIn);
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend<Fixtures, { running: { file?: string; server?: Server } }>({
  running: [
    async ({}, provide): Promise<void> => {
      const running: { server?: Server } = {};
      await provide(running);
      await running.server?.stop();
    },
    { scope: 'worker' },
  ],

  async server({ running }, provide, { file }): Promise<void> {
    if (!existsSync(WEB_DIR)) throw new Error('Build the app first: npm run build:web --workspace app');
    if (!running.server || running.file !== file) {
      await running.server?.stop();
      running.server = await startTestServer({ webDir: WEB_DIR });
      running.file = file;
    }
    await provide(running.server);
  },

  async openAs({ browser, server }, provide): Promise<void> {
    const contexts: BrowserContext[] = [];
    const uncaught: string[] = [];
    await provide(async (member, path = '/', options = {}) => {
      const storageState = member ? await signedInStorage(server.url, member) : undefined;
      const context = await browser.newContext({ baseURL: server.url, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (failure) => uncaught.push(failure.error().stack ?? String(failure.error())));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },
});
