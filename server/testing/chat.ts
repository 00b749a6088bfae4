import { chatEndpoints } from '@social-commerce/domain/chat/endpoints';
import type { NewMessage } from '@social-commerce/domain/chat/schemas';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';

import { listAuction } from './market';
import type { Member } from './member';

export async function openThread(member: Member, peer: Member) {
  return (await member.call(chatEndpoints.open, { body: { userId: peer.id } })).id;
}

export function say(sender: Member, id: string, message: string | NewMessage) {
  const body = typeof message === 'string' ? { text: message } : message;
  return sender.call(chatEndpoints.send, { params: { id }, body });
}

/** Oldest first. */
export async function textsIn(reader: Member, id: string) {
  const { items } = await reader.call(chatEndpoints.messages, { params: { id }, query: { limit: 50 } });
  return items.map((message) => message.text).reverse();
}

export async function inboxOf(member: Member) {
  return (await member.call(chatEndpoints.list, { query: {} })).items;
}

/** Places an order for a new listing of the seller's, which opens its thread. */
export async function orderFrom(buyer: Member, seller: Member, changes: object = {}) {
  const sale = { type: 'sale', price: '45', startBid: undefined, auctionDays: undefined, ...changes };
  const listing = await listAuction(seller, sale);
  return buyer.call(orderEndpoints.place, { body: { listingId: listing.id, delivery: 'pickup' } });
}
