import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';

import { call } from '@/api/client';
import { useTask } from '@/hooks/useAction';
import { adHidden, adRestored } from '@/redux/hiddenAdsSlice';
import { useAppDispatch } from '@/redux/hooks';

/** Hides an ad or brings it back at once, and takes that back if the server doesn't hear of it. */
export function useHideAd(): (id: string, hidden: boolean) => void {
  const dispatch = useAppDispatch();
  const [run] = useTask(async (id: string, hidden: boolean) => {
    dispatch(hidden ? adHidden(id) : adRestored(id));
    try {
      await call(hidden ? promotionEndpoints.hide : promotionEndpoints.unhide, { params: { id } });
    } catch (thrown) {
      dispatch(hidden ? adRestored(id) : adHidden(id));
      throw thrown;
    }
  });
  return (id, hidden) => void run(id, hidden);
}
