import type { SharedItem } from '@social-commerce/domain/chat/schemas';
import type { ReactElement } from 'react';

import { publicLink } from '@/api/address';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTask } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { shareText } from '@/platform/sharing';

import { ShareRecipients } from './ShareRecipients';

interface Props {
  item: SharedItem;
  open: boolean;
  onClose: () => void;
}

export function ShareSheet({ item, open, onClose }: Props): ReactElement {
  const showToast = useToast();
  const [shareLink] = useTask(async () => {
    // On iOS a sheet stays above the system's own, which then couldn't be touched.
    onClose();
    const outcome = await shareText(publicLink(`/${item.type}s/${item.id}`));
    if (outcome === 'copied') showToast('Link copied');
  });
  return (
    <Sheet open={open} onClose={onClose} title={`Share this ${item.type}`} className="gap-2 px-0">
      <ShareRecipients item={item} />
      <Button
        label="Share link"
        icon="link"
        variant="secondary"
        onPress={() => void shareLink()}
        className="mx-4"
      />
    </Sheet>
  );
}
