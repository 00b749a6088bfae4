import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { mediaEndpoints } from '@social-commerce/domain/media/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { DAY, MINUTE } from '../src/platform/clock';
import { bid, listAuction } from '../testing/market';
import { Member, picture } from '../testing/member';
import { everyItem } from '../testing/pages';
import { createStorage, POSTGRES_URL } from '../testing/storage';
import { ServerNode } from './node';
import { BiddingStorm, untilAnswered } from './storm';

const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 5);
// More than one commit closes, so the second commit is under way when the first is announced.
const CLOSING_LOTS = 300;
const photo = await picture('teal', 1200, 900).jpeg().toBuffer();

async function listSoldLots(seller: Member, winner: Member) {
  const ids: string[] = [];
  while (ids.length < CLOSING_LOTS) {
    const lots = await Promise.all(Array.from({ length: 20 }, () => listAuction(seller)));
    for (const { status } of await Promise.all(lots.map(({ id }) => bid(winner, id, '50'))))
      expect(status).toBe(201);
    ids.push(...lots.map(({ id }) => id));
  }
  return ids;
}

/** Uploads one picture after another, repeating any that a kill cuts off. Gives the stored files' URLs. */
async function keepUploading(member: Member, signal: AbortSignal) {
  const urls: string[] = [];
  while (!signal.aborted) {
    const body = {
      kind: 'image',
      contentType: 'image/jpeg',
      bytes: photo.length,
      clientId: `${urls.length}`,
    };
    const { uploadUrl } = (await untilAnswered(() => member.attempt(mediaEndpoints.startUpload, { body })))
      .body;
    const put = async () => {
      const response = await member.fetch(uploadUrl, { method: 'PUT', body: photo });
      return { status: response.status, url: (await response.json()).url as string };
    };
    const first = await untilAnswered(put);
    expect(first.status).toBe(200);
    expect(await untilAnswered(put)).toEqual(first);
    urls.push(first.url);
  }
  return urls;
}

test(
  `${ROUNDS} kills of ${POSTGRES_URL ? 'one of two servers' : 'the embedded server'} amid bids, closings and uploads lose and double nothing`,
  async () => {
    const storage = await createStorage();
    const nodes = (POSTGRES_URL ? ['a', 'b'] : ['a']).map((name) => new ServerNode(name, storage.settings));
    onTestFinished(async () => {
      await Promise.all(nodes.map((node) => node.process?.kill()));
      await storage.remove();
    });
    let offsetMs = 0;
    // Together, on an empty database, so that their migrations and first jobs race.
    await Promise.all(nodes.map((node) => node.start(offsetMs)));

    for (let round = 0; round < ROUNDS; round++) {
      const victim = nodes[round % nodes.length] as ServerNode;
      const survivor = nodes.find((node) => node !== victim);
      const join = (node = victim) => Member.signUp(node.process.url);
      const [seller, winner, uploader, ...bidders] = await Promise.all([
        join(),
        join(),
        join(),
        join(),
        join(),
        join(survivor),
        join(survivor),
      ]);
      const soldIds = await listSoldLots(seller, winner);
      offsetMs += DAY - 6 * MINUTE;
      await Promise.all(nodes.map((node) => node.setClock(offsetMs)));

      const [victimSocket, survivorSocket] = await Promise.all([seller.socket(), bidders[3].socket()]);
      for (const socket of [victimSocket, survivorSocket]) {
        for (const listingId of [soldIds[0], soldIds.at(-1)])
          socket.send({ type: 'auction.watch', listingId });
        await socket.settle();
      }
      const storm = await BiddingStorm.begin(seller, bidders);
      const enough = new AbortController();
      const uploads = keepUploading(uploader, enough.signal);
      await storm.rage(20);

      offsetMs += 12 * MINUTE;
      const closingBegan = victimSocket.next('auction.bid', ({ status }) => status === 'ended');
      const killed = closingBegan.then(() => sleep((round * 7) % 40)).then(victim.process.kill);
      // The kill may come before the server shows its new time.
      await Promise.race([victim.setClock(offsetMs).catch(() => killed), killed]);
      await killed;

      if (survivor) await survivor.setClock(offsetMs);
      else await victim.start(offsetMs);
      const { url } = (survivor ?? victim).process;
      for (const member of [seller, winner, uploader, ...bidders]) member.url = url;
      await storm.rage(20);
      enough.abort();
      await storm.expectNothingLostOrDoubled();
      const bytesOf = async (file: string) => Buffer.from(await (await uploader.fetch(file)).arrayBuffer());
      for (const file of await uploads) {
        // Decoding fails on a file that was cut short.
        expect((await sharp(await bytesOf(file)).toBuffer({ resolveWithObject: true })).info.width).toBe(
          1200,
        );
      }

      const orderedIds = async () => {
        const orders = await everyItem((page) =>
          winner.call(orderEndpoints.list, { query: { ...page, role: 'buyer' } }),
        );
        return orders.map(({ listingId }) => listingId).sort();
      };
      await expect.poll(orderedIds, { timeout: 30_000 }).toEqual([...soldIds].sort());
      if (survivor) {
        // Its watchers learn of the closings that the dead process never announced.
        for (const id of [soldIds[0], soldIds.at(-1)])
          await survivorSocket.next(
            'auction.bid',
            ({ listingId, status }) => listingId === id && status === 'ended',
          );
        await survivorSocket.close();
        await victim.start(offsetMs);
      }
    }

    // No upload was attached to anything, so the sweep at start-up must leave no file, whole or cut off.
    await Promise.all(nodes.map((node) => node.process.kill()));
    await nodes[0]?.start(offsetMs + 8 * DAY);
    for (const folder of ['media', 'incoming'])
      expect(await readdir(path.join(storage.settings.DATA_DIR, folder))).toEqual([]);
  },
  ROUNDS * 90_000,
);
