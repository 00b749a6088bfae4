import type { Promotion } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';

import { useStopPromotionMutation } from '@/api/promotions';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useOnline } from '@/hooks/useOnline';

export function StopButton({ promotion: { id, status, startsAt } }: { promotion: Promotion }): ReactElement {
  const online = useOnline();
  const confirm = useConfirm();
  const [stop, stopping] = useAction(useStopPromotionMutation());
  const verb = status === 'pending' ? 'Withdraw' : 'Stop';

  async function askToStop(): Promise<void> {
    const sure = await confirm({
      title: `${verb} this promotion?`,
      message: startsAt
        ? 'It stops showing, and you are billed only for the days that began. You keep its results.'
        : 'Nothing is billed. You can submit it again later.',
      confirmLabel: `${verb} promotion`,
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) await stop({ params: { id } });
  }

  return (
    <Button
      label={status === 'pending' ? 'Withdraw' : 'Stop early'}
      variant="outline"
      disabled={!online}
      loading={stopping}
      onPress={() => void askToStop()}
    />
  );
}
