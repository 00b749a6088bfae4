import { at, MEMBERS, members, NOBODY_SEES, OK, row, UNBLOCKED } from '../row';

/** Anyone can find a group, across a block too, so others are refused rather than told that it is absent. */
const ADMIN = members(403, { owner: OK });
const seat = (group: { id: string }, member: { id: string }) => ({
  params: { id: group.id, userId: member.id },
});

export const PEOPLE_ROWS = [
  row('GET /users', 'a search', MEMBERS, () => ({ query: { q: 'member' } })),
  row('GET /me/suggestions', 'their own', MEMBERS),
  row('GET /users/:id', 'the owner', UNBLOCKED, (w) => at(w.owner)),
  row('GET /users/:id', 'a teen', MEMBERS, (w) => at(w.youth)),
  row('GET /users/:id', 'a suspended member', NOBODY_SEES, (w) => at(w.suspended)),
  row('GET /users/:id', 'a deleted member', NOBODY_SEES, (w) => at(w.leaver)),
  ...['GET /users/:id/followers', 'GET /users/:id/following'].flatMap((route) => [
    row(route, "the owner's", UNBLOCKED, (w) => at(w.owner)),
    row(route, "a teen's", members(403, { owner: OK }), (w) => at(w.youth)),
  ]),
  row('PUT /users/:id/follow', 'the owner', { ...UNBLOCKED, owner: 422 }, (w) => at(w.owner)),
  row('PUT /users/:id/follow', 'a teen', MEMBERS, (w) => at(w.youth)),
  row('DELETE /users/:id/follow', 'their own follow', MEMBERS, (w) => at(w.partner)),
  row('GET /me/follow-requests', 'their own', MEMBERS),
  row('PUT /me/followers/:id', 'a request to the owner', members(409, { owner: OK }), (w) => at(w.applicant)),
  row('DELETE /me/followers/:id', 'their own follower', MEMBERS, (w) => at(w.partner)),
  row('PUT /users/:id/block', 'the owner', members(OK, { owner: 422 }), (w) => at(w.owner)),
  row('DELETE /users/:id/block', 'their own block', MEMBERS, (w) => at(w.blocked)),
  row('GET /me/blocks', 'their own', MEMBERS),

  row('POST /groups', 'a new group', MEMBERS, (_, own) => ({
    body: { name: 'Runners', topic: 'sports', privacy: 'public', coverUrl: own.photoUrl },
  })),
  row('GET /groups', 'a search', MEMBERS, () => ({ query: { q: 'gardeners' } })),
  row('GET /me/groups', 'their own', MEMBERS),
  row('GET /groups/:id', 'a private group', MEMBERS, (w) => at(w.privateGroup)),
  row('POST /groups/:id/join', 'a private group', MEMBERS, (w) => at(w.privateGroup)),
  row('POST /groups/:id/leave', 'a group with one admin', members(OK, { owner: 409 }), (w) =>
    at(w.privateGroup),
  ),
  row('DELETE /groups/:id', 'a group of one', ADMIN, (w) => at(w.loneGroup)),
  row('DELETE /groups/:id', 'a group with other members', members(403, { owner: 409 }), (w) =>
    at(w.privateGroup),
  ),
  row('POST /groups/:id/invites', 'an adult', ADMIN, (w) => at(w.privateGroup, { userId: w.stranger.id })),
  row('POST /groups/:id/invites', 'a teen', ADMIN, (w) => at(w.privateGroup, { userId: w.youth.id })),
  row('POST /groups/:id/invites', 'someone blocked', members(403, { owner: 404 }), (w) =>
    at(w.privateGroup, { userId: w.blocked.id }),
  ),
  row('GET /groups/:id/invitees', 'a search', ADMIN, (w) => ({
    ...at(w.privateGroup),
    query: { q: 'member' },
  })),
  row('GET /groups/:id/members', 'of a public group', MEMBERS, (w) => at(w.publicGroup)),
  row('GET /groups/:id/members', 'of a private group', ADMIN, (w) => at(w.privateGroup)),
  row('GET /groups/:id/members', 'requests', ADMIN, (w) => ({
    ...at(w.publicGroup),
    query: { state: 'requested' },
  })),
  row('POST /groups/:id/members/:userId/approve', 'a request', ADMIN, (w) =>
    seat(w.privateGroup, w.applicant),
  ),
  row('POST /groups/:id/members/:userId/promote', 'a member', ADMIN, (w) => seat(w.privateGroup, w.partner)),
  row('DELETE /groups/:id/members/:userId', 'a member', ADMIN, (w) => seat(w.privateGroup, w.partner)),
];
