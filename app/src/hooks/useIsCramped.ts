import { textScale } from '@/platform/textScale';

import { useColumnWidth } from './useColumnWidth';

// Half of this no longer holds a price.
const LEAST_ROOM = 250;

/** Whether text is so large for the window that words need its whole width. */
export function useIsCramped(): boolean {
  return useColumnWidth() / textScale() < LEAST_ROOM;
}

/** For a grid of listings. */
export function useListingColumns(): number {
  return useIsCramped() ? 1 : 2;
}
