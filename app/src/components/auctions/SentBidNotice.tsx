import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { bidForgotten } from '@/redux/sentBidsSlice';

import { describeFate } from './sentBid';

const TONES = { unknown: 'warning', placed: 'info', missed: 'danger' } as const;

/** What became of a bid whose answer was lost. It stays until it is read. */
export function SentBidNotice({ listingId }: { listingId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const bid = useAppSelector((state) => state.sentBids[listingId]);
  if (!bid || bid.fate === 'sending') return null;
  const dismiss = { label: 'OK', onPress: (): void => void dispatch(bidForgotten(listingId)) };
  return (
    <Notice
      tone={TONES[bid.fate]}
      message={describeFate(bid)}
      action={bid.fate === 'unknown' ? undefined : dismiss}
    />
  );
}
