import { personalDetailIn } from '@social-commerce/domain/chat/personal-details';

import { useConfirm } from './useConfirm';
import { useMe } from './useSession';

/** Resolves to whether the text may go. A teen is asked first when it has a phone number or an address. */
export function useThinkAgain(): (text: string) => Promise<boolean> {
  const { abilities } = useMe();
  const confirm = useConfirm();
  return async (text) => {
    const detail = abilities.exchangeContactDetails ? null : personalDetailIn(text);
    if (!detail) return true;
    return confirm({
      title: 'Think again before you send',
      message: `This looks like it has ${detail === 'address' ? 'an' : 'a'} ${detail} in it. You can't take it back once it's sent. It's safer to keep chatting here and to meet somewhere public.`,
      confirmLabel: 'Send anyway',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
  };
}
