import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';

import { freePort } from './ports';

/** Set `TEST_WEED` to SeaweedFS's `weed` program to run the tests that need a real S3 store. */
export const WEED = process.env.TEST_WEED;

/** A SeaweedFS of one's own on loopback, and the settings of an empty bucket in it. */
export async function startSeaweed() {
  const folder = await mkdtemp(path.join(tmpdir(), 'social-commerce-s3-'));
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports[flag] = await freePort();
  }
  const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    s3: true,
    's3.port.iceberg': 0,
    's3.localSocket': path.join(folder, 's3.sock'),
    'filer.localSocket': path.join(folder, 'filer.sock'),
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
  };
  const child = spawn(
    WEED ?? '',
    ['server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)],
    {
      cwd: folder,
      stdio: 'ignore',
      env: { AWS_ACCESS_KEY_ID: credentials.accessKeyId, AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey },
    },
  );
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  };

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const Bucket = 'media';
  await vi
    .waitFor(() => s3.createBucket({ Bucket }), { timeout: 50_000, interval: 250 })
    .catch((error: unknown) => stop().then(() => Promise.reject(error)));
  return {
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    keys: async () => (await s3.listObjectsV2({ Bucket })).Contents?.map(({ Key }) => Key) ?? [],
    stop,
  };
}
