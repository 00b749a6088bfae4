import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import { useEffect, useRef, useState } from 'react';

import { bidAnswered, usePlaceBidMutation } from '@/api/auctions';
import { newClientId } from '@/api/clientId';
import { toApiError } from '@/api/errors';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { bidForgotten, bidTracked, type SentBid } from '@/redux/sentBidsSlice';

import { describeFate } from './sentBid';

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
  const toast = useToast();
  const busy = useRef(false);
  // The member may close the sheet before the answer comes, and the auction's end closes it too.
  const sheetOpen = useRef(false);
  useEffect(() => {
    sheetOpen.current = true;
    return (): void => void (sheetOpen.current = false);
  }, []);

  function tellOfRefusal(bid: SentBid): void {
    dispatch(bidTracked(bid));
    toast(`${title}: ${describeFate(bid)}`, 'danger');
  }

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
    if (data) dispatch(bidAnswered(id, data, true));
    if (data?.viewer.leading) onDone();
    else if (data && !sheetOpen.current)
      toast(`${title}: Outbid, the new minimum is ${formatMoney(data.minimumBid, currency)}`, 'danger');
    else if (data) setSetback({ kind: 'outbid', amount, minimum: data.minimumBid, byMaximum: true });
    else if (!sheetOpen.current || failure.code === 'auction_ended')
      tellOfRefusal({ ...bid, fate: 'missed', refusal: failure.message });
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
