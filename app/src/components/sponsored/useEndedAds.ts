import type { PublicAuction } from '@social-commerce/domain/auctions/schemas';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import type { ServedPromotion } from '@social-commerce/domain/promotions/schemas';
import { useEffect, useMemo, useState } from 'react';

import { useAtServerTime } from '@/hooks/useSecondsLeft';
import { watchAuction } from '@/realtime/auctionWatch';

type Heard = Record<string, PublicAuction | undefined>;

function auctionOf({ preview }: ServedPromotion): AuctionListing | undefined {
  return preview.type === 'listing' && preview.listing.type === 'auction' ? preview.listing : undefined;
}

/** A promotion ends with its auction, whose own end a late bid moves. */
function endOf(ad: ServedPromotion, heard: Heard): number {
  const served = auctionOf(ad);
  if (!served) return Date.parse(ad.endsAt);
  const live = heard[served.id];
  const auction = live && live.version > served.version ? live : served;
  if (auction.status !== 'active' || auction.paused) return 0;
  return Math.min(Date.parse(ad.endsAt), Date.parse(auction.auctionEndsAt));
}

/** The view tokens of the cards that have outlived their promotion, by the server's clock. */
export function useEndedAds(ads: ServedPromotion[]): string[] {
  const [heard, setHeard] = useState<Heard>({});
  const auctionIds = [...new Set(ads.flatMap((ad) => auctionOf(ad)?.id ?? []))].sort().join();

  useEffect(() => {
    if (!auctionIds) return;
    const stops = auctionIds
      .split(',')
      .map((id) =>
        watchAuction(id, (auction) =>
          setHeard((all) => ((all[id]?.version ?? -1) < auction.version ? { ...all, [id]: auction } : all)),
        ),
      );
    return () => stops.forEach((stop) => stop());
  }, [auctionIds]);

  const ended = useAtServerTime((nowMs) =>
    ads.flatMap((ad) => (endOf(ad, heard) <= nowMs ? ad.viewToken : [])).join(),
  );
  return useMemo(() => ended.split(','), [ended]);
}
