import { formatMoney, toAmount, toCents } from '@social-commerce/domain/money/amount';
import type { Order } from '@social-commerce/domain/orders/schemas';
import { otherParty, type OrderStatus, type Party } from '@social-commerce/domain/orders/steps';

import type { TagTone } from '@/components/ui/Tag';

export const SETTLED_AT_HANDOVER =
  'No money moves in the app. Buyer and seller settle by cash or transfer at handover.';

export const NEEDS_CONNECTION = 'Orders need a connection.';

export const STATUS_TAGS: Record<OrderStatus, { label: string; tone: TagTone }> = {
  placed: { label: 'Placed', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'accent' },
  ready: { label: 'Ready', tone: 'accent' },
  delivered: { label: 'Delivered', tone: 'success' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

/** The button that leads to each status, for one order and for a bundle. */
export const STEP_LABELS: Partial<Record<OrderStatus, { one: string; all: string }>> = {
  accepted: { one: 'Accept', all: 'Accept all' },
  ready: { one: 'Mark ready', all: 'Mark all ready' },
  delivered: { one: 'Mark delivered', all: 'Mark all delivered' },
  completed: { one: 'Confirm I got it', all: 'Confirm I got them all' },
};

export function titleOf({ qty, title }: Order): string {
  return qty > 1 ? `${qty} × ${title}` : title;
}

/** "BBD 90.00", "Trade" or "Free". The orders are one, or lots of one yard sale, and so share a currency. */
export function totalOf(orders: readonly [Order, ...Order[]]): string {
  const [{ isTrade, currency }] = orders;
  const cents = orders.reduce((sum, order) => sum + toCents(order.unitPrice) * order.qty, 0);
  if (cents === 0) return isTrade ? 'Trade' : 'Free';
  return formatMoney(toAmount(cents), currency);
}

export function otherName(order: Order, role: Party): string {
  return order[otherParty(role)]?.displayName ?? 'Deleted member';
}
