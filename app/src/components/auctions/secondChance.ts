import type { SecondChance } from '@social-commerce/domain/auctions/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';

import type { NoticeTone } from '@/components/ui/Notice';
import { formatDayAndClock } from '@/lib/dates';

/** Where an offer stands, told to its bidder or to the seller. */
export function describeOffer(offer: SecondChance, toBidder: boolean): { tone: NoticeTone; message: string } {
  const who = toBidder ? 'You' : offer.bidder.displayName;
  const price = formatMoney(offer.price, offer.currency);
  switch (offer.status) {
    case 'open':
      return {
        tone: 'info',
        message: `${who} can buy it for ${price} until ${formatDayAndClock(offer.expiresAt)}.`,
      };
    case 'accepted':
      return { tone: 'success', message: `${who} took the second chance at ${price}.` };
    case 'declined':
      return { tone: 'info', message: `${who} turned down the second chance at ${price}.` };
    case 'lapsed':
      return { tone: 'warning', message: `The second chance at ${price} has run out.` };
  }
}
