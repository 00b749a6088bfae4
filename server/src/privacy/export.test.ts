import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { privacyEndpoints } from '@social-commerce/domain/privacy/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { openThread, say } from '../../testing/chat';
import { liveFullLife, MARK, tableNames } from '../../testing/full-life';
import { startTestServer, type TestServer } from '../../testing/harness';
import { listGoods } from '../../testing/orders';
import { about, startGroup } from '../../testing/people';
import type { Viewer } from '../access/viewer';
import { exportedLists } from './exported-lists';

const LEFT_OUT = {
  secrets: ['attempt_counts', 'refresh_tokens', 'reset_codes', 'secrets'],
  derivedFromExportedRows: ['search_entries', 'search_words', 'threads', 'thread_sides'],
  bookkeeping: [
    'client_requests',
    'deletions',
    'discarded_media',
    'reminded_auctions',
    'saved_search_alerts',
  ],
  moderatorsOwn: ['kept_flags', 'moderation_log'],
};

let server: TestServer;
beforeAll(
  async () => void (server = await startTestServer({ settings: { SAFETY_CONTACT: ' safe@example.com ' } })),
);
afterAll(() => server.stop());

test('every table is exported, or left out for a reason', async () => {
  const exported = Object.values(exportedLists({} as Viewer)).map((list) => list.table);
  const accountedFor = new Set(['orders', ...exported, ...Object.values(LEFT_OUT).flat()]);
  expect((await tableNames(server)).sort()).toEqual([...accountedFor].sort());
});

test("the export holds all of a member's data, and no secret or other member's private detail", async () => {
  const { member, friend, rival } = await liveFullLife(server);
  const data = await member.call(privacyEndpoints.export);

  expect(Object.keys(data.records).filter((name) => data.records[name]?.length === 0)).toEqual([]);
  expect(data).toMatchObject({
    account: { email: member.email, birthDate: '1983-04-09', bio: `${MARK} bio` },
    records: {
      messages: [{ text: `${MARK} message`, recipientId: friend.id }],
      bids: [{ amount: '60.50', currency: 'BBD' }],
      listings: [{ price: '45.00', lat: 13.123456 }, { highBid: '50.00' }],
      orders: [{ status: 'completed' }, { status: 'cancelled' }, { shippingAddress: `12 ${MARK} Road` }],
      reportsMade: [{ note: `${MARK} report` }],
    },
  });
  const text = JSON.stringify(data);
  for (const secret of [
    '987.65',
    'in confidence',
    'argon2',
    'scrypt',
    friend.email,
    rival.email,
    friend.user.birthDate,
  ])
    expect(text).not.toContain(secret);
}, 60_000);

test('no export gives away what was withheld from a teen, or that it was', async () => {
  const [teen, stranger] = await Promise.all([server.teen(), server.member()]);
  await say(stranger, await openThread(stranger, teen), 'Hello there');
  const group = await startGroup(stranger);
  await stranger.call(groupEndpoints.invite, { ...about(group), body: { userId: teen.id } });
  const listing = await listGoods(teen);
  await stranger.call(orderEndpoints.place, {
    body: { listingId: listing.id, delivery: 'pickup', note: 'Ring 246 555 0199' },
  });

  const teens = JSON.stringify(await teen.call(privacyEndpoints.export));
  expect(teens).toContain('Ring ');
  expect(teens).not.toMatch(new RegExp(`Hello there|${group.id}|555 0199|shippingAddress`));
  const strangers = JSON.stringify(await stranger.call(privacyEndpoints.export));
  expect(strangers).toContain('Hello there');
  expect(strangers).not.toMatch(new RegExp(`withheld|${teen.user.birthDate}`));
});

test('the safety contact needs no sign-in', async () => {
  expect(await server.anonymous.call(privacyEndpoints.safetyContact)).toEqual({ email: 'safe@example.com' });
});
