import type { Group } from '@social-commerce/domain/groups/schemas';
import type { ReactElement } from 'react';

import { useJoinGroupMutation, useLeaveGroupMutation } from '@/api/groups';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';

/** For someone outside the group: Join, Request, or Requested, which takes the request back. */
export function JoinButton({ group, size }: { group: Group; size?: 'sm' }): ReactElement {
  const confirm = useConfirm();
  const [join, joining] = useAction(useJoinGroupMutation());
  const [leave, leaving] = useAction(useLeaveGroupMutation());
  const params = { id: group.id };
  const waiting = group.membership?.state === 'requested';
  const mustAsk = group.needsApproval && !group.membership;
  const label = waiting ? 'Requested' : mustAsk ? 'Request' : 'Join';

  async function takeBack(): Promise<void> {
    if (
      await confirm({ title: `Take back your request to join ${group.name}?`, confirmLabel: 'Take back' })
    ) {
      await leave({ params });
    }
  }

  return (
    <Button
      label={label}
      accessibilityLabel={`${label}${label === 'Join' ? '' : ' to join'} ${group.name}`}
      variant={waiting ? 'outline' : 'primary'}
      size={size}
      loading={joining || leaving}
      onPress={() => void (waiting ? takeBack() : join({ params }))}
    />
  );
}
