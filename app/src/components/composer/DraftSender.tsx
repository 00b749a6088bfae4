import { useEffect } from 'react';

import { isTemporary, toApiError } from '@/api/errors';
import { useOnline } from '@/hooks/useOnline';
import { useToast } from '@/hooks/useToast';
import { backoffMs } from '@/realtime/backoff';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { draftRefused, selectDrafts, type PostDraft } from '@/redux/postDraftsSlice';

import { sendDraft } from './drafts';

const LONGEST_WAIT_MS = 60_000;

/** Publishes waiting drafts, oldest first, whenever the server can be reached. */
export function DraftSender(): null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const online = useOnline();
  const next = useAppSelector((state) => selectDrafts(state).find((draft) => !draft.problem));

  useEffect(() => {
    if (!online || !next) return;
    let wanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function attempt(draft: PostDraft, failures: number): Promise<void> {
      try {
        await sendDraft(dispatch, draft, () => wanted);
      } catch (thrown) {
        if (!wanted) return;
        const error = toApiError(thrown);
        if (isTemporary(error)) {
          timer = setTimeout(() => void attempt(draft, failures + 1), backoffMs(failures, LONGEST_WAIT_MS));
          return;
        }
        dispatch(draftRefused({ clientId: draft.clientId, problem: error.message }));
        showToast("A draft couldn't be posted. It is waiting on Home.", 'danger');
      }
    }

    void attempt(next, 0);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [online, next, dispatch, showToast]);

  return null;
}
