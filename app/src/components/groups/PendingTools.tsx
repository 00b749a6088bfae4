import type { GroupMember } from '@social-commerce/domain/groups/schemas';
import type { ReactElement } from 'react';

import { useApproveGroupMemberMutation, useRemoveGroupMemberMutation } from '@/api/groups';
import { RequestAnswer } from '@/components/people/RequestAnswer';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';

/** An admin's buttons for a request or an invitation. */
export function PendingTools({ entry }: { entry: GroupMember }): ReactElement {
  const name = entry.member.displayName;
  const params = { id: entry.groupId, userId: entry.userId };
  const [approve, approving] = useAction(useApproveGroupMemberMutation(), {
    success: `${name} is now a member`,
  });
  const [remove, removing] = useAction(useRemoveGroupMemberMutation());
  if (entry.state === 'invited') {
    return (
      <Button
        label="Withdraw"
        accessibilityLabel={`Withdraw invitation to ${name}`}
        variant="outline"
        size="sm"
        loading={removing}
        onPress={() => void remove({ params })}
      />
    );
  }
  return (
    <RequestAnswer
      name={name}
      onApprove={() => void approve({ params })}
      onDecline={() => void remove({ params })}
      approving={approving}
      declining={removing}
    />
  );
}
