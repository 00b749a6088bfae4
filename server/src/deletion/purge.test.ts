import { readdir } from 'node:fs/promises';

import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { deletionEndpoints } from '@social-commerce/domain/deletion/endpoints';
import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { privacyEndpoints } from '@social-commerce/domain/privacy/endpoints';
import { reviewEndpoints } from '@social-commerce/domain/reviews/endpoints';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { liveFullLife, MARK, tableNames } from '../../testing/full-life';
import { startTestServer, type TestServer } from '../../testing/harness';
import { reload } from '../../testing/orders';
import { about } from '../../testing/people';
import { keysOfUrl } from '../media/urls';
import { DAY } from '../platform/clock';

/** These hold no member's id, words or files. Any other table must have a row from `liveFullLife`. */
const IMPERSONAL = [
  'attempt_counts',
  'discarded_media',
  'kept_flags',
  'refresh_tokens',
  'reminded_auctions',
  'secrets',
];

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function tablesHolding(needles: string[]) {
  const found = [];
  for (const table of await tableNames(server)) {
    const { rows } = await sql`
      select from ${sql.table(table)} as whole
      where whole::text ilike any(${needles.map((needle) => `%${needle}%`)}::text[]) limit 1`.execute(
      server.db,
    );
    if (rows.length > 0) found.push(table);
  }
  return found;
}

async function filesAmong(keys: string[]) {
  const paths = await readdir(server.context.settings.DATA_DIR, { recursive: true });
  return keys.filter((key) => paths.some((path) => path.endsWith(key)));
}

test('a purge leaves nothing of the member in any table or in the media folder', async () => {
  const { member, friend, rival, own, lot, sale, purchase, group } = await liveFullLife(server);
  await member.call(auctionEndpoints.cancel, { ...about(own), body: { reason: `${MARK} broke` } });
  const uploads = await server.db
    .selectFrom('uploads')
    .select('url')
    .where('owner_id', '=', member.id)
    .execute();
  const keys = uploads.flatMap(({ url }) => keysOfUrl(url!));
  const { url: avatarUrl } = await friend.upload();
  await friend.call(accountEndpoints.editMe, { body: { avatarUrl } });
  const traces = [
    MARK,
    member.email,
    member.user.handle,
    member.user.birthDate,
    '13.123456',
    member.id,
    ...keys,
  ];

  const personal = (await tableNames(server)).filter((table) => !IMPERSONAL.includes(table));
  expect(await tablesHolding(traces)).toEqual(personal.filter((table) => table !== 'deletions'));
  expect(await filesAmong(keys)).toEqual(keys);

  await member.call(deletionEndpoints.request, { body: { password: member.password } });
  const kept = async () => [await reload(friend, sale), await reload(friend, purchase)];
  expect(JSON.stringify([await kept(), await friend.call(privacyEndpoints.export)])).not.toContain(MARK);

  server.clock.advance(14 * DAY);
  await server.runJobs();

  expect(await tablesHolding(traces)).toEqual([]);
  expect(await filesAmong([...keys, ...keysOfUrl(avatarUrl)])).toEqual(keysOfUrl(avatarUrl));

  const record = { status: 'completed', unitPrice: '45.00', canChat: false, note: null };
  expect(await kept()).toMatchObject([
    { ...record, createdAt: sale.createdAt, seller: null, title: 'Deleted listing', photoUrl: null },
    { ...record, createdAt: purchase.createdAt, buyer: null, title: 'Kettle', shippingAddress: null },
  ]);
  for (const order of [sale, purchase]) await friend.call(reviewEndpoints.ofOrder, about(order));
  expect((await friend.call(orderEndpoints.bundles, { query: { role: 'buyer' } })).items).toHaveLength(2);
  expect((await friend.call(auctionEndpoints.history, about(lot))).items).toHaveLength(1);
  expect(await rival.call(groupEndpoints.get, about(group))).toMatchObject({
    memberCount: 2,
    ownerId: rival.id,
    membership: { role: 'admin' },
  });
  await server.member({ handle: member.user.handle });
}, 60_000);
