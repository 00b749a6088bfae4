import { rm } from 'node:fs/promises';

import { randomUUID } from 'node:crypto';

import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { searchEndpoints } from '@social-commerce/domain/search/endpoints';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { inboxOf, say, textsIn } from '../../../testing/chat';
import { Client } from '../../../testing/client';
import { startTestServer } from '../../../testing/harness';
import { bid } from '../../../testing/market';
import { Member, PASSWORD } from '../../../testing/member';
import { stockOf, tryMove } from '../../../testing/orders';
import { sell } from '../../../testing/selling';
import { createStorage } from '../../../testing/storage';
import { hashPassword } from '../../accounts/passwords';
import { migrations } from '../migrations';
import { databaseFolder, startEmbeddedDatabase } from './embedded';
import { migrate } from './migrate';
import type { Tables } from './tables';

const [SAM, ANN, BEN] = [randomUUID(), randomUUID(), randomUUID()];
const [JUG, CHAIR, CLOCK] = [randomUUID(), randomUUID(), randomUUID()];
const [STORE, ORDER, THREAD] = [randomUUID(), randomUUID(), randomUUID()];

/** Rows as version 1.0.0 wrote them: goods for sale, an auction with two bids, and one that Ann won a month ago. */
const rowsOfFirstRelease = (passwordHash: string) => `
  insert into users (id, email, handle, password_hash, display_name, birth_date, created_at)
  select id::uuid, handle || '@example.com', handle, '${passwordHash}', initcap(handle), '1990-05-17', now()
  from (values ('${SAM}', 'sam'), ('${ANN}', 'ann'), ('${BEN}', 'ben')) as member (id, handle);

  update users set birth_date = '2000-01-01', created_at = '2016-01-01' where handle = 'ann';

  insert into stores (id, owner_id, name, currency, created_at) values ('${STORE}', '${SAM}', 'Bay Finds', 'BBD', now());

  insert into listings (id, store_id, seller_id, title, category, type, currency, price, quantity, delivery_options,
    exact_lat, exact_lng, public_lat, public_lng, location_label, created_at)
  values
    ('${JUG}', '${STORE}', '${SAM}', 'Café clay jug', 'home', 'sale', 'BBD', 4550, 2, '{pickup}',
      13.097512, -59.616734, 13.098, -59.617, 'Bridgetown', now()),
    (gen_random_uuid(), '${STORE}', '${SAM}', 'Vodka in a jug', 'food', 'sale', 'BBD', 900, 1, '{pickup}',
      null, null, null, null, null, now() - interval '1 hour');

  insert into listings (id, store_id, seller_id, title, category, type, currency, quantity, delivery_options, status,
    start_bid, auction_days, auction_ends_at, high_bid, high_bidder_id, high_ceiling, bid_count, version, created_at)
  values
    ('${CHAIR}', '${STORE}', '${SAM}', 'Mahogany chair', 'furniture', 'auction', 'BBD', 1, '{pickup}', 'active',
      5000, 1, now() + interval '1 day', 10000, '${BEN}', 10000, 2, 2, now()),
    ('${CLOCK}', '${STORE}', '${SAM}', 'Wall clock', 'home', 'auction', 'BBD', 1, '{pickup}', 'ended',
      2000, 1, now() - interval '30 days', 2000, '${ANN}', 2000, 1, 2, now() - interval '31 days');

  insert into bids (id, listing_id, bidder_id, position, amount, created_at) values
    (gen_random_uuid(), '${CHAIR}', '${ANN}', 1, 5000, now()),
    (gen_random_uuid(), '${CHAIR}', '${BEN}', 2, 10000, now()),
    (gen_random_uuid(), '${CLOCK}', '${ANN}', 1, 2000, now() - interval '31 days');

  insert into orders (id, listing_id, buyer_id, seller_id, thread_id, origin, title, qty, unit_price, currency,
    delivery, status, created_at, updated_at)
  values ('${ORDER}', '${CLOCK}', '${ANN}', '${SAM}', '${THREAD}', 'win', 'Wall clock', 1, 2000, 'BBD',
    'pickup', 'placed', now() - interval '30 days', now() - interval '30 days');
  insert into threads (id, order_id, created_at) values ('${THREAD}', '${ORDER}', now());`;

async function storageOfFirstRelease() {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const { DATA_DIR, DATABASE_URL } = storage.settings;
  // A test's storage starts as a copy of a migrated database.
  await rm(databaseFolder(DATA_DIR), { recursive: true, force: true });
  const embedded = DATABASE_URL ? undefined : await startEmbeddedDatabase(DATA_DIR);
  const pool = new pg.Pool(embedded?.poolConfig ?? { connectionString: DATABASE_URL });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(db, Object.fromEntries(Object.entries(migrations).filter(([name]) => name < '012')));
  await sql.raw(rowsOfFirstRelease(await hashPassword(PASSWORD))).execute(db);
  await db.destroy();
  await embedded?.stop();
  return storage.settings;
}

test('a database at migration 011 opens with its members, listings, bids, orders and order chat', async () => {
  const server = await startTestServer({ settings: await storageOfFirstRelease() });
  onTestFinished(server.stop);
  await server.runJobs();
  const signIn = async (handle: string) => {
    const body = { email: `${handle}@example.com`, password: PASSWORD };
    return new Member(server.url, await new Client(server.url).call(accountEndpoints.signIn, { body }));
  };
  const [sam, ann, teen] = await Promise.all([signIn('sam'), signIn('ann'), server.teen()]);
  expect(sam.user).toMatchObject({ id: SAM, displayName: 'Sam', storeId: STORE, approveFollowers: false });
  expect(ann.user, 'who joined at 16').toMatchObject({ isTeen: false, approveFollowers: true });

  const find = async (member: Member, query: object) =>
    (await member.call(searchEndpoints.browse, { query })).items.map(
      (item) => item.kind === 'listing' && item.listing.title,
    );
  expect(await find(ann, { q: 'cafe clya jugs' })).toEqual(['Café clay jug']);
  expect(await find(ann, { lat: 13.1, lng: -59.6, radiusKm: 5 })).toEqual(['Café clay jug']);
  expect(await find(ann, { sort: 'price' })).toEqual(['Vodka in a jug', 'Café clay jug', 'Mahogany chair']);
  expect(await find(teen, { q: 'jug' })).toEqual(['Café clay jug']);
  await sell(sam, ann, JUG);
  expect(await stockOf(sam, JUG)).toEqual({ quantity: 1, status: 'active' });

  expect((await bid(ann, CHAIR, '104')).body).toMatchObject({ error: { code: 'outbid', minimum: '105.00' } });
  expect((await bid(ann, CHAIR, '105')).body).toMatchObject({ highBid: '105.00', bidCount: 3 });
  const history = await sam.call(auctionEndpoints.history, { params: { id: CHAIR }, query: {} });
  expect(history.items.map(({ amount }) => amount)).toEqual(['105.00', '100.00', '50.00']);

  const { items } = await ann.call(orderEndpoints.list, { query: { role: 'buyer', status: 'placed' } });
  expect(items).toMatchObject([{ id: ORDER, unitPrice: '20.00', threadId: THREAD, canChat: true }]);
  expect((await tryMove(sam, ORDER, 'accepted')).body).toMatchObject({ status: 'accepted' });
  await say(sam, THREAD, 'Come at five');
  expect(await textsIn(ann, THREAD)).toEqual(['Come at five']);
  expect((await inboxOf(ann))[0]).toMatchObject({ id: THREAD, orderId: ORDER, unread: { [ANN]: 1 } });
}, 120_000);
