import { call } from '@/api/client';
import { Failure } from '@/api/errors';
import { draftQueued, selectDrafts, type PostDraft } from '@/redux/postDraftsSlice';
import { store } from '@/redux/store';

import { sendDraft } from './drafts';

jest.useFakeTimers();
jest.mock('@/api/client', () => ({ ...jest.requireActual<object>('@/api/client'), call: jest.fn() }));
jest.mock('@/components/media/photos', () => ({ uploadPhotos: jest.fn(), discardPhotos: jest.fn() }));

const draft: PostDraft = { clientId: 'one', text: 'Hello', photos: [], groupId: null, visibility: 'public' };

function sendInto(code: string) {
  jest.mocked(call).mockRejectedValueOnce(new Failure(404, { code, message: 'No.' }));
  return sendDraft(store.dispatch, draft);
}

test('a draft outlives a refusal, but not the news that it was posted and then removed', async () => {
  store.dispatch(draftQueued(draft));
  await expect(sendInto('not_found')).rejects.toThrow('No.');
  expect(selectDrafts(store.getState())).toEqual([draft]);
  await sendInto('already_removed');
  expect(selectDrafts(store.getState())).toEqual([]);
});
