import { formatMoney } from '@social-commerce/domain/money/amount';

import type { SentBid } from '@/redux/sentBidsSlice';

export function describeFate({ auto, amount, currency, fate }: SentBid): string {
  const bid = `${auto ? 'maximum' : 'bid'} of ${formatMoney(amount, currency)}`;
  if (fate === 'placed') return `Your ${bid} went through.`;
  if (fate === 'missed') return `Your ${bid} was not placed.`;
  return `The connection dropped. We'll tell you whether your ${bid} went through as soon as it is back.`;
}
