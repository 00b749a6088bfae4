import { formatMoney, toAmount, type Cents } from '@social-commerce/domain/money/amount';
import type { NotificationKind } from '@social-commerce/domain/notifications/kinds';

import type { Notice } from '../notifications/notify';
import type { Tx } from '../platform/transaction';

interface Lot {
  id: string;
  title: string;
  currency: string;
}

export function priceOf(lot: Lot, price: Cents): string {
  return formatMoney(toAmount(price), lot.currency);
}

/** A member has one notice an auction, so "You won" takes the place of an "Outbid" that is no longer true. */
export function lotNotice(
  lot: Lot,
  userId: string,
  kind: NotificationKind,
  title: string,
  body: string,
): Notice {
  const { id } = lot;
  return {
    userId,
    kind,
    title,
    body,
    target: { type: 'listing', id },
    listingId: id,
    collapseKey: `auction:${id}`,
  };
}

export function outbidNotice(lot: Lot, userId: string, price: Cents): Notice {
  return lotNotice(
    lot,
    userId,
    'outbid',
    "You've been outbid",
    `${lot.title} is now at ${priceOf(lot, price)}`,
  );
}

/** Has these members' open apps fetch their own side of their auctions again. */
export function refreshBidders(tx: Tx, userIds: Iterable<string>): void {
  for (const userId of new Set(userIds)) tx.emit({ type: 'data.changed', userId, topics: ['auctions'] });
}
