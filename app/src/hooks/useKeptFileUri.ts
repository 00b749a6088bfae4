import { useEffect, useState } from 'react';

import type { KeptFile } from '@/api/keptFile';
import { keptFileUri } from '@/platform/keptFiles';

/** Where a kept file can be shown from. Undefined while it is being found, and if it is gone. */
export function useKeptFileUri(file: KeptFile | undefined): string | undefined {
  const [found, setFound] = useState<{ name: string; uri: string }>();
  useEffect(() => {
    if (!file) return;
    keptFileUri(file).then(
      (uri) => setFound({ name: file.name, uri }),
      () => setFound(undefined),
    );
  }, [file]);
  return found && found.name === file?.name ? found.uri : undefined;
}
