import { useEffect, useRef, useState } from 'react';

import { toApiError } from '@/api/errors';
import type { KeptFile } from '@/api/keptFile';
import { startUpload } from '@/components/media/photos';
import { pickPhotos, type PhotoSource } from '@/platform/picking';

interface PhotoPicker {
  pick: (source: PhotoSource, limit: number) => void;
  picking: boolean;
  problem: string | undefined;
}

/** Picks photos and starts uploading them. */
export function usePhotoPicker(onPicked: (files: KeptFile[]) => void): PhotoPicker {
  const [picking, setPicking] = useState(false);
  const [problem, setProblem] = useState<string>();
  // The form may change while photos are being resized.
  const latest = useRef(onPicked);
  useEffect(() => {
    latest.current = onPicked;
  });

  async function pick(source: PhotoSource, limit: number): Promise<void> {
    setPicking(true);
    const picked = await pickPhotos(source, limit).catch((thrown: unknown) => ({
      files: [],
      problem: toApiError(thrown).message,
    }));
    setPicking(false);
    setProblem(picked.problem);
    picked.files.forEach(startUpload);
    if (picked.files.length > 0) latest.current(picked.files);
  }

  return { pick: (source, limit) => void pick(source, limit), picking, problem };
}
