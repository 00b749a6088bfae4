import { z } from 'zod';

export const categorySchema = z.enum(
  [
    'electronics',
    'phones',
    'furniture',
    'home',
    'fashion',
    'kids',
    'sports',
    'books',
    'music',
    'tools',
    'garden',
    'food',
    'art',
    'vehicles',
    'other',
    'alcohol',
    'blades',
  ],
  'Choose a category.',
);
export type Category = z.output<typeof categorySchema>;

export const ADULT_CATEGORIES: readonly Category[] = ['alcohol', 'blades'];

export const listingTypeSchema = z.enum(
  ['sale', 'trade', 'auction', 'free'],
  'Choose sale, trade, auction or free.',
);
export type ListingType = z.output<typeof listingTypeSchema>;

export const listingStatusSchema = z.enum(['active', 'sold_out', 'ended', 'removed']);
export type ListingStatus = z.output<typeof listingStatusSchema>;

export const deliverySchema = z.enum(
  ['pickup', 'local_delivery', 'shipping'],
  'Choose pickup, local delivery or shipping.',
);
export type Delivery = z.output<typeof deliverySchema>;
