import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';

const server = await startTestServer();
afterAll(() => server.stop());

test('a member has one store, and a change keeps the fields left out', async () => {
  const owner = await server.member();
  expect((await owner.attempt(storeEndpoints.mine)).status).toBe(404);
  const opened = await owner.call(storeEndpoints.save, { body: { name: 'Oistins Finds' } });
  expect(opened).toMatchObject({ ownerId: owner.id, currency: 'BBD', description: '', logoUrl: null });

  const details = { description: 'Old furniture', logoUrl: (await owner.upload()).url };
  await owner.call(storeEndpoints.save, { body: { name: 'Oistins Finds', currency: ' usd ', ...details } });
  await owner.call(storeEndpoints.save, { body: { name: 'Bay Finds' } });
  expect(await owner.call(storeEndpoints.mine)).toEqual({
    ...opened,
    ...details,
    name: 'Bay Finds',
    currency: 'USD',
  });

  const cleared = await owner.call(storeEndpoints.save, { body: { name: 'Bay Finds', logoUrl: null } });
  expect(cleared.logoUrl).toBeNull();
});

test("another member's picture cannot be the logo", async () => {
  const [owner, other] = await Promise.all([server.member(), server.member()]);
  const body = { name: 'Bay Finds', logoUrl: (await other.upload()).url };
  const { status, error } = await owner.attempt(storeEndpoints.save, { body });
  expect(status).toBe(422);
  expect(error.fields).toHaveProperty('logoUrl');
});
