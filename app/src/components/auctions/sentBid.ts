import { formatMoney } from '@social-commerce/domain/money/amount';

import type { SentBid } from '@/redux/sentBidsSlice';

export function describeFate({ auto, amount, currency, fate, refusal }: SentBid): string {
  const bid = `${auto ? 'maximum' : 'bid'} of ${formatMoney(amount, currency)}`;
  if (fate === 'sending') return `Sending your ${bid}…`;
  if (fate === 'placed') return `Your ${bid} went through.`;
  if (fate === 'missed') return `Your ${bid} was not placed.${refusal ? ` ${refusal}` : ''}`;
  return `The connection dropped. We'll tell you whether your ${bid} went through as soon as it is back.`;
}
