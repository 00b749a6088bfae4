import { watchReachability } from '@/realtime/reachability';

import { connectionChanged, isOnline, isSlow, noteFrame, noteReached, timeRequest } from './connection';
import { http } from './http';

jest.useFakeTimers();
beforeEach(noteReached);

test.each([
  ['a frame', noteFrame],
  ['the answer to another request', () => timeRequest()(true)],
])('a silent server is slow until %s', (_, giveSignOfLife) => {
  const hung = timeRequest();
  jest.advanceTimersByTime(5000);
  expect(isSlow()).toBe(true);

  giveSignOfLife();
  expect(isOnline()).toBe(true);
  hung(true);
});

test('a read that hangs until it is given up never takes the app offline while the server answers', async () => {
  http.defaults.adapter = async (config) => ({ status: 200, data: {}, headers: {}, config, statusText: '' });
  const changed = jest.fn();
  const stops = [watchReachability(), connectionChanged.listen(changed)];

  const hung = timeRequest();
  await jest.advanceTimersByTimeAsync(20_000);
  hung(false);

  expect(changed).not.toHaveBeenCalled();
  stops.forEach((stop) => stop());
});

test('a read that is given up in silence leaves the server unreachable', () => {
  const hung = timeRequest();
  jest.advanceTimersByTime(20_000);
  hung(false);
  expect([isOnline(), isSlow()]).toEqual([false, false]);
});
