import {
  useCasesInfiniteQuery,
  useFlaggedListingsInfiniteQuery,
  useHelpRequestsInfiniteQuery,
} from '@/api/moderation';
import { usePromotionQueueInfiniteQuery } from '@/api/promotions';

function hasItems({ currentData }: { currentData?: { pages: { items: unknown[] }[] } }): boolean {
  return Boolean(currentData?.pages[0]?.items.length);
}

/** Which of the desk's queues hold something, by panel. The panels share these answers, so each opens at once. */
export function useWaitingWork(isModerator: boolean): Partial<Record<string, boolean>> {
  const options = { skip: !isModerator };
  return {
    reports: hasItems(useCasesInfiniteQuery({ query: { state: 'open' } }, options)),
    promotions: hasItems(usePromotionQueueInfiniteQuery({ query: {} }, options)),
    orders: hasItems(useHelpRequestsInfiniteQuery({ query: {} }, options)),
    flagged: hasItems(useFlaggedListingsInfiniteQuery({ query: {} }, options)),
  };
}
