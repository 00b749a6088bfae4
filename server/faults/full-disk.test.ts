import { spawnSync } from 'node:child_process';
import { createReadStream, createWriteStream, readdirSync, rmSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { expect, onTestFinished, test } from 'vitest';

import { listAuction } from '../testing/market';
import { Member, picture } from '../testing/member';
import { everyItem } from '../testing/pages';
import { spawnServer } from '../testing/process';
import { POSTGRES_URL } from '../testing/storage';

// A private mount namespace gives the server a small disk of its own. Only Linux has them.
const UNSHARE = ['unshare', '--map-root-user', '--mount'];
const canMount = spawnSync(String(UNSHARE[0]), [...UNSHARE.slice(1), 'true']).status === 0;

test.runIf(canMount && !POSTGRES_URL)(
  'a full disk gives 503 and keeps nothing half, and all works again once there is room',
  async () => {
    const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'social-commerce-disk-'));
    onTestFinished(() => rm(DATA_DIR, { recursive: true }));
    const mountThenRun = ['sh', '-c', 'mount -t tmpfs -o size=120m none "$DATA_DIR" && exec "$@"', 'sh'];
    const server = await spawnServer({ DATA_DIR, PATH: process.env.PATH }, undefined, [
      ...UNSHARE,
      ...mountThenRun,
    ]);
    onTestFinished(async () => void (await server.kill()));
    const disk = path.join(`/proc/${server.pid}/root`, DATA_DIR);
    const seller = await Member.signUp(server.url);
    const [photo, lot] = [await seller.upload(), await listAuction(seller)];

    const ballast = path.join(disk, 'ballast');
    await expect(pipeline(createReadStream('/dev/zero'), createWriteStream(ballast))).rejects.toThrow(
      'ENOSPC',
    );
    const upload = await seller.sendFile(await picture().jpeg().toBuffer());
    expect([upload.status, (await upload.json()).error.code]).toEqual([503, 'storage_full']);
    expect(readdirSync(path.join(disk, 'incoming'))).toEqual([]);

    // The database's files have some room left inside them.
    const listed = [lot.id];
    const body = {
      type: 'free',
      title: 'Stool',
      category: 'home',
      deliveryOptions: ['pickup'],
      description: 'Teak. '.repeat(200),
    };
    let outcome = await seller.attempt(listingEndpoints.create, { body });
    for (
      ;
      outcome.status === 201 && listed.length < 500;
      outcome = await seller.attempt(listingEndpoints.create, { body })
    )
      listed.push(outcome.body.id);
    expect([outcome.status, outcome.error?.code]).toEqual([503, 'storage_full']);
    expect((await seller.attempt(accountEndpoints.me)).status).toBe(200);
    expect((await seller.fetch(photo.url)).status).toBe(200);

    rmSync(ballast);
    listed.push((await listAuction(seller, { photoUrls: [(await seller.upload()).url] })).id);
    const stored = await everyItem((query) => seller.call(listingEndpoints.mine, { query }));
    expect(stored.map(({ id }) => id).sort()).toEqual(listed.sort());
  },
  120_000,
);
