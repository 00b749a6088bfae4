import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';

import { useBlockMutation } from '@/api/people';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';

/** Asks, then blocks. Resolves to whether the member is now blocked. */
export function useBlockMember(): (member: MemberSummary) => Promise<boolean> {
  const confirm = useConfirm();
  const [block] = useAction(useBlockMutation(), { success: 'Blocked. You can undo this in Settings.' });

  return async ({ id, displayName }) => {
    const agreed = await confirm({
      title: `Block ${displayName}?`,
      message:
        "You won't see each other's posts, listings or profiles, and neither of you can message the other. " +
        "Follows end, and orders between you that aren't accepted yet are cancelled. Bids already placed stand.",
      confirmLabel: 'Block',
      destructive: true,
    });
    return agreed && (await block({ params: { id } })) !== undefined;
  };
}
