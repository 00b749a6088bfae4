import type { Listing } from '@social-commerce/domain/listings/schemas';

export function stockLabel({ type, quantity }: Listing): string {
  if (quantity > 0) return `${quantity.toLocaleString('en')} available`;
  return type === 'sale' ? 'Sold out' : 'None left';
}
