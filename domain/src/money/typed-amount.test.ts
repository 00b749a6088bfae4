import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatMoney, MAX_CENTS, priceSchema, toAmount } from './amount';
import { readTypedAmount } from './typed-amount';

const seeded = { seed: 20_270_106, numRuns: 1000 };
const anyCents = fc.integer({ min: 1, max: MAX_CENTS });

describe('amounts as people type them', () => {
  test.each([
    ['45', '45.00'],
    [' 45 ', '45.00'],
    ['$45', '45.00'],
    ['Bds$ 45', '45.00'],
    ['45 bbd', '45.00'],
    ['45.', '45.00'],
    ['.5', '0.50'],
    ['45.5', '45.50'],
    ['2,55', '2.55'],
    ['1,234', '1234.00'],
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1 234.50', '1234.50'],
    ['1\u202f234,50', '1234.50'],
    ['1.234.567', '1234567.00'],
    ['４５', '45.00'],
    ['9,999,999.99', '9999999.99'],
  ])('%j is %s', (typed, amount) => {
    expect(readTypedAmount(typed, 'BBD')).toEqual({ amount });
  });

  test.each([
    ['', 'Enter an amount'],
    ['1.234', 'Type 1234 or 1.23'],
    ['-5', 'negative'],
    ['$-5', 'negative'],
    ['forty', 'Use digits'],
    ['1e3', 'Use digits'],
    ['US$45', 'Use digits'],
    ['.', 'Use digits'],
    ['0', 'at least 0.01'],
    ['0,234', 'two decimal places'],
    ['1234.567', 'two decimal places'],
    ['1,234,50', 'separators'],
    ['4 5', 'separators'],
    ['10000000', 'at most 9,999,999.99'],
    ['9'.repeat(400), 'at most 9,999,999.99'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(readTypedAmount(typed, 'BBD')).toEqual({ problem: expect.stringContaining(cause) });
  });

  test('every way of writing an amount reads back as that amount', () => {
    const separators = fc.constantFrom(['', '.'], ['', ','], [',', '.'], ['.', ','], [' ', '.'], [' ', ',']);
    fc.assert(
      fc.property(anyCents, separators, (cents, [group, point]) => {
        const amount = toAmount(cents);
        const [whole, fraction] = amount.split('.');
        const typed = whole.replace(/\B(?=(\d{3})+$)/g, group) + point + fraction;
        expect(readTypedAmount(typed)).toEqual({ amount });
        expect(readTypedAmount(formatMoney(amount, 'BBD'), 'BBD')).toEqual({ amount });
      }),
      seeded,
    );
  });

  test('whatever is typed gives a message or an amount that the server takes', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' $-x"), maxLength: 12 }), (typed) => {
        const { amount, problem } = readTypedAmount(typed);
        expect(priceSchema.safeParse(amount).success).toBe(problem === undefined);
      }),
      seeded,
    );
  });
});
