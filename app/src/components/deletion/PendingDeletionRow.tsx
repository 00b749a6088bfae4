import type { PendingDeletion } from '@social-commerce/domain/deletion/endpoints';
import type { ReactElement } from 'react';

import { usePurgeAccountMutation } from '@/api/privacy';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useOnline } from '@/hooks/useOnline';
import { formatDay } from '@/lib/dates';
import { plural } from '@/lib/plural';

export function PendingDeletionRow({ deletion }: { deletion: PendingDeletion }): ReactElement {
  const { id, displayName, handle, avatarUrl, requestedAt, purgeAt, openReports } = deletion;
  const confirm = useConfirm();
  const online = useOnline();
  const [purge, purging] = useAction(usePurgeAccountMutation(), { success: 'Account purged' });

  async function askAndPurge(): Promise<void> {
    const agreed = await confirm({
      title: `Purge @${handle} now?`,
      message: "Their content, files and promotion bills are erased. This can't be undone.",
      confirmLabel: 'Purge now',
      destructive: true,
    });
    if (agreed) await purge({ params: { id } });
  }

  return (
    <Row
      title={displayName}
      subtitle={`@${handle}`}
      leading={<Avatar name={displayName} uri={avatarUrl} />}
      trailing={
        <Button
          label="Purge"
          accessibilityLabel={`Purge ${displayName}`}
          variant="outline"
          size="sm"
          loading={purging}
          disabled={!online || openReports > 0}
          onPress={() => void askAndPurge()}
        />
      }
    >
      <Text variant="small" tone="secondary">
        Asked {formatDay(requestedAt)} · Purge due {formatDay(purgeAt)}
      </Text>
      {openReports > 0 && (
        <Text variant="small" tone="warning">
          Held back by {plural(openReports, 'open report')}
        </Text>
      )}
    </Row>
  );
}
