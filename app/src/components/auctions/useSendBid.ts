import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { useRef, useState } from 'react';

import { usePlaceBidMutation } from '@/api/auctions';
import { newClientId } from '@/api/clientId';
import { toApiError } from '@/api/errors';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { bidForgotten, bidTracked } from '@/redux/sentBidsSlice';

export type Setback =
  /** `byMaximum`: the bid counted, and the leader's maximum answered it at once. */
  | { kind: 'outbid'; amount: string; minimum: string; byMaximum: boolean }
  | { kind: 'refused'; message: string };

interface BidSender {
  send: (amount: string, auto: boolean) => void;
  sending: boolean;
  setback: Setback | undefined;
}

/** Calls `onDone` when the member leads, or when the answer is lost and `LostBidChecker` takes over. */
export function useSendBid({ id, title, currency }: AuctionListing, onDone: () => void): BidSender {
  const dispatch = useAppDispatch();
  const earlier = useAppSelector((state) => state.sentBids[id]);
  const [placeBid] = usePlaceBidMutation();
  const [setback, setSetback] = useState<Setback>();
  const busy = useRef(false);

  async function send(amount: string, auto: boolean): Promise<void> {
    // Trying an unanswered bid again reuses its id, so it can't count twice.
    const isRetry = earlier?.amount === amount && earlier.auto === auto && earlier.fate !== 'placed';
    const clientId = isRetry ? earlier.clientId : newClientId();
    const bid = { listingId: id, clientId, title, currency, amount, auto };
    dispatch(bidTracked({ ...bid, fate: 'sending' }));
    setSetback(undefined);

    const body = auto ? { maxAmount: amount, clientId } : { amount, clientId };
    const { data, error } = await placeBid({ params: { id }, body });
    const failure = toApiError(error);
    if (!data && (failure.status === 0 || failure.status >= 500)) {
      dispatch(bidTracked({ ...bid, fate: 'unknown' }));
      return onDone();
    }

    dispatch(bidForgotten(id));
    if (data?.viewer.leading) onDone();
    else if (data) setSetback({ kind: 'outbid', amount, minimum: data.minimumBid, byMaximum: true });
    else if (failure.code === 'outbid')
      setSetback({ kind: 'outbid', amount, minimum: String(failure.extras.minimum), byMaximum: false });
    else setSetback({ kind: 'refused', message: failure.message });
  }

  return {
    send(amount, auto): void {
      if (busy.current) return;
      busy.current = true;
      void send(amount, auto).finally(() => (busy.current = false));
    },
    sending: earlier?.fate === 'sending',
    setback,
  };
}
