import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

import type { Setback } from './useSendBid';

interface Props {
  setback: Setback;
  auction: AuctionListing;
  disabled: boolean;
  onBid: (amount: string) => void;
}

/** The amount on offer is the one in the server's answer. It never changes under the finger. */
export function SetbackNotice({ setback, auction, disabled, onBid }: Props): ReactElement {
  if (setback.kind === 'refused') return <Notice tone="danger" message={setback.message} />;
  const minimum = formatMoney(setback.minimum, auction.currency);
  const hasRival = setback.byMaximum || !(auction.viewer.leading || setback.minimum === auction.startBid);
  return (
    <Notice
      tone="danger"
      title={`${hasRival ? 'Outbid, the new minimum is' : 'The minimum is'} ${minimum}`}
      message={
        setback.byMaximum ? "Another bidder's auto-bid answered yours at once." : 'Your bid was not placed.'
      }
      action={{ label: `Bid ${minimum}`, onPress: () => onBid(setback.minimum), disabled }}
    />
  );
}
