import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';
import { searchEndpoints } from '@social-commerce/domain/search/endpoints';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { Client } from '../../testing/client';
import { startTestServer } from '../../testing/harness';
import { Member } from '../../testing/member';
import { everyItem } from '../../testing/pages';
import { adsInHome } from '../../testing/promotions';
import { createStorage, POSTGRES_URL } from '../../testing/storage';
import { SHORT_LOTS, STOCK } from '../demo/stock';
import { YARD_SALE_LOTS } from '../demo/trade';
import { MINUTE } from '../platform/clock';
import { PACKAGE_FOLDER } from '../platform/package-folder';
import type { Environment } from '../platform/settings';

const children: ChildProcess[] = [];
afterAll(() => children.forEach((child) => child.kill('SIGKILL')));

function launch(args: string[], env: Environment) {
  const child = spawn(process.execPath, [path.join(PACKAGE_FOLDER, 'dist/cli.js'), ...args], { env });
  children.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += String(text)));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number, output }));
  return { child, ended, output: () => output };
}

async function startDemo(env: Environment) {
  const { child, ended, output } = launch(['demo'], env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+) /.exec(output())?.[1];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error(output())));
  });
  const signInOf = (name: string) => {
    const [, email = '', password = ''] = new RegExp(`(demo\\.${name}@\\S+) +(\\S+)`).exec(output()) ?? [];
    return { email, password };
  };
  const enter = async (name: string) =>
    new Member(url, await new Client(url).call(accountEndpoints.signIn, { body: signInOf(name) }));
  const [signIn, shopper, moderator] = [
    signInOf('shopper'),
    await enter('shopper'),
    await enter('moderator'),
  ];
  const stop = () => {
    child.kill('SIGTERM');
    return ended;
  };
  return { url, signIn, shopper, moderator, stop };
}

async function wholeMarket(member: Member) {
  const items = await everyItem((query) => member.call(searchEndpoints.browse, { query }));
  return items.flatMap((item) => (item.kind === 'listing' ? [item.listing] : []));
}

// The demo always uses the embedded database, so a run on PostgreSQL would only repeat this test.
test.skipIf(POSTGRES_URL)(
  'the demo stocks its own folder once, with new auctions and passwords at each start',
  async () => {
    const storage = await createStorage(null);
    onTestFinished(() => storage.remove());
    const { DATA_DIR } = storage.settings;
    const before = await readdir(DATA_DIR);
    const env = { DATA_DIR, PORT: '0', HOST: '127.0.0.2', DATABASE_URL: 'not even a URL' };

    const first = await startDemo(env);
    expect(new URL(first.url).hostname).toBe('127.0.0.1');
    expect((await readdir(DATA_DIR)).filter((name) => !before.includes(name))).toEqual(['demo']);
    const market = await wholeMarket(first.shopper);
    expect(market).toHaveLength(STOCK.length + YARD_SALE_LOTS.length + 4);
    expect(await adsInHome(first.shopper)).toHaveLength(1);
    expect((await first.moderator.call(promotionEndpoints.queue, { query: {} })).items).toHaveLength(1);
    expect(new Set(market.map(({ type }) => type))).toEqual(new Set(['sale', 'trade', 'free', 'auction']));
    expect(market.filter(({ storeName }) => !storeName.startsWith('Demo '))).toEqual([]);

    const newest = market.slice(0, 4) as [AuctionListing, ...AuctionListing[]];
    for (const lot of newest) expect(Date.parse(lot.auctionEndsAt)).toBeLessThan(Date.now() + 12 * MINUTE);
    const [{ id, minimumBid, photoUrls }] = newest;
    expect((await first.shopper.fetch(String(photoUrls[0]))).headers.get('content-type')).toMatch(/^image\//);
    const bid = await first.shopper.call(auctionEndpoints.bid, {
      params: { id },
      body: { amount: minimumBid },
    });
    expect(bid.viewer.leading).toBe(true);

    const refused = await launch(['admin', 'grant-moderator', 'demo.shopper'], {
      DATA_DIR: path.join(DATA_DIR, 'demo'),
    }).ended;
    expect(refused.code).toBe(1);
    expect(refused.output).toContain('Stop the server');
    const stopped = await first.stop();
    expect(stopped.code).toBe(0);
    expect(stopped.output).toContain('Fluent Emoji');

    const second = await startDemo(env);
    const titles = (await wholeMarket(second.shopper)).map(({ title }) => title);
    expect(titles.sort()).toEqual(
      [...STOCK, ...YARD_SALE_LOTS, ...SHORT_LOTS].map(({ title }) => title).sort(),
    );
    expect((await second.shopper.attempt(accountEndpoints.signIn, { body: first.signIn })).status).toBe(401);
    await second.stop();
  },
  180_000,
);

test('grant-moderator takes a handle as people type it, and names one that it cannot find', async () => {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  const { settings } = storage;
  const before = await startTestServer({ settings });
  const [ann, bob] = [await before.member({ handle: 'ann' }), await before.member()];
  await before.stop();

  const grant = (...args: string[]) => launch(['admin', 'grant-moderator', ...args], settings).ended;
  expect(await grant('@Ann')).toEqual({ code: 0, output: '@ann is now a moderator.\n' });
  expect(await grant('nobody')).toMatchObject({
    code: 1,
    output: expect.stringContaining('handle @nobody') as string,
  });
  expect(await grant()).toMatchObject({ code: 1, output: expect.stringContaining('Usage') as string });

  const after = await startTestServer({ settings });
  onTestFinished(() => after.stop());
  expect((await ann.signInAgain(after.url)).user.isModerator).toBe(true);
  expect((await bob.signInAgain(after.url)).user.isModerator).toBe(false);
});
