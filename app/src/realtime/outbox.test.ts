import { createSignal } from '@/api/signal';
import { refusal, unreachable } from '@/api/errors';
import { discardPhotos, uploadPhoto } from '@/components/media/photos';
import { messageRetried } from '@/redux/chatSlice';
import { signedOut } from '@/redux/sessionSlice';
import { store } from '@/redux/store';

import { queueMessage, runOutbox } from './outbox';
import { socket } from './socket';

jest.useFakeTimers();
jest.mock('./socket');
jest.mock('@/components/media/photos', () => ({ uploadPhoto: jest.fn(), discardPhotos: jest.fn() }));

const frames = createSignal<{ type: string; [field: string]: unknown }>();
const reconnected = createSignal();
const photo = { name: 'a.jpg', contentType: 'image/jpeg', bytes: 1 };
let stop: () => void;

const acknowledge = (clientId: string) => frames.emit({ type: 'message.new', message: { clientId } });
const refuse = (clientId: string, code: string) =>
  frames.emit({ type: 'error', clientId, error: { code, message: 'No.' } });

/** The texts that went out since the last look. */
async function sent(afterMs = 0) {
  await jest.advanceTimersByTimeAsync(afterMs);
  return jest
    .mocked(socket.send)
    .mock.calls.splice(0)
    .map(([frame]) => (frame as { text: string }).text);
}

beforeEach(() => {
  store.dispatch(signedOut());
  jest.mocked(socket.onReady).mockImplementation(reconnected.listen);
  jest
    .mocked(socket.onFrame)
    .mockImplementation((type, hear) =>
      frames.listen((frame) => frame.type === type && hear(frame as never)),
    );
  stop = runOutbox();
});
afterEach(() => stop());

test('a message is repeated until it is acknowledged, and holds back only its own thread', async () => {
  const first = queueMessage('one', { text: 'A' });
  queueMessage('one', { text: 'B' });
  const other = queueMessage('two', { text: 'C' });
  expect(await sent()).toEqual(['A', 'C']);
  acknowledge(other);
  reconnected.emit();
  expect(await sent()).toEqual(['A']);
  for (const code of ['server_error', 'unavailable', 'storage_full']) {
    refuse(first, code);
    expect(await sent(10_000)).toEqual(['A']);
  }
  acknowledge(first);
  expect(await sent()).toEqual(['B']);
});

test('a refused message is kept with its reason, lets the next go, and can be retried', async () => {
  const first = queueMessage('one', { text: 'A' });
  const second = queueMessage('one', { text: 'B' });
  await sent();
  refuse(first, 'not_found');
  expect(await sent()).toEqual(['B']);
  acknowledge(second);
  expect(await sent(60_000)).toEqual([]);
  expect(store.getState().chat.outbox).toMatchObject([{ text: 'A', problem: 'No.' }]);
  store.dispatch(messageRetried(first));
  expect(await sent()).toEqual(['A']);
});

test('a photo stays on the device through failed uploads, until its message is acknowledged', async () => {
  jest
    .mocked(uploadPhoto)
    .mockRejectedValueOnce(unreachable())
    .mockRejectedValueOnce(refusal('unreadable_file', 'Unreadable.'))
    .mockResolvedValue('/a.jpg');
  const clientId = queueMessage('one', { text: 'Look', photo });
  expect(await sent(10_000)).toEqual([]);
  expect(store.getState().chat.outbox).toMatchObject([{ problem: 'Unreadable.' }]);
  store.dispatch(messageRetried(clientId));
  expect(await sent()).toEqual(['Look']);
  expect(discardPhotos).not.toHaveBeenCalledWith([photo]);
  acknowledge(clientId);
  expect(discardPhotos).toHaveBeenCalledWith([photo]);
});
