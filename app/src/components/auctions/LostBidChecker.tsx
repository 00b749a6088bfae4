import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import type { OwnBidding } from '@social-commerce/domain/auctions/schemas';
import { useEffect, useEffectEvent } from 'react';

import { bidAnswered } from '@/api/auctions';
import { api } from '@/api/cache';
import { call } from '@/api/client';
import { isTemporary, toApiError } from '@/api/errors';
import { useOnline } from '@/hooks/useOnline';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { bidForgotten, bidTracked, sendingInterrupted, type SentBid } from '@/redux/sentBidsSlice';

import { describeFate } from './sentBid';

// Also the wait before the first try, which lets a bid that is still on its way arrive.
const RETRY_MS = 1500;

/** Finds out what became of bids whose answers were lost, on any screen. It only asks: a late resend could overbid. */
export function LostBidChecker(): null {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const online = useOnline();
  const lost = useAppSelector((state) => Object.values(state.sentBids).find((bid) => bid.fate === 'unknown'));

  useEffect(() => void dispatch(sendingInterrupted()), [dispatch]);

  const report = useEffectEvent((bid: SentBid, { auction, placed }: OwnBidding) => {
    const settled = { ...bid, fate: placed ? 'placed' : 'missed' } as const;
    dispatch(bidTracked(settled));
    dispatch(bidAnswered(bid.listingId, auction, placed));
    dispatch(api.util.invalidateTags(['listings', 'auctions']));
    toast(`${bid.title}: ${describeFate(settled)}`, placed ? 'success' : 'danger');
  });
  const giveUp = useEffectEvent((bid: SentBid, cause: string) => {
    dispatch(bidForgotten(bid.listingId));
    toast(`Your last bid couldn't be checked. ${cause}`, 'danger');
  });

  useEffect(() => {
    if (!lost || !online) return undefined;
    let wanted = true;
    let timer = setTimeout(() => void ask(lost), RETRY_MS);
    async function ask(bid: SentBid): Promise<void> {
      try {
        const request = { params: { id: bid.listingId }, query: { clientId: bid.clientId } };
        const answer = await call(auctionEndpoints.ownBidding, request);
        if (wanted) report(bid, answer);
      } catch (thrown) {
        if (!wanted) return;
        const error = toApiError(thrown);
        if (isTemporary(error)) timer = setTimeout(() => void ask(bid), RETRY_MS);
        else giveUp(bid, error.message);
      }
    }
    return (): void => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [lost, online]);

  return null;
}
