import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Agent, request } from 'undici';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import { startTestServer } from '../../../testing/harness';
import { freePort } from '../../../testing/ports';
import { readSettings, type Environment } from '../settings';
import { refuseOpenPlainText } from './transport';

const folder = mkdtempSync(path.join(tmpdir(), 'social-commerce-tls-'));
afterAll(() => rmSync(folder, { recursive: true }));
writeFileSync(path.join(folder, 'index.html'), '<title>App</title>');

async function serve(settings: Environment) {
  const server = await startTestServer({ settings, webDir: folder });
  onTestFinished(server.stop);
  return server;
}

test('listening beyond loopback needs a certificate, a proxy or the development setting', async () => {
  const check = (settings: Environment) => () => refuseOpenPlainText(readSettings(settings));
  for (const HOST of ['0.0.0.0', '::', '192.168.1.5', '127.example.com']) {
    expect(check({ HOST })).toThrow('unencrypted');
    expect(check({ HOST, TRUSTED_PROXY: '10.0.0.0/8, ::1' })).not.toThrow();
    expect(check({ HOST, TLS_CERT_FILE: 'a', TLS_KEY_FILE: 'b' })).not.toThrow();
    expect(check({ HOST, PLAIN_HTTP_FOR_DEVELOPMENT: 'ON' })).not.toThrow();
  }
  for (const HOST of ['127.0.0.1', '127.0.0.2', '::1', 'LocalHost']) expect(check({ HOST })).not.toThrow();
  expect(check({ TLS_CERT_FILE: 'a' })).toThrow('Set TLS_KEY_FILE too');
  expect(check({ TRUSTED_PROXY: 'true' })).toThrow('Give addresses');
  await expect(serve({ TLS_CERT_FILE: 'absent', TLS_KEY_FILE: 'absent' })).rejects.toThrow("can't be used");
});

test('with a certificate, pages, the API and the socket are encrypted and carry the security headers', async () => {
  const [cert, key] = [path.join(folder, 'cert.pem'), path.join(folder, 'key.pem')];
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...selfSigned.split(' '), '-out', cert, '-keyout', key], { stdio: 'ignore' });
  const { url } = await serve({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key });
  expect(url).toMatch(/^https:/);
  const ca = readFileSync(cert);
  const dispatcher = new Agent({ connect: { ca } });
  onTestFinished(() => dispatcher.destroy());

  const page = await request(`${url}/`, { dispatcher });
  // A browser takes the headers of a 304 in place of those that it kept.
  const headers = { 'if-none-match': String(page.headers.etag) };
  const unchanged = await request(`${url}/`, { dispatcher, headers });
  const refusal = await request(`${url}/api/v1/me`, { dispatcher });
  expect([page, unchanged, refusal].map(({ statusCode }) => statusCode)).toEqual([200, 304, 401]);
  for (const answer of [page, unchanged, refusal]) {
    expect(answer.headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringMatching(
        answer === refusal ? "^default-src 'none'" : "^default-src 'self'",
      ),
    });
  }

  const socket = new WebSocket(`${url.replace('https', 'wss')}/api/v1/socket`, { ca });
  await once(socket, 'open');
  socket.close();
});

test('behind a proxy, only requests that the named proxy received encrypted are served', async () => {
  const encrypted = { headers: { 'x-forwarded-proto': 'https' } };
  const { anonymous } = await serve({ TRUSTED_PROXY: '127.0.0.1' });
  expect((await anonymous.fetch('/', encrypted)).status).toBe(200);
  expect((await (await anonymous.fetch('/api/v1/me')).json()).error.code).toBe('https_required');
  expect((await anonymous.fetch('/api/v1/health')).status).toBe(200);

  const elsewhere = await serve({ TRUSTED_PROXY: '127.0.0.9' });
  expect((await elsewhere.anonymous.fetch('/', encrypted)).status).toBe(403);
});

test('metrics are served on their own port only', async () => {
  const port = await freePort();
  const server = await serve({ METRICS_PORT: String(port) });
  await (await server.member()).socket();
  const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(text).toContain('social_commerce_sockets 1\n');
  expect(text).toContain('social_commerce_request_seconds_count{route="GET /api/v1/me",status="200"} 1\n');
  expect(await (await server.anonymous.fetch('/metrics')).text()).not.toContain('social_commerce');
});
