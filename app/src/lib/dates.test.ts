import { formatAgo, formatDay, formatDayAndClock } from './dates';

const now = new Date(2027, 2, 20, 15, 5);
const minutesAgo = (minutes) => now.getTime() - minutes * 60_000;

test.each([
  [-2, 'Just now'],
  [0.9, 'Just now'],
  [59, '59m ago'],
  [60, '1h ago'],
  [24 * 60, '1d ago'],
  [10 * 24 * 60, '10 Mar'],
])('%d minutes ago reads "%s"', (minutes, text) => {
  expect(formatAgo(minutesAgo(minutes), now)).toBe(text);
});

test('a date without a time keeps its day, and names another year', () => {
  expect(formatDay('2011-01-01', now)).toBe('1 Jan 2011');
  expect(formatDayAndClock(now.toISOString(), now)).toBe('20 Mar, 3:05 PM');
});
