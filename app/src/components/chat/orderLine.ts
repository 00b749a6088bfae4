import type { ThreadOrder } from '@social-commerce/domain/chat/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';

/** "Order accepted · BBD 45.00". A free or traded item has no amount to show. */
export function orderLine({ status, total, currency }: ThreadOrder): string {
  return `Order ${status}${total === '0.00' ? '' : ` · ${formatMoney(total, currency)}`}`;
}
