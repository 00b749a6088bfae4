import { PASSWORD } from '../../testing/member';
import { ANYONE, at, EVEN_SUSPENDED, MEMBERS, members, OK, OWNER_SEES, row } from '../row';

const NEWCOMER = { email: 'new@example.com', password: PASSWORD, displayName: 'New', handle: 'newcomer' };
const REFUSED = members(422, { suspended: 422, signedOut: 422 });

export const ACCOUNT_ROWS = [
  row('GET /health', 'readiness', ANYONE),
  row('GET /health/live', 'liveness', ANYONE),
  row('POST /auth/sign-up', 'an adult', ANYONE, () => ({ body: { ...NEWCOMER, birthDate: '1990-01-01' } })),
  row('POST /auth/sign-up', 'a child', REFUSED, (w) => ({
    body: { ...NEWCOMER, birthDate: w.sale.createdAt.slice(0, 10) },
  })),
  // A suspended member signs in to learn why, and to ask for deletion.
  row('POST /auth/sign-in', 'their own account', ANYONE, (_, own) => ({
    body: { email: own.member.email, password: PASSWORD },
  })),
  row('POST /auth/refresh', 'their own token', ANYONE, (_, own) => ({
    body: { refreshToken: own.member.refreshToken },
  })),
  row('POST /auth/sign-out', 'their own token', ANYONE, (_, own) => ({
    body: { refreshToken: own.member.refreshToken },
  })),
  row('POST /auth/reset-code', 'any address', ANYONE, (w) => ({ body: { email: w.owner.email } })),
  row(
    'POST /auth/reset-password',
    "the owner's account with their own code",
    { ...REFUSED, owner: OK },
    (w, own) => ({
      body: { email: w.owner.email, code: own.resetCode, newPassword: 'another long password' },
    }),
  ),
  row('GET /me', 'their account', EVEN_SUSPENDED),
  row('PATCH /me', 'their profile', MEMBERS, (_, own) => ({
    body: { bio: 'Hello', avatarUrl: own.photoUrl },
  })),
  row('PATCH /me', 'taking any follower', members(OK, { teen: 403 }), () => ({
    body: { approveFollowers: false },
  })),
  row('PATCH /me', "the owner's upload", members(422, { owner: OK }), (w) => ({
    body: { avatarUrl: w.own.owner.photoUrl },
  })),
  row('PUT /me/password', 'their password', EVEN_SUSPENDED, () => ({
    body: { currentPassword: PASSWORD, newPassword: 'another long password' },
  })),
  row('GET /me/export', 'their own', EVEN_SUSPENDED),
  row('GET /me/deletion', 'their own', EVEN_SUSPENDED),
  // Only the suspended member and the moderator have no open order or live bid.
  row('DELETE /me', 'their own', members(409, { suspended: OK, moderator: OK }), () => ({
    body: { password: PASSWORD },
  })),
  row('GET /safety-contact', 'the address', ANYONE),

  row('POST /uploads', 'a picture', MEMBERS, () => ({
    body: { kind: 'image', contentType: 'image/jpeg', bytes: 300 },
  })),
  ...(['jpeg', 'webm', 'mp4'] as const).map((format) =>
    row('PUT /uploads/:id', `the owner's ${format}`, OWNER_SEES, (w) => w.uploads[format]),
  ),
  row('GET /media/:key', 'a file whose name one was given', ANYONE, (w) => ({
    params: { key: w.own.owner.photoUrl.split('/').at(-1)! },
  })),

  row('GET /notifications', 'their own', MEMBERS, () => ({ query: { limit: 50 } })),
  row('GET /me/unread-notifications', 'their own', MEMBERS),
  row('POST /notifications/:id/read', "the owner's", OWNER_SEES, (w) => at(w.notification)),
  row('POST /notifications/read', 'their own', MEMBERS, (w) => ({ body: { upTo: w.post.createdAt } })),
  row('GET /me/notification-choices', 'their own', MEMBERS),
  row('PUT /me/notification-choices/:kind', 'their own', MEMBERS, () => ({
    params: { kind: 'outbid' },
    body: { wanted: false },
  })),
  row('PUT /me/push-token', 'their own', MEMBERS, () => ({ body: { pushToken: 'device' } })),

  row('FRAME auth', 'their own token', members(OK, { signedOut: OK }), (_, own) => ({
    body: { token: own.member.accessToken },
  })),
  row('FRAME auth', 'a refresh token', members(401, { suspended: 403 }), (_, own) => ({
    body: { token: own.member.refreshToken },
  })),
  row('FRAME ping', 'the time', MEMBERS),
];
