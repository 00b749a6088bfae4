import type { Category, Delivery, ListingType } from '@social-commerce/domain/listings/kinds';

export const CATEGORY_LABELS: Record<Category, string> = {
  electronics: 'Electronics',
  phones: 'Phones',
  furniture: 'Furniture',
  home: 'Home',
  fashion: 'Fashion',
  kids: 'Kids',
  sports: 'Sports',
  books: 'Books',
  music: 'Music',
  tools: 'Tools',
  garden: 'Garden',
  food: 'Food',
  art: 'Art',
  vehicles: 'Vehicles',
  other: 'Other',
  alcohol: 'Alcohol',
  blades: 'Blades',
};

export const TYPE_LABELS: Record<ListingType, string> = {
  sale: 'Sale',
  trade: 'Trade',
  auction: 'Auction',
  free: 'Free',
};

export const DELIVERY_LABELS: Record<Delivery, string> = {
  pickup: 'Pickup',
  local_delivery: 'Local delivery',
  shipping: 'Shipping',
};
