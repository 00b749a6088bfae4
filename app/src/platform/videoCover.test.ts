import { createVideoPlayer } from 'expo-video';

import { firstFrameJpeg } from './videoCover';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate: (frame: string) => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri: frame }) }),
    }),
  },
}));
jest.useFakeTimers();

test('a cover waits for a player that has not taken its video yet', async () => {
  Object.assign(createVideoPlayer(null), {
    replaceAsync: jest.fn(),
    generateThumbnailsAsync: jest.fn().mockResolvedValueOnce([]).mockResolvedValue(['first frame']),
  });
  const cover = firstFrameJpeg('file:///clip.mov', 960);
  await jest.runAllTimersAsync();
  expect(await cover).toBe('first frame');
});
