import { toAmount } from '@social-commerce/domain/money/amount';
import { maskContactDetails } from '@social-commerce/domain/orders/masking';
import type { Order } from '@social-commerce/domain/orders/schemas';
import { isAgreed, STEPS, type OrderStatus } from '@social-commerce/domain/orders/steps';
import { deliveryChoices, lacksAddress } from '@social-commerce/domain/orders/terms';
import { REVIEW_DAYS } from '@social-commerce/domain/reviews/schemas';

import { roleIn } from '../access/orders';
import type { Viewer } from '../access/viewer';
import { after, DAY } from '../platform/clock';
import type { OrderRow } from './queries';
import type { StoredOrder } from './tables';

/** Free text from an order or a review, as this viewer may read it. */
export function readableBy(viewer: Viewer, text: string): string {
  return viewer.abilities.exchangeContactDetails ? text : maskContactDetails(text);
}

export function reviewDeadline(order: StoredOrder): Date {
  return after(order.updated_at, REVIEW_DAYS * DAY);
}

function timelineOf(row: StoredOrder): Order['timeline'] {
  const times: Partial<Record<OrderStatus, Date | null>> = {
    placed: row.created_at,
    accepted: row.accepted_at,
    ready: row.ready_at,
    delivered: row.delivered_at,
    [row.status]: row.updated_at,
  };
  return Object.entries(times).flatMap(([status, at]) =>
    at ? [{ status: status as OrderStatus, at: at.toISOString() }] : [],
  );
}

function dueAt(row: StoredOrder): string | null {
  const days = STEPS.find((step) => step.from === row.status && step.by === 'timer')?.afterDays;
  return days === undefined ? null : after(row.updated_at, days * DAY).toISOString();
}

function meetingPlace(row: OrderRow, viewer: Viewer): Pick<Order, 'location' | 'locationIsExact'> {
  // This is the listing's pin as it is now, so an old order would let a blocked buyer follow the seller's moves.
  const parted = !row.in_touch && (row.status === 'delivered' || row.status === 'completed');
  if (
    row.delivery !== 'pickup' ||
    row.status === 'cancelled' ||
    parted ||
    !row.seller ||
    !row.listing?.exactPin
  ) {
    return { location: null, locationIsExact: false };
  }
  const role = roleIn(row, viewer);
  const exact = role === 'seller' || (role === 'buyer' && isAgreed(row.status));
  return { location: exact ? row.listing.exactPin : row.listing.publicPin, locationIsExact: exact };
}

export function presentOrder(row: OrderRow, viewer: Viewer, now: Date): Order {
  const role = roleIn(row, viewer);
  const isParty = role !== 'moderator';
  const { useDelivery, seeAdultGoods } = viewer.abilities;
  const choosesDelivery = role === 'buyer' && row.status === 'placed' && row.origin !== 'order';
  const mayReview =
    isParty &&
    row.status === 'completed' &&
    now < reviewDeadline(row) &&
    Boolean(row.buyer && row.seller) &&
    !row.reviewed_by.includes(viewer.id);
  // What a member wrote goes with their account.
  const reasonStands = row.moved_by === 'buyer' || row.moved_by === 'seller' ? row[row.moved_by] : true;
  return {
    id: row.id,
    listingId: row.listing_id,
    listingRemoved: row.listing?.removed ?? true,
    buyerId: row.buyer_id,
    sellerId: row.seller_id,
    buyer: row.buyer,
    seller: row.seller,
    origin: row.origin,
    isTrade: row.is_trade,
    yardSaleId: row.yard_sale_id,
    title: row.seller ? row.title : 'Deleted listing',
    photoUrl: row.seller && row.photo_url,
    qty: row.qty,
    unitPrice: toAmount(row.unit_price),
    currency: row.currency,
    delivery: row.delivery,
    deliveryChoices: choosesDelivery ? deliveryChoices(row.listing?.offered ?? [], useDelivery) : [],
    ...(useDelivery && { shippingAddress: isParty && row.buyer ? row.shipping_address : null }),
    awaitsAddress: row.status === 'placed' && lacksAddress(row.delivery, row.shipping_address),
    awaitsStock: row.status === 'placed' && row.listing !== null && row.listing.stock < row.qty,
    awaitsCheck:
      row.status === 'placed' && role === 'seller' && !seeAdultGoods && Boolean(row.listing?.adultsOnly),
    ...meetingPlace(row, viewer),
    note: row.buyer && row.note && readableBy(viewer, row.note),
    status: row.status,
    timeline: timelineOf(row),
    movedBy: row.moved_by,
    reason: reasonStands && row.reason ? readableBy(viewer, row.reason) : null,
    noShow: row.no_show,
    dueAt: dueAt(row),
    help: row.help?.[viewer.id] ?? null,
    reviewBy: mayReview ? reviewDeadline(row).toISOString() : null,
    threadId: row.thread_id,
    canChat: isParty && row.in_touch,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}
