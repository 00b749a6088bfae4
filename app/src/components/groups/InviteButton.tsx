import type { Invitee } from '@social-commerce/domain/groups/schemas';
import type { ReactElement } from 'react';

import { useInviteToGroupMutation } from '@/api/groups';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { useAction } from '@/hooks/useAction';

interface Props {
  groupId: string;
  person: Invitee;
}

export function InviteButton({ groupId, person }: Props): ReactElement {
  const [invite, busy] = useAction(useInviteToGroupMutation());
  if (person.state === 'active') return <Tag label="Member" />;
  if (person.state === 'invited') return <Tag label="Invited" icon="check" tone="success" />;
  const label = person.state === 'requested' ? 'Approve' : 'Invite';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${person.displayName}`}
      size="sm"
      loading={busy}
      onPress={() => void invite({ params: { id: groupId }, body: { userId: person.id } })}
    />
  );
}
