import { createSignal } from '@/api/signal';

import { keepFresh } from './keepFresh';
import { socket } from './socket';

jest.useFakeTimers();
jest.mock('./socket');

test('when the server says that it missed events, open threads are fetched whole', () => {
  const frames = createSignal<{ type: string }>();
  jest.mocked(socket.onReady).mockReturnValue(jest.fn());
  jest
    .mocked(socket.onFrame)
    .mockImplementation((type, hear) =>
      frames.listen((frame) => frame.type === type && hear(frame as never)),
    );
  const dispatch = jest.fn().mockReturnValue({ unsubscribe: jest.fn() });
  const stop = keepFresh(dispatch);

  frames.emit({ type: 'resync' });
  jest.runOnlyPendingTimers();
  expect(dispatch).toHaveBeenLastCalledWith(expect.objectContaining({ payload: ['messages'] }));
  stop();
});
