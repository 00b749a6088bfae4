import type { Point } from '@social-commerce/domain/search/distance';
import { useState } from 'react';

import { currentPosition } from '@/platform/location';

const PATIENCE_MS = 20_000;

const DENIED = 'Location is turned off for this app, so choose the place by hand.';
const UNAVAILABLE = "Your location couldn't be found, so choose the place by hand.";

type Located = { point: Point; problem?: undefined } | { point?: undefined; problem: string };

/** Returns the function that finds the device, which never rejects, and whether it is running. */
export function useLocate(): [locate: () => Promise<Located>, busy: boolean] {
  const [busy, setBusy] = useState(false);

  async function locate(): Promise<Located> {
    setBusy(true);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tooSlow = new Promise<undefined>(
      (resolve) => (timer = setTimeout(() => resolve(undefined), PATIENCE_MS)),
    );
    const found = await Promise.race([currentPosition().catch(() => undefined), tooSlow]);
    clearTimeout(timer);
    setBusy(false);
    if (found === 'denied') return { problem: DENIED };
    return found ? { point: found } : { problem: UNAVAILABLE };
  }
  return [locate, busy];
}
