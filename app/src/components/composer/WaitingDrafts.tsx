import type { ReactElement } from 'react';

import { useAppSelector } from '@/redux/hooks';
import { selectDrafts } from '@/redux/postDraftsSlice';

import { DraftCard } from './DraftCard';

/** The member's unsent posts, newest first: all of them, or those for one group. */
export function WaitingDrafts({ groupId }: { groupId?: string }): ReactElement {
  const drafts = useAppSelector(selectDrafts).filter((draft) => !groupId || draft.groupId === groupId);
  return (
    <>
      {drafts.reverse().map((draft) => (
        <DraftCard key={draft.clientId} draft={draft} />
      ))}
    </>
  );
}
