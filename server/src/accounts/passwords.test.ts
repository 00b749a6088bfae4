import { accountEndpoints as endpoints } from '@social-commerce/domain/accounts/endpoints';
import { SIGNED_OUT_CLOSE_CODE } from '@social-commerce/domain/socket/frames';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { startMailbox } from '../../testing/mailbox';
import type { Member } from '../../testing/member';
import { createStorage } from '../../testing/storage';
import { resetCode } from '../commands/admin/reset-code';
import { MINUTE } from '../platform/clock';
import { createMailer } from '../platform/mail';
import { readSettings } from '../platform/settings';
import { ResetMail } from './reset-mail';

const mailbox = await startMailbox();
const server = await startTestServer({ settings: { ...mailbox.settings, RATE_LIMITS: 'on' } });
afterAll(async () => {
  await server.stop();
  await mailbox.stop();
});

const newPassword = 'another long password';

async function signInStatus({ email }: Member, password: string) {
  return (await server.anonymous.attempt(endpoints.signIn, { body: { email, password } })).status;
}

async function mailedCode({ email }: Member) {
  await server.anonymous.call(endpoints.requestResetCode, { body: { email } });
  return (await mailbox.next(email)).code;
}

function reset({ email }: Member, code: string, password = newPassword) {
  return server.anonymous.attempt(endpoints.resetPassword, { body: { email, code, newPassword: password } });
}

function mailerOf(settings: Record<string, string>) {
  const logLines: string[] = [];
  const mailer = createMailer(
    readSettings(settings),
    pino({}, { write: (line) => void logLines.push(line) }),
  );
  if (!mailer) throw new Error('These settings name no mail server.');
  return { mailer, logLines };
}

test('changing the password keeps this sign-in, and ends the others, their sockets and any reset code', async () => {
  const ann = await server.member();
  const elsewhere = await ann.signInAgain();
  const socket = await elsewhere.socket();
  const code = await mailedCode(ann);

  const wrong = await ann.attempt(endpoints.changePassword, {
    body: { currentPassword: 'a guess', newPassword },
  });
  expect(wrong).toMatchObject({ status: 422, error: { code: 'wrong_password' } });
  const short = await ann.attempt(endpoints.changePassword, {
    body: { currentPassword: ann.password, newPassword: 'short' },
  });
  expect(short.error.fields).toEqual({ newPassword: 'Use at least 8 characters.' });
  await elsewhere.call(endpoints.me);

  await ann.call(endpoints.changePassword, { body: { currentPassword: ann.password, newPassword } });
  expect((await ann.attempt(endpoints.me)).status).toBe(200);
  expect((await elsewhere.attempt(endpoints.me)).status).toBe(401);
  expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  expect([await signInStatus(ann, ann.password), await signInStatus(ann, newPassword)]).toEqual([401, 200]);
  expect((await reset(ann, code)).error.code).toBe('wrong_code');
});

test('a mailed code, typed loosely, resets the password once and ends every sign-in', async () => {
  const [ann, bob] = await Promise.all([server.member(), server.member()]);
  await server.anonymous.call(endpoints.requestResetCode, {
    body: { email: ` ${ann.email.toUpperCase()} ` },
  });
  const mail = await mailbox.next(ann.email);
  expect(mail.raw).toContain('From: Market <market@example.com>');
  expect(JSON.stringify(await server.db.selectFrom('reset_codes').selectAll().execute())).not.toContain(
    mail.code.replace('-', ''),
  );

  expect((await reset(bob, mail.code)).error.code).toBe('wrong_code');
  expect((await reset(ann, mail.code, 'short')).error.fields).toHaveProperty('newPassword');
  const typed = ` ${mail.code.toLowerCase().replace('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')} `;
  const tries = await Promise.all([reset(ann, typed), reset(ann, typed)]);
  expect(tries.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(tries.find(({ status }) => status === 200)?.body.user.id).toBe(ann.id);
  expect((await ann.attempt(endpoints.me)).status).toBe(401);
  expect([await signInStatus(ann, ann.password), await signInStatus(ann, newPassword)]).toEqual([401, 200]);
});

test('a code lapses after 30 minutes, and a newer one does not spoil it before', async () => {
  const [ann, bob] = await Promise.all([server.member(), server.member()]);
  const [annsCode, bobsCode] = [await mailedCode(ann), await mailedCode(bob)];
  await mailedCode(ann);
  server.clock.advance(29 * MINUTE);
  expect((await reset(ann, annsCode)).status).toBe(200);
  server.clock.advance(2 * MINUTE);
  expect((await reset(bob, bobsCode)).error.code).toBe('wrong_code');
  await server.runJobs();
  expect(await server.db.selectFrom('reset_codes').selectAll().execute()).toEqual([]);
});

test('ten wrong codes stop even the right one for a while', async () => {
  const ann = await server.member();
  const code = await mailedCode(ann);
  for (let tries = 0; tries < 10; tries++) expect((await reset(ann, 'UUUU-UUUU')).status).toBe(422);
  expect((await reset(ann, code)).status).toBe(429);
  server.clock.advance(16 * MINUTE);
  expect((await reset(ann, code)).status).toBe(200);
});

test('an unknown address gets the same answer and no mail, and a member gets three codes at most', async () => {
  const ann = await server.member();
  const unknown = 'nobody@example.com';
  expect(await server.anonymous.call(endpoints.requestResetCode, { body: { email: unknown } })).toEqual({
    delivery: 'email',
  });

  const resetMail = new ResetMail(server.context, mailerOf(mailbox.settings).mailer);
  for (const email of [unknown, ...Array<string>(5).fill(ann.email)]) resetMail.sendLater(email);
  await resetMail.settle();
  expect(mailbox.unread.splice(0).flatMap((mail) => mail.to)).toEqual([ann.email, ann.email, ann.email]);
});

test('a refused mail is logged without its address, and uses up no code', async () => {
  const refusing = await startMailbox({
    onRcptTo: ({ address }, _session, done) => done(new Error(`<${address}> is full`)),
  });
  onTestFinished(() => refusing.stop());
  const ann = await server.member();
  const { mailer, logLines } = mailerOf(refusing.settings);
  const resetMail = new ResetMail(server.context, mailer);
  resetMail.sendLater(ann.email);
  await resetMail.settle();

  expect(logLines).toEqual([expect.stringContaining('[address] is full')]);
  expect(logLines.join()).not.toContain(ann.email);
  expect(
    await server.db.selectFrom('reset_codes').selectAll().where('user_id', '=', ann.id).execute(),
  ).toEqual([]);
});

// Only Linux has this second loopback address, which stands in for another machine.
test.runIf(process.platform === 'linux')('mail goes to no other host without TLS', async () => {
  const plain = await startMailbox({ disabledCommands: ['STARTTLS'] }, '127.0.0.2');
  onTestFinished(() => plain.stop());
  const { mailer, logLines } = mailerOf(plain.settings);
  expect(await mailer.send({ to: 'ann@example.com', subject: 'Code', text: 'Secret' })).toBe(false);
  expect(logLines).toEqual([expect.stringContaining('STARTTLS')]);
  expect(plain.unread).toEqual([]);
});

test('wrong mail settings are named at start', () => {
  expect(() => mailerOf({ SMTP_URL: mailbox.settings.SMTP_URL })).toThrow('MAIL_FROM');
  expect(() => readSettings({ SMTP_URL: 'mail.example.com' })).toThrow('smtp://');
});

test('without a mail server, the operator issues the code', async () => {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  const before = await startTestServer({ settings: storage.settings });
  const { email } = await before.member({ handle: 'ann' });
  expect(await before.anonymous.call(endpoints.requestResetCode, { body: { email } })).toEqual({
    delivery: 'operator',
  });
  await before.stop();

  for (const [name, value] of Object.entries(storage.settings)) vi.stubEnv(name, value);
  onTestFinished(() => void vi.unstubAllEnvs());
  const code = /\w{4}-\w{4}/.exec(await resetCode.run('@Ann'))?.[0] ?? '';

  const after = await startTestServer({ settings: storage.settings });
  onTestFinished(() => after.stop());
  after.clock.advance(23 * 60 * MINUTE);
  const { user } = await after.anonymous.call(endpoints.resetPassword, {
    body: { email, code, newPassword },
  });
  expect(user.handle).toBe('ann');
}, 60_000);
