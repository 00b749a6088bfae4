import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WebMOutputFormat,
  type MetadataTags,
  type OutputFormat,
  type Rotation,
} from 'mediabunny';

import { vp8Frame } from '../src/demo/slide-show';
import { picture } from './member';

const WIDTH = 180;
const HEIGHT = 320;
const FRAMES_A_SECOND = 2;

// An AAC frame of silence, and the headers of a Baseline H.264 stream.
const AAC_SILENCE = Uint8Array.of(0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c);
const AAC_CONFIG = {
  codec: 'mp4a.40.2',
  sampleRate: 48_000,
  numberOfChannels: 2,
  description: Uint8Array.of(0x11, 0x90),
};
const AAC_FRAME_SECONDS = 1024 / AAC_CONFIG.sampleRate;
const AVC_HEADERS = Buffer.from('0142001effe100086742001eda0b14c401000468ce3880', 'hex');

interface VideoOptions {
  seconds?: number;
  background?: string;
  format?: OutputFormat;
  /** H.264 and AAC, as a phone writes. Its frames are filler, so it can be measured but not played. */
  likeAPhone?: boolean;
  rotation?: Rotation;
  tags?: MetadataTags;
}

/** By default, a WebM of one colour that a browser can play. */
export async function makeVideo({
  seconds = 3,
  background = 'teal',
  format = new WebMOutputFormat(),
  likeAPhone = false,
  rotation,
  tags = {},
}: VideoOptions = {}) {
  const output = new Output({ format, target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource(likeAPhone ? 'avc' : 'vp8');
  const sound = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(frames, { rotation, frameRate: FRAMES_A_SECOND });
  if (likeAPhone) output.addAudioTrack(sound);
  output.setMetadataTags(tags);
  await output.start();

  const frame = likeAPhone
    ? Uint8Array.of(0, 0, 0, 2, 0x65, 0x88)
    : await vp8Frame(picture(background, WIDTH, HEIGHT));
  const codec = likeAPhone ? { codec: 'avc1.42001e', description: AVC_HEADERS } : { codec: 'vp8' };
  const decoderConfig = { ...codec, codedWidth: WIDTH, codedHeight: HEIGHT };
  for (let at = 0; at < seconds; at += 1 / FRAMES_A_SECOND)
    await frames.add(new EncodedPacket(frame, 'key', at, 1 / FRAMES_A_SECOND), { decoderConfig });
  for (let at = 0; likeAPhone && at < seconds; at += AAC_FRAME_SECONDS)
    await sound.add(new EncodedPacket(AAC_SILENCE, 'key', at, AAC_FRAME_SECONDS), {
      decoderConfig: AAC_CONFIG,
    });
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
