import { accountEndpoints as accounts } from '@social-commerce/domain/accounts/endpoints';
import { SIGNED_OUT_CLOSE_CODE } from '@social-commerce/domain/socket/frames';
import { afterAll, describe, expect, test } from 'vitest';

import { Client } from '../../testing/client';
import { startTestServer } from '../../testing/harness';
import { PASSWORD } from '../../testing/member';
import { MINUTE, SECOND } from '../platform/clock';

const server = await startTestServer({ settings: { RATE_LIMITS: 'on' } });
afterAll(() => server.stop());
const { anonymous, clock } = server;

const form = (handle: string, changes = {}) => ({
  body: {
    email: `${handle}@example.com`,
    password: PASSWORD,
    displayName: 'Ann',
    handle,
    birthDate: '1990-01-01',
    ...changes,
  },
});
const refresh = (refreshToken: string) => anonymous.attempt(accounts.refresh, { body: { refreshToken } });
const statusOfMe = async (accessToken?: string) =>
  (await Object.assign(new Client(server.url), { accessToken }).attempt(accounts.me)).status;

describe('signing up', () => {
  test('judges the 13th birthday by the date in Barbados, and stores nothing about a refusal', async () => {
    clock.set('2027-01-07T02:00:00Z');
    const refused = await anonymous.attempt(accounts.signUp, form('kid', { birthDate: '2014-01-07' }));
    expect(refused).toMatchObject({
      status: 422,
      error: { code: 'under_age', message: expect.stringContaining('13') },
    });
    expect(await server.db.selectFrom('users').selectAll().where('handle', '=', 'kid').execute()).toEqual([]);

    clock.set('2027-01-07T04:00:00Z');
    const { user } = await anonymous.call(accounts.signUp, form('kid', { birthDate: '2014-01-07' }));
    expect(user).toMatchObject({ isTeen: true, abilities: { createAuctions: false, useDelivery: false } });
  });

  test('lifts the limits of someone born on 29 February on 1 March', async () => {
    clock.set('2030-03-01T03:59:00Z');
    const member = await server.member({ birthDate: '2012-02-29' });
    expect((await member.call(accounts.me)).abilities.createAuctions).toBe(false);
    clock.advance(2 * MINUTE);
    expect((await member.call(accounts.me)).abilities.createAuctions).toBe(true);
  });

  test('reads an e-mail address and a handle as people type them', async () => {
    const { user } = await anonymous.call(accounts.signUp, form('ann', { handle: ' @Ann' }));
    expect(user.handle).toBe('ann');
    const again = await anonymous.call(accounts.signIn, {
      body: { email: ' Ann@Example.COM ', password: PASSWORD },
    });
    expect(again.user.id).toBe(user.id);
    expect((await anonymous.attempt(accounts.signUp, form('other', { handle: 'ANN' }))).error.code).toBe(
      'handle_taken',
    );
    expect((await anonymous.attempt(accounts.signUp, form('ann', { handle: 'ann2' }))).error.code).toBe(
      'email_taken',
    );
  });

  test('names each bad field', async () => {
    const bad = form('bad', {
      email: 'nope',
      password: 'short',
      displayName: 'a\0b',
      birthDate: '2001-02-30',
    });
    const { status, error } = await anonymous.attempt(accounts.signUp, bad);
    expect(status).toBe(422);
    expect(Object.keys(error.fields ?? {}).sort()).toEqual(['birthDate', 'displayName', 'email', 'password']);
  });

  test('stores the password with Argon2id and the refresh token hashed', async () => {
    const member = await server.member();
    const user = await server.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', member.id)
      .executeTakeFirstOrThrow();
    expect(user.password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await server.db.selectFrom('refresh_tokens').selectAll().execute())).not.toContain(
      member.refreshToken,
    );
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    const { accessToken } = await server.member();
    expect(await statusOfMe(accessToken)).toBe(200);
    expect(await statusOfMe(`${accessToken}x`)).toBe(401);
    clock.advance(15 * MINUTE + SECOND);
    expect(await statusOfMe(accessToken)).toBe(401);
  });

  test('repeats within the grace get the same successor', async () => {
    const member = await server.member();
    const answers = await Promise.all([1, 2, 3].map(() => refresh(member.refreshToken)));
    const successors = new Set(answers.map(({ body }) => body.refreshToken));
    expect(successors.size).toBe(1);
    expect(successors).not.toContain(member.refreshToken);
    expect((await refresh(answers[0].body.refreshToken)).status).toBe(200);
  });

  test('reuse after the grace ends that sign-in and its socket, and no other', async () => {
    const member = await server.member();
    const otherPhone = await member.signInAgain();
    const socket = await member.socket();
    const { body: renewed } = await refresh(member.refreshToken);
    clock.advance(61 * SECOND);
    expect((await refresh(member.refreshToken)).status).toBe(401);
    expect((await refresh(renewed.refreshToken)).status).toBe(401);
    expect(await statusOfMe(renewed.accessToken)).toBe(401);
    expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
    expect(await statusOfMe(otherPhone.accessToken)).toBe(200);
  });

  test('signing out ends the access token at once', async () => {
    const member = await server.member();
    expect(await statusOfMe(member.accessToken)).toBe(200);
    await anonymous.call(accounts.signOut, { body: { refreshToken: member.refreshToken } });
    expect(await statusOfMe(member.accessToken)).toBe(401);
  });
});

test('ten failed sign-ins, even at once, lock the account for 15 minutes', async () => {
  const { user } = await server.member();
  const signIn = (password: string) =>
    anonymous.attempt(accounts.signIn, { body: { email: user.email, password } });
  const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn('wrong')));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  const locked = await signIn(PASSWORD);
  expect(locked.status).toBe(429);
  expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(0);
  clock.advance(15 * MINUTE);
  expect((await signIn(PASSWORD)).status).toBe(200);
});
