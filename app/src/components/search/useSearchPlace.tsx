import type { Point } from '@social-commerce/domain/search/distance';
import { useState, type ReactElement } from 'react';

import { PlacePicker } from '@/components/map/PlacePicker';
import { useLocate } from '@/components/map/useLocate';
import { nearestTown, roughly } from '@/lib/places';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { marketPlaceChosen, selectMarketPlace } from '@/redux/marketSlice';

export interface SearchPlace {
  /** Runs `next` once there is a place: the last one, the device's, or one pinned by hand. */
  need: (next: () => void) => void;
  pickByHand: () => void;
  moveTo: (point: Point) => void;
  locating: boolean;
  /** Render it. */
  picker: ReactElement | undefined;
}

export function useSearchPlace(): SearchPlace {
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectMarketPlace);
  const [locate, locating] = useLocate();
  const [picking, setPicking] = useState<{ problem?: string; next?: () => void }>();

  // Rounded here, so that the server never learns exactly where a buyer is.
  function moveTo(point: Point): void {
    dispatch(marketPlaceChosen({ ...roughly(point), label: nearestTown(point) }));
  }

  async function need(next: () => void): Promise<void> {
    if (!place) {
      const { point, problem } = await locate();
      if (!point) return setPicking({ problem, next });
      moveTo(point);
    }
    next();
  }

  return {
    need: (next) => void need(next),
    pickByHand: () => setPicking({}),
    moveTo,
    locating,
    picker: picking && (
      <PlacePicker
        title="Search near"
        start={place}
        problem={picking.problem}
        onClose={() => setPicking(undefined)}
        onPick={(point) => {
          moveTo(point);
          setPicking(undefined);
          picking.next?.();
        }}
      />
    ),
  };
}
