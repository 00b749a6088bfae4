import type { PublicAuction } from '@social-commerce/domain/auctions/schemas';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { act, render, renderHook, screen } from '@testing-library/react-native';

import { noteServerTime } from '@/api/serverClock';
import { TimeLeft } from '@/components/auctions/TimeLeft';

import { useLiveAuction } from './useLiveAuction';
import { useHasPassed } from './useSecondsLeft';

let mockHear: (auction: PublicAuction) => void;
jest.mock('@/realtime/auctionWatch', () => ({
  watchAuction: (_id: string, onChange: typeof mockHear) => {
    mockHear = onChange;
    return () => undefined;
  },
}));

test('an older frame or answer never replaces a newer one', () => {
  const at = (version: number) => ({ id: 'chair', version, highBid: `${version}.00` }) as AuctionListing;
  const { result, rerender } = renderHook(useLiveAuction, { initialProps: at(1) });
  act(() => mockHear(at(4)));
  act(() => mockHear(at(3)));
  rerender(at(2));
  expect(result.current.highBid).toBe('4.00');
  rerender(at(6));
  act(() => mockHear(at(5)));
  expect(result.current.highBid).toBe('6.00');
});

test('countdowns follow the server on a phone that is 5 minutes slow, share a timer, and render only themselves', () => {
  jest.useFakeTimers();
  const timers = jest.spyOn(globalThis, 'setInterval');
  const serverTime = Date.now() + 300_000;
  noteServerTime(serverTime, Date.now());
  const end = new Date(serverTime + 30_000).toISOString();
  const rendered = jest.fn();
  function Lot() {
    rendered(useHasPassed(end));
    return [<TimeLeft key="a" until={end} />, <TimeLeft key="b" until={end} />];
  }

  render(<Lot />);
  expect(screen.getAllByText('0:30')).toHaveLength(2);
  act(() => jest.advanceTimersByTime(29_000));
  expect(screen.getAllByText('0:01')).toHaveLength(2);
  act(() => jest.advanceTimersByTime(1000));
  expect(rendered.mock.calls).toEqual([[false], [true]]);
  expect(timers).toHaveBeenCalledTimes(1);
});
