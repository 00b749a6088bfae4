import { useEffect, type ReactElement } from 'react';

import { useOwnBiddingQuery } from '@/api/auctions';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { bidForgotten } from '@/redux/sentBidsSlice';

import { describeFate } from './sentBid';

const TONES = { sending: 'info', unknown: 'warning', placed: 'info', missed: 'danger' } as const;

/** What became of a bid whose answer the sheet didn't get to show. It stays until it is read. */
export function SentBidNotice({
  listingId,
  version,
}: {
  listingId: string;
  version: number;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const sent = useAppSelector((state) => state.sentBids[listingId]);
  // A request that the network held up can still arrive after the server said that it had none.
  const mayYetArrive = sent?.fate === 'missed' && sent.refusal === undefined;
  const { currentData, refetch, isFetching, isError } = useOwnBiddingQuery(
    { params: { id: listingId }, query: { clientId: sent?.clientId } },
    { skip: !mayYetArrive },
  );
  // With the socket down, a newer version of the auction is the only sign of that.
  const behind = mayYetArrive && currentData?.placed === false && currentData.auction.version < version;
  useEffect(() => {
    if (behind && !isFetching && !isError) void refetch();
  }, [behind, isFetching, isError, refetch]);
  if (!sent) return null;
  const bid = mayYetArrive && currentData?.placed ? ({ ...sent, fate: 'placed' } as const) : sent;
  const dismiss = { label: 'OK', onPress: (): void => void dispatch(bidForgotten(listingId)) };
  return (
    <Notice
      tone={TONES[bid.fate]}
      message={describeFate(bid)}
      action={bid.fate === 'placed' || bid.fate === 'missed' ? dismiss : undefined}
    />
  );
}
