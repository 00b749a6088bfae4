import type { Profile } from '@social-commerce/domain/people/schemas';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useBlockMember } from '@/hooks/useBlockMember';
import { useGoBack } from '@/hooks/useGoBack';
import { useRemoveFollower } from '@/hooks/useRemoveFollower';
import { useReport } from '@/hooks/useReport';

export function ProfileMenu({ profile }: { profile: Profile }): ReactElement {
  const [open, setOpen] = useState(false);
  const block = useBlockMember();
  const removeFollower = useRemoveFollower();
  const report = useReport();
  const goBack = useGoBack();

  async function blockAndLeave(): Promise<void> {
    if (await block(profile)) goBack();
  }

  return (
    <>
      <IconButton icon="more-vert" label="More" onPress={() => setOpen(true)} />
      <ActionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={profile.displayName}
        actions={[
          profile.followsViewer === 'following' && {
            label: 'Remove follower',
            icon: 'person-remove',
            onPress: () => void removeFollower(profile),
          },
          {
            label: 'Report',
            icon: 'outlined-flag',
            onPress: () => report({ targetType: 'user', targetId: profile.id }),
          },
          { label: 'Block', icon: 'block', destructive: true, onPress: () => void blockAndLeave() },
        ]}
      />
    </>
  );
}
