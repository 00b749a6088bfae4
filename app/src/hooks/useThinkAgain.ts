import { personalDetailIn } from '@social-commerce/domain/chat/personal-details';

import { useConfirm } from './useConfirm';
import { useMe } from './useSession';

/** Resolves to whether the texts may go. A teen is asked first when one has a phone number or an address. */
export function useThinkAgain(): (...texts: (string | null | undefined)[]) => Promise<boolean> {
  const { abilities } = useMe();
  const confirm = useConfirm();
  return async (...texts) => {
    const detail = abilities.exchangeContactDetails
      ? null
      : texts.map((text) => personalDetailIn(text ?? '')).find(Boolean);
    if (!detail) return true;
    return confirm({
      title: 'Think again before you send',
      message: `This looks like it has ${detail === 'address' ? 'an' : 'a'} ${detail} in it. Whoever sees it can keep it. It's safer to chat in the app and to meet somewhere public.`,
      confirmLabel: 'Send anyway',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
  };
}
