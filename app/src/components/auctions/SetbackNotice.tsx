import { formatMoney } from '@social-commerce/domain/money/amount';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

import type { Setback } from './useSendBid';

interface Props {
  setback: Setback;
  currency: string;
  disabled: boolean;
  onBid: (amount: string) => void;
}

/** The amount on offer is the one in the server's answer. It never changes under the finger. */
export function SetbackNotice({ setback, currency, disabled, onBid }: Props): ReactElement {
  if (setback.kind === 'refused') return <Notice tone="danger" message={setback.message} />;
  const minimum = formatMoney(setback.minimum, currency);
  return (
    <Notice
      tone="danger"
      title={`Outbid, the new minimum is ${minimum}`}
      message={
        setback.byMaximum ? "Another bidder's auto-bid answered yours at once." : 'Your bid was not placed.'
      }
      action={{ label: `Bid ${minimum}`, onPress: () => onBid(setback.minimum), disabled }}
    />
  );
}
