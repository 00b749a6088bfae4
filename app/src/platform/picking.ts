import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { MAX_VIDEO_SECONDS } from '@social-commerce/domain/media/schemas';

import { refusal } from '@/api/errors';
import type { KeptFile } from '@/api/keptFile';

import { keepFile } from './keptFiles';
import { resizedJpeg } from './resizing';

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.82;

export type PhotoSource = 'camera' | 'library';

export interface PickedPhotos {
  files: KeptFile[];
  /** Says which of the chosen photos were left out, and why. */
  problem?: string;
}

async function launch(
  source: PhotoSource,
  options: ImagePicker.ImagePickerOptions,
): Promise<ImagePicker.ImagePickerAsset[]> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw refusal('no_camera', 'Allow the camera in Settings, or choose from your library.');
  }
  const open = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const result = await open(options).catch(() =>
    Promise.reject(refusal('unreadable_file', "That file can't be opened. Choose another.")),
  );
  return result.assets ?? [];
}

/** Up to `limit` photos, resized and kept on the device. None when the member cancels. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhotos> {
  const assets = await launch(source, {
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const picked: PickedPhotos = { files: [] };
  // A browser's picker ignores the limit.
  if (assets.length > limit) picked.problem = `There was room for only ${limit} of those.`;
  // One at a time: a decoded photo takes tens of megabytes.
  for (const asset of assets.slice(0, limit)) {
    try {
      picked.files.push(
        await keepFile(await resizedJpeg(asset.uri, LONGEST_SIDE, JPEG_QUALITY), 'image/jpeg'),
      );
    } catch {
      picked.problem = `${asset.fileName ?? 'A photo'} can't be read or stored here. Try a JPEG or PNG.`;
    }
  }
  return picked;
}

export interface PickedVideo {
  uri: string;
  contentType: string;
  bytes: number | undefined;
  /** Undefined when the device can't tell. The server measures it in any case. */
  durationSec: number | undefined;
}

/** A video from the library, not yet kept, so that one past the limits can be refused before it is copied. */
export async function pickVideo(): Promise<PickedVideo | null> {
  const [asset] = await launch('library', {
    mediaTypes: 'videos',
    allowsEditing: true,
    videoMaxDuration: MAX_VIDEO_SECONDS,
    // By default an iPhone hands over its original: HEVC, often past the size limit, and only with the whole library's permission.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  });
  if (!asset) return null;
  const seconds = (asset.duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000);
  return {
    uri: asset.uri,
    contentType: asset.mimeType ?? 'video/mp4',
    bytes: asset.fileSize,
    durationSec: seconds > 0 && Number.isFinite(seconds) ? seconds : undefined,
  };
}
