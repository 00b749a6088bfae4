import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';

import { readCredentials, saveCredentials } from '@/platform/credentialStore';

import { call } from './client';
import { isOnline } from './connection';
import { http } from './http';
import { serverNow } from './serverClock';
import { signInLost } from './tokenRefresh';

const refused = { status: 401, data: { error: { code: 'unauthorized', message: 'Sign in.' } } };
const renewed = { status: 200, data: { accessToken: 'fresh', refreshToken: 'second' } };

/** Plays a server that takes only the access token "fresh". Returns what it was asked. */
function serve(refresh: () => { status: number; data: unknown }, headers = {}) {
  const asked: string[] = [];
  http.defaults.adapter = async (config) => {
    const isRefresh = config.url!.endsWith('/auth/refresh');
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    asked.push(isRefresh ? 'refresh' : token);
    const reply = isRefresh
      ? refresh()
      : token === 'fresh'
        ? { status: 200, data: { handle: 'ann' } }
        : refused;
    return { ...reply, headers, config, statusText: '' };
  };
  return asked;
}

const lost = jest.fn();
signInLost.listen(lost);

beforeEach(() => {
  lost.mockClear();
  saveCredentials({ memberId: 'ann', accessToken: 'stale', refreshToken: 'first' });
});

test('five requests refused at once share one refresh, and each is tried again', async () => {
  const asked = serve(() => renewed);

  const answers = await Promise.all(Array.from({ length: 5 }, () => call(accountEndpoints.me, undefined)));

  expect(answers).toEqual(Array(5).fill({ handle: 'ann' }));
  expect(asked).toEqual([...Array(5).fill('stale'), 'refresh', ...Array(5).fill('fresh')]);
  expect(readCredentials()).toEqual({ memberId: 'ann', accessToken: 'fresh', refreshToken: 'second' });
  expect(lost).not.toHaveBeenCalled();
});

test('a refresh that fails for lack of network signs nobody out, and works later', async () => {
  serve(() => {
    throw new Error('Network Error');
  });
  await expect(call(accountEndpoints.me, undefined)).rejects.toMatchObject({
    error: { code: 'unreachable' },
  });
  expect(isOnline()).toBe(false);

  serve(() => renewed);
  await expect(call(accountEndpoints.me, undefined)).resolves.toEqual({ handle: 'ann' });
  expect(isOnline()).toBe(true);
  expect(lost).not.toHaveBeenCalled();
});

test.each([429, 500, 503])('a refresh answered with %i signs nobody out', async (status) => {
  serve(() => ({ status, data: '' }));

  await expect(call(accountEndpoints.me, undefined)).rejects.toThrow();

  expect(readCredentials()?.refreshToken).toBe('first');
  expect(lost).not.toHaveBeenCalled();
});

test('a refused refresh ends the sign-in', async () => {
  serve(() => refused);

  await expect(call(accountEndpoints.me, undefined)).rejects.toMatchObject({ error: { status: 401 } });

  expect(lost).toHaveBeenCalledTimes(1);
});

test('a request is never tried again as the next member to sign in', async () => {
  const asked = serve(() => renewed);

  const answer = call(accountEndpoints.me, undefined);
  saveCredentials({ memberId: 'ben', accessToken: 'fresh', refreshToken: 'bens' });

  await expect(answer).rejects.toMatchObject({ error: { code: 'signed_out' } });
  expect(asked).toEqual(['stale']);
  expect(lost).not.toHaveBeenCalled();
});

test("time follows the server when the phone's clock is five minutes slow", async () => {
  const noon = Date.parse('2027-01-07T12:00:00Z');
  const phoneClock = jest.spyOn(Date, 'now').mockReturnValue(noon - 5 * 60_000);
  serve(() => renewed, { 'x-server-time': String(noon) });

  await call(accountEndpoints.me, undefined);

  expect(serverNow()).toBe(noon);
  phoneClock.mockRestore();
});
