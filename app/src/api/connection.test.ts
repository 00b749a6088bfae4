import { isOnline, isSlow, noteReached, timeRequest } from './connection';

jest.useFakeTimers();

test('a server that answers everything late stays slow until an answer is prompt', () => {
  const late = timeRequest();
  jest.advanceTimersByTime(6000);
  late(true);
  noteReached();
  expect(isSlow()).toBe(true);

  timeRequest()(true);
  expect(isOnline()).toBe(true);
});

test('a prompt health check does not hide a list that is still overdue', () => {
  const list = timeRequest();
  jest.advanceTimersByTime(5000);
  timeRequest()(true);
  expect(isSlow()).toBe(true);

  list(true);
  expect(isOnline()).toBe(true);
});
