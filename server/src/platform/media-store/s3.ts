import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import { NotFound, S3 } from '@aws-sdk/client-s3';

import { MINUTE, SECOND } from '../clock';
import { Outage } from '../outage';
import type { Settings } from '../settings';
import type { MediaStore } from './media-store';

function asOutage(cause: unknown): never {
  throw new Outage('The media store failed', { cause });
}

export function s3MediaStore(settings: Settings): MediaStore {
  const Bucket = settings.S3_BUCKET;
  const s3 = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    // Always given, so that the SDK never goes looking for others.
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    },
    // Stores other than Amazon's often lack bucket host names and trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A slow phone holds a connection for a whole video, so the default of 50 would soon be used up.
    requestHandler: {
      connectionTimeout: 10 * SECOND,
      // Until the answer begins, so that a store that hangs is an outage too.
      requestTimeout: MINUTE,
      throwOnRequestTimeout: true,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  return {
    put: async (Key, localFile) => {
      const { size } = await stat(localFile);
      const Body = createReadStream(localFile);
      await s3
        .putObject({ Bucket, Key, Body, ContentLength: size })
        .catch(asOutage)
        .finally(() => Body.destroy());
    },
    size: (Key) =>
      s3.headObject({ Bucket, Key }).then(
        ({ ContentLength = 0 }) => ContentLength,
        (error: unknown) => (error instanceof NotFound ? null : asOutage(error)),
      ),
    read: async (Key, range) => {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await s3.getObject({ Bucket, Key, Range }).catch(asOutage)).Body as Readable;
    },
    remove: async (keys) => {
      await Promise.all(keys.map((Key) => s3.deleteObject({ Bucket, Key }))).catch(asOutage);
    },
  };
}
