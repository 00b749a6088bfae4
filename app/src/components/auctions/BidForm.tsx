import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import { readTypedAmount } from '@social-commerce/domain/money/typed-amount';
import { useRef, useState, type ReactElement } from 'react';

import { usePlaceBidMutation } from '@/api/auctions';
import { newClientId } from '@/api/clientId';
import { toApiError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useOnline } from '@/hooks/useOnline';

export function BidForm({
  auction,
  onPlaced,
}: {
  auction: AuctionListing;
  onPlaced: () => void;
}): ReactElement {
  const { id, currency } = auction;
  const online = useOnline();
  // New bids never change the field: what is sent is always what the bidder saw.
  const [typed, setTyped] = useState(auction.minimumBid);
  const [problem, setProblem] = useState<string>();
  const [placeBid, { error, isLoading }] = usePlaceBidMutation();
  const attempt = useRef<{ amount: string; clientId: string }>(undefined);

  async function send(text: string): Promise<void> {
    const reading = readTypedAmount(text, currency);
    setTyped(text);
    setProblem(reading.problem);
    if (reading.amount === undefined) return;
    // Sending the same amount again reuses its id, so a lost answer can't become two bids.
    if (attempt.current?.amount !== reading.amount) {
      attempt.current = { amount: reading.amount, clientId: newClientId() };
    }
    const answer = await placeBid({ params: { id }, body: attempt.current });
    if (answer.data) onPlaced();
  }

  const failure = error && !isLoading ? toApiError(error) : undefined;
  const newMinimum = failure?.code === 'outbid' ? String(failure.extras.minimum) : undefined;
  return (
    <>
      {auction.viewer.leading && (
        <Notice
          tone="warning"
          message="You're already the highest bidder. Another bid raises the price you pay."
        />
      )}
      <TextField
        label="Your bid"
        prefix={currency}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        hint={`Minimum ${formatMoney(auction.minimumBid, currency)}`}
        error={problem}
      />
      {failure && newMinimum === undefined && <Notice tone="danger" message={failure.message} />}
      {failure && newMinimum !== undefined && (
        <Notice
          tone="danger"
          message={failure.message}
          action={{
            label: `Bid ${formatMoney(newMinimum, currency)}`,
            onPress: () => void send(newMinimum),
            disabled: !online,
          }}
        />
      )}
      <Text variant="small" tone="secondary">
        {online
          ? 'If you win, you pay the seller at handover. No money moves in the app.'
          : 'Bidding needs a connection.'}
      </Text>
      <Button label="Place bid" onPress={() => void send(typed)} loading={isLoading} disabled={!online} />
    </>
  );
}
