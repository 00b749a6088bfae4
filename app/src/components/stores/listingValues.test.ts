import { abilitiesOf } from '@social-commerce/domain/age/policy';
import type { Listing } from '@social-commerce/domain/listings/schemas';

import {
  BLANK_LISTING,
  readQuantity,
  valuesForCopy,
  withinAbilities,
  type ListingValues,
} from './listingValues';

test.each([
  [' 12 ', 12],
  ['1,000', 1000],
  ['1 000', 1000],
  ['1,5', '1,5'],
  ['1.000', '1.000'],
  ['-1', '-1'],
])('the quantity "%s" is read as %p', (typed, read) => {
  expect(readQuantity(typed)).toBe(read);
});

test('a copy has stock, and never carries a price into another currency', () => {
  const soldOut = { type: 'sale', price: '45.50', currency: 'BBD', quantity: 0 } as Listing;
  expect(valuesForCopy(soldOut, 'BBD')).toMatchObject({ price: '45.50', quantity: '1' });
  expect(valuesForCopy(soldOut, 'USD').price).toBe('');
});

test("a teen's copy or draft drops what only adults may choose", () => {
  const values: ListingValues = {
    ...BLANK_LISTING,
    type: 'auction',
    category: 'blades',
    deliveryOptions: ['shipping'],
  };
  expect(withinAbilities(values, abilitiesOf('2012-01-01', '2027-01-06'))).toEqual(BLANK_LISTING);
  expect(withinAbilities(values, abilitiesOf('1990-01-01', '2027-01-06'))).toEqual(values);
});
