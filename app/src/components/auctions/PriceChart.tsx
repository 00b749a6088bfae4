import type { HistoryBid } from '@social-commerce/domain/auctions/schemas';
import { formatMoney, toAmount, toCents } from '@social-commerce/domain/money/amount';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { StepChart } from '@/components/ui/StepChart';
import { formatDayAndClock } from '@/lib/dates';

/** `bids` come newest first. */
export function PriceChart({
  bids,
  currency,
}: {
  bids: HistoryBid[];
  currency: string;
}): ReactElement | null {
  const points = bids
    .filter((bid) => !bid.withdrawn)
    .map((bid) => ({ x: Date.parse(bid.createdAt), y: toCents(bid.price) }))
    .reverse();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  const money = (cents: number): string => formatMoney(toAmount(cents), currency);
  return (
    <Card>
      <StepChart
        label={`The price went from ${money(first.y)} to ${money(last.y)}`}
        points={points}
        formatX={(time) => formatDayAndClock(time)}
        formatY={money}
      />
    </Card>
  );
}
