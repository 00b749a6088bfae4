import type { Order } from '@social-commerce/domain/orders/schemas';
import { otherParty, type Party } from '@social-commerce/domain/orders/steps';

import { titleOf, totalOf } from './orderWords';

export function placeOf({ location }: Order): string | null {
  if (!location) return null;
  const coordinates = `${location.lat.toFixed(5)}, ${location.lng.toFixed(5)}`;
  return location.label ? `${location.label} (${coordinates})` : coordinates;
}

/** What a teen sends to an adult they trust: the place, the item and the other party. */
export function meetingPlan(order: Order, role: Party): string {
  const other = order[otherParty(role)];
  return [
    `I am meeting someone to ${role === 'buyer' ? 'pick up' : 'hand over'} something from the market. Can you come with me?`,
    `What: ${titleOf(order)} (${totalOf([order])})`,
    `Who: ${other ? `${other.displayName} (@${other.handle})` : 'a deleted member'}`,
    `Where: ${placeOf(order) ?? 'not agreed yet'}`,
  ].join('\n');
}
