import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';

import { useRemoveFollowerMutation } from '@/api/people';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';

/** Asks, then removes the follower. */
export function useRemoveFollower(): (follower: MemberSummary) => Promise<void> {
  const confirm = useConfirm();
  const [remove] = useAction(useRemoveFollowerMutation(), { success: 'Follower removed' });

  return async ({ id, displayName }) => {
    const agreed = await confirm({
      title: `Remove ${displayName}?`,
      message: "They stop seeing what you post for followers. We won't tell them.",
      confirmLabel: 'Remove follower',
      destructive: true,
    });
    if (agreed) await remove({ params: { id } });
  };
}
