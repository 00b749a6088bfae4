import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharedFolder } from './keptFiles';

/** Opens the share sheet. Where there is none the text is copied, and the caller should say so. */
export async function shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}

/** Offers text as a file: through the share sheet on a phone, as a download in a browser. */
export async function shareFile(name: string, mimeType: string, contents: string): Promise<void> {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(contents);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
