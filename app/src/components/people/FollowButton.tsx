import type { Person } from '@social-commerce/domain/people/schemas';
import type { ReactElement } from 'react';

import { useFollowMutation, useUnfollowMutation } from '@/api/people';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useSession';

const LABELS = { none: 'Follow', requested: 'Requested', following: 'Following' } as const;

export function FollowButton({
  person,
  className,
}: {
  person: Person;
  className?: string;
}): ReactElement | null {
  const me = useMe();
  const confirm = useConfirm();
  const [follow, starting] = useAction(useFollowMutation());
  const [unfollow, stopping] = useAction(useUnfollowMutation());
  if (person.id === me.id) return null;

  async function toggle(): Promise<void> {
    const params = { id: person.id };
    if (person.follow === 'none') return void follow({ params });
    const agreed = await confirm(
      person.follow === 'following'
        ? { title: `Unfollow ${person.displayName}?`, confirmLabel: 'Unfollow' }
        : { title: `Take back your request to ${person.displayName}?`, confirmLabel: 'Take back' },
    );
    if (agreed) await unfollow({ params });
  }

  return (
    <Button
      label={LABELS[person.follow]}
      accessibilityLabel={`${LABELS[person.follow]} ${person.displayName}`}
      variant={person.follow === 'none' ? 'primary' : 'outline'}
      size="sm"
      loading={starting || stopping}
      onPress={() => void toggle()}
      className={className}
    />
  );
}
