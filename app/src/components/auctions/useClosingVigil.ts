import { EXTENSION_MS } from '@social-commerce/domain/auctions/bidding';
import type { PublicAuction } from '@social-commerce/domain/auctions/schemas';
import { useEffect } from 'react';

import { useAtServerTime } from '@/hooks/useSecondsLeft';
import { socket } from '@/realtime/socket';

const CHECK_EVERY_MS = 3000;

/**
 * From an auction's last two minutes until its result, silence can't be taken for "no new bids". The socket is
 * tested often, reconnects without its usual wait, and while it is down the state comes by HTTP.
 */
export function useClosingVigil(
  { status, paused, auctionEndsAt }: PublicAuction,
  refetch: () => unknown,
): void {
  const near = useAtServerTime((nowMs) => Date.parse(auctionEndsAt) - nowMs <= EXTENSION_MS);
  const closing = near && status === 'active' && !paused;
  useEffect(() => {
    if (!closing) return undefined;
    const timer = setInterval(() => {
      if (!socket.isResponsive()) refetch();
      socket.wake();
    }, CHECK_EVERY_MS);
    return (): void => clearInterval(timer);
  }, [closing, refetch]);
}
