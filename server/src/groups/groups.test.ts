import { groupEndpoints as endpoints } from '@social-commerce/domain/groups/endpoints';
import type { Group, MembershipState } from '@social-commerce/domain/groups/schemas';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import type { Member } from '../../testing/member';
import { about, idsOf, noticeTitles, startGroup } from '../../testing/people';

const server = await startTestServer();
afterAll(() => server.stop());

const three = () => Promise.all([server.member(), server.member(), server.member()]);
const seat = (group: Group, member: Member) => ({ params: { id: group.id, userId: member.id } });
const join = async (member: Member, group: Group) => (await member.call(endpoints.join, about(group))).state;

function invite(admin: Member, group: Group, member: Member, clientId?: string) {
  return admin.attempt(endpoints.invite, { ...about(group), body: { userId: member.id, clientId } });
}

async function listed(viewer: Member, group: Group, state: MembershipState = 'active') {
  return (await viewer.call(endpoints.members, { ...about(group), query: { state } })).items.map(
    (entry) => entry.userId,
  );
}

async function ownGroups(member: Member, state?: MembershipState) {
  return idsOf(await member.call(endpoints.mine, { query: { state } }));
}

test('a group is made once, with its maker as admin, and bad details are named', async () => {
  const [ann, bob] = await three();
  const details = { name: '🏏'.repeat(60), description: '<b>Nets</b>', coverUrl: (await ann.upload()).url };
  const group = await startGroup(ann, { ...details, clientId: 'one' });
  expect(group).toMatchObject({
    ...details,
    ownerId: ann.id,
    memberCount: 1,
    membership: { role: 'admin', state: 'active' },
  });
  expect(await startGroup(ann, { clientId: 'one' })).toEqual(group);
  expect(await ownGroups(ann)).toEqual([group.id]);

  const bad = await ann.attempt(endpoints.create, {
    body: { name: 'x'.repeat(61), topic: 'cats', privacy: 'secret' },
  });
  expect(Object.keys(bad.error.fields ?? {})).toEqual(['name', 'topic', 'privacy']);
  await expect(startGroup(bob, { coverUrl: details.coverUrl })).rejects.toThrow('coverUrl');
});

test('search matches the name or the topic, private groups included', async () => {
  const [ann, bob] = await three();
  const cafe = await startGroup(ann, { name: 'Café Owners’ Circle', topic: 'business' });
  const guides = await startGroup(ann, { name: 'Cave guides', topic: 'tourism', privacy: 'public' });
  const find = async (query: object) => idsOf(await bob.call(endpoints.search, { query }));
  expect(await find({ q: "OWNERS' cafe" })).toEqual([cafe.id]);
  expect(await find({ q: 'Tourism' })).toEqual([guides.id]);
  expect(await find({ topic: 'business' })).toEqual([cafe.id]);
  expect(await find({ q: 'cave', topic: 'business' })).toEqual([]);
  expect(await find({ q: '%' })).toEqual([]);
});

test('a private group takes invitations and approved requests, and shows outsiders no members', async () => {
  const [ann, bob, cai] = await three();
  const group = await startGroup(ann);
  expect(await invite(ann, group, bob)).toMatchObject({ status: 201, body: { state: 'invited' } });
  expect(await ownGroups(bob, 'invited')).toEqual([group.id]);
  expect((await bob.call(endpoints.get, about(group))).membership?.invitedBy?.id).toBe(ann.id);
  expect([await join(cai, group), await join(cai, group)]).toEqual(['requested', 'requested']);
  for (const outsider of [bob, cai]) {
    expect((await outsider.attempt(endpoints.members, about(group))).error.code).toBe('members_only');
  }
  expect((await ann.attempt(endpoints.approve, seat(group, bob))).error.code).toBe('no_request');
  expect((await ann.attempt(endpoints.promote, seat(group, cai))).error.code).toBe('not_member');

  expect(await join(bob, group)).toBe('active');
  expect(await ann.call(endpoints.get, about(group))).toMatchObject({ memberCount: 2, requestCount: 1 });
  expect((await bob.call(endpoints.get, about(group))).requestCount).toBe(0);
  expect(await listed(ann, group, 'requested')).toEqual([cai.id]);
  await ann.call(endpoints.approve, seat(group, cai));
  expect(await listed(cai, group)).toEqual([ann.id, bob.id, cai.id]);
  expect((await invite(ann, group, cai)).error.code).toBe('already_member');
  expect(await Promise.all([ann, bob, cai].map((member) => noticeTitles(server, member)))).toEqual([
    ['Request to join'],
    ['Group invitation'],
    ['Request approved'],
  ]);
});

test('a declined invitation is gone, and inviting someone who asked admits them', async () => {
  const [ann, bob] = await three();
  const group = await startGroup(ann);
  await invite(ann, group, bob, 'first');
  await bob.call(endpoints.leave, about(group));
  await invite(ann, group, bob, 'first');
  expect(await join(bob, group)).toBe('requested');
  const found = await ann.call(endpoints.invitees, { ...about(group), query: { q: bob.user.handle } });
  expect(found.items).toMatchObject([{ id: bob.id, state: 'requested' }]);
  expect((await invite(ann, group, bob)).body.state).toBe('active');
});

test("only admins have the admins' tools", async () => {
  const [ann, bob, cai] = await three();
  const group = await startGroup(ann, { privacy: 'public' });
  await join(bob, group);
  for (const member of [bob, cai]) {
    const refusals = await Promise.all([
      invite(member, group, cai),
      member.attempt(endpoints.invitees, about(group)),
      member.attempt(endpoints.members, { ...about(group), query: { state: 'requested' } }),
      ...[endpoints.approve, endpoints.promote, endpoints.remove].map((tool) =>
        member.attempt(tool, seat(group, bob)),
      ),
    ]);
    expect(refusals.map(({ error }) => error.code)).toEqual(Array(6).fill('not_admin'));
  }
});

test('a removed member has to ask again, even one who blocked the admin', async () => {
  const [ann, bob, cai] = await three();
  const group = await startGroup(ann, { privacy: 'public' });
  expect([await join(bob, group), await join(cai, group)]).toEqual(['active', 'active']);
  await bob.call(peopleEndpoints.block, about(ann));
  expect(await listed(bob, group)).toEqual([bob.id, cai.id]);
  expect(await listed(ann, group)).toEqual([ann.id, bob.id, cai.id]);

  for (const member of [bob, cai]) await ann.call(endpoints.remove, seat(group, member));
  expect([await join(bob, group), await join(cai, group)]).toEqual(['requested', 'requested']);
  expect(await listed(ann, group, 'requested')).toEqual([cai.id]);
  await ann.call(endpoints.approve, seat(group, cai));
  await cai.call(endpoints.leave, about(group));
  expect(await join(cai, group)).toBe('active');
});

test('the last admin cannot leave, even when two try at once', async () => {
  const [ann, bob] = await three();
  const group = await startGroup(ann, { privacy: 'public' });
  await join(bob, group);
  expect(await ann.attempt(endpoints.leave, about(group))).toMatchObject({
    status: 409,
    error: { code: 'last_admin' },
  });
  expect((await ann.attempt(endpoints.remove, seat(group, ann))).status).toBe(409);

  expect((await ann.call(endpoints.promote, seat(group, bob))).role).toBe('admin');
  expect((await bob.attempt(endpoints.remove, seat(group, ann))).error.code).toBe('group_owner');
  const leaving = await Promise.all([ann, bob].map((admin) => admin.attempt(endpoints.leave, about(group))));
  expect(leaving.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('an admin with nobody to hand over to closes the group, which ends its invitations', async () => {
  const [ann, bob, cai] = await three();
  const group = await startGroup(ann, { privacy: 'public' });
  await join(bob, group);
  await invite(ann, group, cai);
  expect((await bob.attempt(endpoints.close, about(group))).status).toBe(403);
  expect((await ann.attempt(endpoints.close, about(group))).error.code).toBe('has_members');

  await bob.call(endpoints.leave, about(group));
  expect((await ann.attempt(endpoints.leave, about(group))).error.code).toBe('last_admin');
  await ann.call(endpoints.close, about(group));
  expect((await ann.attempt(endpoints.get, about(group))).status).toBe(404);
  expect((await cai.call(endpoints.mine, { query: { state: 'invited' } })).items).toEqual([]);
});

test("a stranger's invitation to a teen looks sent, and never reaches them", async () => {
  const [ann, adult, teen] = await Promise.all([server.member(), server.member(), server.teen()]);
  const [group, other] = [await startGroup(ann), await startGroup(ann)];
  const socket = await teen.socket();
  for (const member of [adult, teen]) {
    expect(await invite(ann, group, member)).toMatchObject({ status: 201, body: { state: 'invited' } });
  }
  await invite(ann, other, teen);
  await ann.call(endpoints.remove, seat(other, teen));
  await invite(ann, other, teen);
  await socket.settle();
  expect(socket.frames).toEqual([]);
  expect(await listed(ann, group, 'invited')).toEqual([adult.id, teen.id]);

  await teen.call(peopleEndpoints.follow, about(ann));
  expect(await ownGroups(teen, 'invited')).toEqual([]);
  expect((await teen.call(endpoints.get, about(group))).membership).toBeNull();
  expect(await noticeTitles(server, teen)).toEqual([]);
  expect(await join(teen, group)).toBe('requested');

  await invite(ann, other, teen);
  expect(await ownGroups(teen, 'invited')).toEqual([other.id]);
  expect(await noticeTitles(server, teen)).toEqual(['Group invitation']);
  await socket.close();
});

test('a group under review is left to its admins', async () => {
  const [ann, bob, cai] = await three();
  const group = await startGroup(ann, { name: 'Reported', privacy: 'public' });
  await join(bob, group);
  await server.db.updateTable('groups').set({ hidden: true }).where('id', '=', group.id).execute();
  expect((await ann.call(endpoints.get, about(group))).hidden).toBe(true);
  expect(await ownGroups(bob)).toEqual([]);
  expect(idsOf(await cai.call(endpoints.search, { query: { q: 'reported' } }))).toEqual([]);
  for (const endpoint of [endpoints.get, endpoints.members, endpoints.join]) {
    expect((await cai.attempt(endpoint, about(group))).status).toBe(404);
  }
});
