import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import type { ReactElement } from 'react';

import { useOwnBiddingQuery, useWithdrawBidMutation } from '@/api/auctions';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useOnline } from '@/hooks/useOnline';
import { useHasPassed } from '@/hooks/useSecondsLeft';
import { formatClock } from '@/lib/dates';

/** For the leader. It shows only while their bid can be withdrawn. */
export function WithdrawalNotice({ auction }: { auction: AuctionListing }): ReactElement | null {
  const params = { id: auction.id };
  const confirm = useConfirm();
  const online = useOnline();
  const withdrawable = useOwnBiddingQuery({ params }).currentData?.withdrawable;
  const tooLate = useHasPassed(withdrawable?.until);
  const [withdraw, withdrawing] = useAction(useWithdrawBidMutation(), { success: 'Bid withdrawn' });
  if (!withdrawable || tooLate) return null;

  const amount = formatMoney(withdrawable.amount, auction.currency);
  async function ask(): Promise<void> {
    const sure = await confirm({
      title: `Withdraw ${amount}?`,
      message: 'You can do this once in an auction, and the bid history will show it.',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep my bid',
      destructive: true,
    });
    if (sure) await withdraw({ params });
  }

  return (
    <Notice
      tone="warning"
      icon="undo"
      title="Mistyped?"
      message={`You can withdraw your bid of ${amount} until ${formatClock(withdrawable.until)}.`}
      action={{ label: 'Withdraw bid', onPress: () => void ask(), loading: withdrawing, disabled: !online }}
    />
  );
}
