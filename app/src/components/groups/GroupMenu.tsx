import type { Group } from '@social-commerce/domain/groups/schemas';
import { isClosable, isGroupMember } from '@social-commerce/domain/groups/standing';
import { useState, type ReactElement } from 'react';

import { useCloseGroupMutation, useLeaveGroupMutation } from '@/api/groups';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useGoBack } from '@/hooks/useGoBack';
import { useReport } from '@/hooks/useReport';
import { useMe } from '@/hooks/useSession';

export function GroupMenu({ group }: { group: Group }): ReactElement | null {
  const confirm = useConfirm();
  const [open, setOpen] = useState(false);
  const [leave] = useAction(useLeaveGroupMutation(), { success: `You left ${group.name}` });
  const [close] = useAction(useCloseGroupMutation(), { success: `${group.name} is closed` });
  const goBack = useGoBack();
  const report = useReport();
  const isFounder = useMe().id === group.ownerId;
  if (isFounder && !isGroupMember(group)) return null;

  async function askAndLeave(): Promise<void> {
    const agreed = await confirm({
      title: `Leave ${group.name}?`,
      message: group.needsApproval ? "Your posts stay. You'll have to ask to come back." : 'Your posts stay.',
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (agreed) await leave({ params: { id: group.id } });
  }

  async function askAndClose(): Promise<void> {
    const agreed = await confirm({
      title: `Close ${group.name}?`,
      message: "You're its only member. The group and all its posts are deleted. This can't be undone.",
      confirmLabel: 'Close group',
      destructive: true,
    });
    if (agreed && (await close({ params: { id: group.id } }))) goBack();
  }

  return (
    <>
      <IconButton icon="more-vert" label="More" onPress={() => setOpen(true)} />
      <ActionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={group.name}
        actions={[
          !isFounder && {
            label: 'Report group',
            icon: 'outlined-flag',
            onPress: () => report({ targetType: 'group', targetId: group.id }),
          },
          isClosable(group) && {
            label: 'Close group',
            icon: 'delete-outline',
            destructive: true,
            onPress: () => void askAndClose(),
          },
          isGroupMember(group) &&
            !isClosable(group) && {
              label: 'Leave group',
              icon: 'logout',
              destructive: true,
              onPress: () => void askAndLeave(),
            },
        ]}
      />
    </>
  );
}
