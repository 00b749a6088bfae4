import { open, type FileHandle } from 'node:fs/promises';
import path from 'node:path';

import { isVideoTooLong, videoTooLongMessage } from '@social-commerce/domain/media/schemas';
import {
  Conversion,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type InputTrack,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';

import { Failure, invalid } from '../platform/http/failure';
import type { CleanFile } from './receive';

/** A minute at 240 frames a second is 14,400. A small file can claim billions. */
const MAX_PACKETS = 30_000;
const WRITE_BYTES = 2 ** 20;

// It would print its complaints about a damaged file between the lines of the structured log.
Logging.level = LogLevel.Silent;

function unreadable(): Failure {
  return invalid('file', "This file isn't a video that we can read. Use an MP4, MOV or WebM.", 'bad_video');
}

async function packetLimit(track: InputTrack): Promise<{ maximumPacketCount: number }> {
  const { packetCount } = await track.computePacketStats(MAX_PACKETS);
  if (packetCount === 0 || packetCount >= MAX_PACKETS) throw unreadable();
  return { maximumPacketCount: packetCount };
}

/** MP4 with its index first, so that playing starts at once. VP8 and Vorbis play only from WebM. */
function formatFor(tracks: InputTrack[]): OutputFormat {
  return tracks.some(({ codec }) => codec === 'vp8' || codec === 'vorbis')
    ? new WebMOutputFormat()
    : new Mp4OutputFormat({ fastStart: 'reserve' });
}

async function copyTracks(
  input: Input,
  trackCount: number,
  format: OutputFormat,
  file: FileHandle,
): Promise<void> {
  const writable = new WritableStream<StreamTargetChunk>({
    write: async ({ data, position }): Promise<void> =>
      void (await file.write(data, 0, data.length, position)),
  });
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format,
      target: new StreamTarget(writable, { chunked: true, chunkSize: WRITE_BYTES }),
    }),
    tracks: 'primary',
    video: packetLimit,
    audio: packetLimit,
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (conversion.utilizedTracks.length < trackCount) {
    throw invalid(
      'file',
      "This video's picture or sound is in a format that we can't use. Save it as H.264 with AAC.",
      'bad_video',
    );
  }
  await conversion.execute();
}

async function repackage(input: Input, folder: string, name: string): Promise<CleanFile> {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw unreadable();
  const sound = await input.getPrimaryAudioTrack();
  const tracks = sound ? [picture, sound] : [picture];

  const start = Math.max(0, await input.getFirstTimestamp(tracks));
  const durationSec = (await input.computeDuration(tracks)) - start;
  if (isVideoTooLong(durationSec)) throw invalid('file', videoTooLongMessage(durationSec), 'video_too_long');

  const format = formatFor(tracks);
  const key = name + format.fileExtension;
  // mediabunny's own file target stays open when a conversion is refused.
  const file = await open(path.join(folder, key), 'w');
  await copyTracks(input, tracks.length, format, file).finally(() => file.close());
  return { key, width: picture.displayWidth, height: picture.displayHeight, durationSec };
}

/**
 * Measures the frames themselves, then copies picture and sound from disk to disk into a new container. Tags
 * and data tracks, where a camera writes its location, stay behind. Nothing is decoded.
 */
export async function cleanVideo(file: string, name: string): Promise<CleanFile> {
  const input = new Input({ source: new FilePathSource(file), formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    return await repackage(input, path.dirname(file), name);
  } catch (error) {
    // A failed system call, such as on a full disk, is the server's fault rather than the file's.
    throw error instanceof Failure || (error instanceof Error && 'syscall' in error) ? error : unreadable();
  } finally {
    input.dispose();
  }
}
