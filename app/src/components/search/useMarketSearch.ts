import type { Pin } from '@social-commerce/domain/listings/pin';
import { limitsPrice, type Filters, type Sort } from '@social-commerce/domain/search/filters';

import { useDebounced } from '@/hooks/useDebounced';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import {
  marketChoicesCleared,
  marketChoicesMade,
  selectMarket,
  type MarketChoices,
} from '@/redux/marketSlice';

export interface MarketSearch {
  choices: MarketChoices;
  place: Pin | null;
  /** What the server is asked. The text follows a pause in typing, and the place goes only when it counts. */
  filters: Filters;
  sort: Sort | undefined;
  choose: (changes: MarketChoices) => void;
  clear: () => void;
}

export function useMarketSearch(): MarketSearch {
  const dispatch = useAppDispatch();
  const { choices, place } = useAppSelector(selectMarket);
  const { sort, q = '', currency, ...rest } = choices;
  const settled = useDebounced(q.trim());
  const usesPlace = rest.radiusKm !== undefined || sort === 'nearest';
  const usesCurrency = limitsPrice(rest) || sort === 'price' || sort === 'price_desc';
  return {
    choices,
    place,
    filters: {
      ...rest,
      q: (q && settled) || undefined,
      ...(usesCurrency && { currency }),
      ...(usesPlace && place && { lat: place.lat, lng: place.lng }),
    },
    sort,
    choose: (changes) => void dispatch(marketChoicesMade(changes)),
    clear: () => void dispatch(marketChoicesCleared()),
  };
}
