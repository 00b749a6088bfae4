import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

import { startUpload, useUploadFailure, type Photo } from './photos';

/** Shows only while one of the photos has failed. Retry sends them from the device, with no new picking. */
export function UploadFailure({ photos }: { photos: Photo[] }): ReactElement | null {
  const message = useUploadFailure(photos);
  if (!message) return null;
  return (
    <Notice
      tone="warning"
      title="Not uploaded yet"
      message={message}
      action={{ label: 'Retry upload', onPress: () => photos.forEach(startUpload) }}
    />
  );
}
