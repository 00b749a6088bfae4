import type { PublicAuction } from '@social-commerce/domain/auctions/schemas';

import { socket } from './socket';

const watcherCounts = new Map<string, number>();

/** Hears an auction's changes until the returned function is called. A card and a screen may share one auction. */
export function watchAuction(listingId: string, onChange: (auction: PublicAuction) => void): () => void {
  watcherCounts.set(listingId, (watcherCounts.get(listingId) ?? 0) + 1);
  const stopHearing = socket.onFrame('auction.bid', ({ type: _type, listingId: changedId, ...auction }) => {
    if (changedId === listingId) onChange(auction);
  });
  const stopAsking = socket.onReady(() => socket.send({ type: 'auction.watch', listingId }));

  return (): void => {
    stopHearing();
    stopAsking();
    const others = (watcherCounts.get(listingId) ?? 1) - 1;
    if (others > 0) {
      watcherCounts.set(listingId, others);
    } else {
      watcherCounts.delete(listingId);
      socket.send({ type: 'auction.unwatch', listingId });
    }
  };
}
