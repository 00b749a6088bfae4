import type { AuctionFields } from '@social-commerce/domain/auctions/schemas';

import type { SentBid } from '@/redux/sentBidsSlice';

import { mustBeTypedAgain, openingBid, quickAmounts } from './bidAmounts';

test.each([
  ['0.01', ['0.01', '2.00', '3.00', '4.00']],
  ['50.00', ['50.00', '55.00', '60.00', '65.00']],
  ['110.25', ['110.25', '120.00', '130.00', '140.00']],
  ['2400.00', ['2400.00', '2600.00', '2800.00', '3000.00']],
  ['9400000.00', ['9400000.00']],
])('quick amounts from %s are round and within the limit', (minimum, amounts) => {
  expect(quickAmounts(minimum)).toEqual(amounts);
});

test('the sheet opens on a bid that did not get through, until the minimum passes it', () => {
  const at = (minimumBid: string) => ({ minimumBid, viewer: { maxAmount: null } }) as AuctionFields;
  const missed = { amount: '120.00', auto: true, fate: 'missed' } as SentBid;
  expect(openingBid(at('120.00'), missed)).toMatchObject({ amount: '120.00', auto: true });
  expect(openingBid(at('120.01'), missed)).toEqual({ amount: '120.01', auto: false });
  expect(openingBid(at('50.00'), { ...missed, fate: 'placed' })).toEqual({ amount: '50.00', auto: false });
});

test('only an amount over 5 times the minimum is asked for again, and never a lowered maximum', () => {
  const auction = (maxAmount: string | null) =>
    ({
      highBid: '100.00',
      minimumBid: '105.00',
      viewer: { leading: maxAmount !== null, maxAmount },
    }) as AuctionFields;
  expect(mustBeTypedAgain(auction(null), '525.00', false)).toBe(false);
  expect(mustBeTypedAgain(auction(null), '525.01', false)).toBe(true);
  expect(mustBeTypedAgain(auction(null), '525.01', true)).toBe(true);
  expect(mustBeTypedAgain(auction('9000.00'), '900.00', true)).toBe(false);
  expect(mustBeTypedAgain(auction('9000.00'), '900.00', false)).toBe(true);
});
