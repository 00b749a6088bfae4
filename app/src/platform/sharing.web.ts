import { setStringAsync } from 'expo-clipboard';

export async function shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'> {
  if (typeof navigator.share === 'function') {
    return navigator.share({ text }).then(
      () => 'shared',
      () => 'cancelled',
    );
  }
  await setStringAsync(text);
  return 'copied';
}

export async function shareFile(name: string, mimeType: string, contents: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
