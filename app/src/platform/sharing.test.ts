import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { discardAllFiles } from './keptFiles';
import { shareFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("a shared file, such as a member's data, leaves the phone when they sign out", async () => {
  await shareFile('data.json', 'application/json', '{}');
  const shared = new File(jest.mocked(shareAsync).mock.calls[0]![0]);
  expect(await shared.text()).toBe('{}');
  await discardAllFiles();
  expect(shared.exists).toBe(false);
});
