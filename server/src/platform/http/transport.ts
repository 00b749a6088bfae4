import { readFileSync } from 'node:fs';
import { BlockList, isIPv6 } from 'node:net';
import { createSecureContext } from 'node:tls';

import { API_PREFIX } from '@social-commerce/domain/api/endpoint';
import type { FastifyInstance } from 'fastify';

import { OperatorError, type Settings } from '../settings';
import { forbidden } from './failure';

const HEALTH_PATH = `${API_PREFIX}/health`;

// React Native for the web writes styles inline, and the map runs a worker from a blob.
const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob:",
  "worker-src 'self' blob:",
  "connect-src 'self' blob: data: https://api.mapbox.com https://*.sentry.io",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const PAGE_HEADERS = { 'content-security-policy': PAGE_POLICY };
// A device's HTTP cache would keep a member's messages and orders on disk, beyond the reach of signing out.
const API_HEADERS = { 'content-security-policy': "default-src 'none'", 'cache-control': 'no-store' };

function isLoopback(host: string): boolean {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return host.toLowerCase() === 'localhost' || loopback.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');
}

function isEncrypted(settings: Settings): boolean {
  return Boolean(settings.TLS_CERT_FILE ?? settings.TRUSTED_PROXY);
}

export function refuseOpenPlainText(settings: Settings): void {
  if (isEncrypted(settings) || isLoopback(settings.HOST) || settings.PLAIN_HTTP_FOR_DEVELOPMENT === 'on')
    return;
  throw new OperatorError(
    `HOST=${settings.HOST} would send passwords over the network unencrypted. Set TLS_CERT_FILE and TLS_KEY_FILE, ` +
      'or TRUSTED_PROXY for a proxy that does the encrypting. To try a development build on your own network, ' +
      'set PLAIN_HTTP_FOR_DEVELOPMENT=on.',
  );
}

export function readCertificate(settings: Settings): { cert: Buffer; key: Buffer } | null {
  if (!settings.TLS_CERT_FILE || !settings.TLS_KEY_FILE) return null;
  try {
    const pair = { cert: readFileSync(settings.TLS_CERT_FILE), key: readFileSync(settings.TLS_KEY_FILE) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new OperatorError(`TLS_CERT_FILE and TLS_KEY_FILE can't be used: ${(error as Error).message}`);
  }
}

/** Sets the security headers and, behind a proxy, refuses what did not come through it encrypted. */
export function secureTransport(app: FastifyInstance, settings: Settings): void {
  const headers = {
    'x-content-type-options': 'nosniff',
    ...(isEncrypted(settings) && { 'strict-transport-security': 'max-age=31536000' }),
  };
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers).headers(request.url.startsWith(API_PREFIX) ? API_HEADERS : PAGE_HEADERS);
    // A load balancer checks health without going through itself.
    const isPlain =
      settings.TRUSTED_PROXY && request.protocol !== 'https' && !request.url.startsWith(HEALTH_PATH);
    done(isPlain ? forbidden('https_required', 'Use the https:// address of this server.') : undefined);
  });
}
