import fc from 'fast-check';
import { expect, test } from 'vitest';

import { amountSchema, formatMoney, MAX_CENTS, priceSchema, toAmount, toCents } from './amount';

test('cents survive the trip to the wire and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_CENTS }), (cents) => {
      expect(toCents(amountSchema.parse(toAmount(cents)))).toBe(cents);
    }),
    { seed: 20_270_106, numRuns: 1000 },
  );
});

test.each([
  ['105', 10_500],
  ['105.00', 10_500],
  ['0.01', 1],
  ['19.99', 1999],
  ['9999999.99', MAX_CENTS],
])('the price %j is %i cents', (price, cents) => {
  expect(toCents(priceSchema.parse(price))).toBe(cents);
});

test.each([105, '105.5', '105.000', '0105', '1,050', ' 105', '-1', '1e3', '', '0.00', '10000000'])(
  'the price %j is refused',
  (price) => {
    expect(priceSchema.safeParse(price).success).toBe(false);
  },
);

test('money is shown with its currency and thousands', () => {
  expect(formatMoney('999.00', 'BBD')).toBe('BBD 999.00');
  expect(formatMoney('1234567.50', 'USD')).toBe('USD 1,234,567.50');
});
