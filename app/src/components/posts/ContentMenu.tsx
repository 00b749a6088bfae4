import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import { useState, type ReactElement } from 'react';

import { usePromoteAction } from '@/components/promotions/usePromoteAction';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useBlockMember } from '@/hooks/useBlockMember';
import { useConfirm } from '@/hooks/useConfirm';
import { useReport } from '@/hooks/useReport';
import { useMe } from '@/hooks/useSession';

interface Props {
  type: 'post' | 'reel' | 'comment';
  id: string;
  author: MemberSummary;
  /** Runs after the member has confirmed. Leave it out where they may not delete. */
  onDelete?: () => unknown;
}

/** The "More" button of a post, a reel or a comment. */
export function ContentMenu({ type, id, author, onDelete }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const confirm = useConfirm();
  const report = useReport();
  const block = useBlockMember();
  const promote = usePromoteAction();
  const isOwn = useMe().id === author.id;
  const verb = isOwn ? 'Delete' : 'Remove';

  async function askToDelete(): Promise<void> {
    const message = `Any ${type === 'comment' ? 'replies' : 'likes and comments'} go with it. This can't be undone.`;
    if (await confirm({ title: `${verb} this ${type}?`, message, confirmLabel: verb, destructive: true }))
      onDelete?.();
  }

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={`More for this ${type}`}
        {...(type === 'reel' ? { variant: 'overlay' } : { color: 'secondary' })}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        open={open}
        onClose={() => setOpen(false)}
        actions={[
          isOwn && type !== 'comment' && promote(type, id),
          onDelete && {
            label: `${verb} ${type}`,
            icon: 'delete-outline',
            destructive: true,
            onPress: () => void askToDelete(),
          },
          !isOwn && {
            label: `Report ${type}`,
            icon: 'outlined-flag',
            onPress: () => report({ targetType: type, targetId: id }),
          },
          !isOwn && {
            label: `Block ${author.displayName}`,
            icon: 'block',
            destructive: true,
            onPress: () => void block(author),
          },
        ]}
      />
    </>
  );
}
