import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { ReactElement } from 'react';

import { useUnblockMutation } from '@/api/people';
import { PersonRow } from '@/components/people/PersonRow';
import { ReportButton } from '@/components/reports/ReportButton';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';

export function BlockedRow({ person }: { person: MemberSummary }): ReactElement {
  const confirm = useConfirm();
  const [unblock, busy] = useAction(useUnblockMutation(), { success: 'Unblocked' });

  async function askAndUnblock(): Promise<void> {
    const agreed = await confirm({
      title: `Unblock ${person.displayName}?`,
      message: "You can find and message each other again. Follows and cancelled orders don't come back.",
      confirmLabel: 'Unblock',
    });
    if (agreed) await unblock({ params: { id: person.id } });
  }

  return (
    <PersonRow
      person={person}
      opensProfile={false}
      trailing={
        <>
          <ReportButton targetType="user" targetId={person.id} label={`Report ${person.displayName}`} />
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${person.displayName}`}
            variant="outline"
            size="sm"
            loading={busy}
            onPress={() => void askAndUnblock()}
          />
        </>
      }
    />
  );
}
