import type { Pin } from '@social-commerce/domain/listings/pin';

export const ISLAND_CENTRE = { lat: 13.18, lng: -59.55 };

/** Rough centres, for choosing a place without a map or a location. */
export const TOWNS: readonly Pin[] = [
  { label: 'Bridgetown', lat: 13.097, lng: -59.614 },
  { label: 'Oistins', lat: 13.069, lng: -59.543 },
  { label: 'Holetown', lat: 13.187, lng: -59.637 },
  { label: 'Speightstown', lat: 13.25, lng: -59.641 },
  { label: 'Warrens', lat: 13.14, lng: -59.606 },
  { label: 'Six Roads', lat: 13.118, lng: -59.477 },
  { label: 'The Glebe', lat: 13.133, lng: -59.558 },
  { label: 'Four Roads', lat: 13.166, lng: -59.51 },
  { label: 'Welchman Hall', lat: 13.192, lng: -59.577 },
  { label: 'Bathsheba', lat: 13.211, lng: -59.525 },
  { label: 'Belleplaine', lat: 13.247, lng: -59.565 },
  { label: 'Checker Hall', lat: 13.284, lng: -59.642 },
];
