import type { PublicAuction } from '@social-commerce/domain/auctions/schemas';
import type { ReactElement } from 'react';

import { Tag, type TagTone } from '@/components/ui/Tag';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { plural } from '@/lib/plural';

import { formatCountdown, urgencyOf } from './countdown';

interface Props {
  auction: PublicAuction;
  /** Its tone until the last hour. */
  calm: TagTone;
}

export function CountdownTag({ auction, calm }: Props): ReactElement {
  const secondsLeft = useSecondsLeft(auction.auctionEndsAt);
  const open = auction.status === 'active';
  const running = open && !auction.paused && secondsLeft > 0;
  const stopped = open && auction.paused ? 'Paused' : 'Ended';
  return (
    <Tag
      icon="gavel"
      tone={(running && urgencyOf(secondsLeft)) || calm}
      label={`${running ? formatCountdown(secondsLeft) : stopped} · ${plural(auction.bidCount, 'bid')}`}
    />
  );
}
