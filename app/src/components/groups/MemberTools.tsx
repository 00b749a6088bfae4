import type { Group, GroupMember } from '@social-commerce/domain/groups/schemas';
import { useState, type ReactElement } from 'react';

import { usePromoteGroupMemberMutation, useRemoveGroupMemberMutation } from '@/api/groups';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';

/** An admin's menu for one active member. */
export function MemberTools({ group, entry }: { group: Group; entry: GroupMember }): ReactElement {
  const name = entry.member.displayName;
  const params = { id: group.id, userId: entry.userId };
  const confirm = useConfirm();
  const [open, setOpen] = useState(false);
  const [promote] = useAction(usePromoteGroupMemberMutation(), { success: `${name} is now an admin` });
  const [remove] = useAction(useRemoveGroupMemberMutation(), { success: `${name} was removed` });

  async function askAndPromote(): Promise<void> {
    const agreed = await confirm({
      title: `Make ${name} an admin?`,
      message: 'Admins invite and approve people, make other admins, and remove members and posts.',
      confirmLabel: 'Make admin',
    });
    if (agreed) await promote({ params });
  }

  async function askAndRemove(): Promise<void> {
    const agreed = await confirm({
      title: `Remove ${name}?`,
      message: "Their posts stay. They'll need an admin's approval to come back.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await remove({ params });
  }

  return (
    <>
      <IconButton icon="more-vert" label={`Manage ${name}`} onPress={() => setOpen(true)} />
      <ActionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={name}
        actions={[
          entry.role === 'member' && {
            label: 'Make admin',
            icon: 'admin-panel-settings',
            onPress: () => void askAndPromote(),
          },
          {
            label: 'Remove from group',
            icon: 'person-remove',
            destructive: true,
            onPress: () => void askAndRemove(),
          },
        ]}
      />
    </>
  );
}
