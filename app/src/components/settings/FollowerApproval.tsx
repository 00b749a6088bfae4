import type { ReactElement } from 'react';

import { useEditMeMutation } from '@/api/me';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useSession';

const EFFECT =
  "People ask before they follow you, and you aren't suggested to others. Only followers see your reels, and only they and fellow group members can comment.";

export function FollowerApproval(): ReactElement {
  const { approveFollowers, abilities } = useMe();
  const [editMe, saving] = useAction(useEditMeMutation());
  return (
    <SwitchRow
      label="Approve followers"
      description={abilities.reachStrangers ? EFFECT : `${EFFECT} You can turn this off once you are 18.`}
      value={approveFollowers}
      disabled={saving || !abilities.reachStrangers}
      onChange={(approves) => void editMe({ body: { approveFollowers: approves } })}
      className="px-4 py-3"
    />
  );
}
