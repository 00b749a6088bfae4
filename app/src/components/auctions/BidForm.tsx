import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import { readTypedAmount } from '@social-commerce/domain/money/typed-amount';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useOnline } from '@/hooks/useOnline';
import { useAppSelector } from '@/redux/hooks';

import { AuctionStrip } from './AuctionStrip';
import { mustBeTypedAgain, openingBid, quickAmounts } from './bidAmounts';
import { SetbackNotice } from './SetbackNotice';
import { SlipCheck } from './SlipCheck';
import { useSendBid } from './useSendBid';

interface Props {
  auction: AuctionListing;
  timeIsUp: boolean;
  onDone: () => void;
}

export function BidForm({ auction, timeIsUp, onDone }: Props): ReactElement {
  const { currency, minimumBid, viewer } = auction;
  const online = useOnline();
  const closed = !online || timeIsUp;
  const opening = openingBid(
    auction,
    useAppSelector((state) => state.sentBids[auction.id]),
  );
  // New bids never change the field: what is sent is always what the bidder saw.
  const [typed, setTyped] = useState(opening.amount);
  const [auto, setAuto] = useState(opening.auto);
  const [problem, setProblem] = useState<string>();
  const [doubted, setDoubted] = useState<string>();
  const { send, sending, setback } = useSendBid(auction, onDone);
  const reading = readTypedAmount(typed, currency);

  function type(text: string): void {
    setTyped(text);
    setProblem(undefined);
  }

  function place(amount: string): void {
    type(amount);
    setDoubted(undefined);
    send(amount, auto);
  }

  function submit(): void {
    if (reading.amount === undefined) setProblem(reading.problem);
    else if (mustBeTypedAgain(auction, reading.amount, auto)) setDoubted(reading.amount);
    else place(reading.amount);
  }

  if (doubted !== undefined) {
    return (
      <SlipCheck
        amount={doubted}
        minimum={minimumBid}
        currency={currency}
        disabled={closed}
        onConfirmed={() => place(doubted)}
        onBack={() => setDoubted(undefined)}
      />
    );
  }

  const changingMaximum = viewer.leading && auto;
  // Refilling this button with the new minimum would let a double tap bid more than was meant.
  const beaten = setback?.kind === 'outbid' && setback.amount === reading.amount;
  const action = auto ? 'Set maximum' : 'Place bid';
  return (
    <>
      <AuctionStrip auction={auction} brief />
      {viewer.leading && !auto && (
        <Notice
          tone="warning"
          message="You're already the highest bidder. Another bid raises the price you pay, and an auto-bid doesn't."
        />
      )}
      <View className="gap-1">
        <TextField
          label={auto ? 'Your maximum' : 'Your bid'}
          prefix={currency}
          inputMode="decimal"
          autoComplete="off"
          selectTextOnFocus
          value={typed}
          onChangeText={type}
          hint={
            changingMaximum
              ? 'Raise it, or lower it as far as the price. The price stays as it is.'
              : `Minimum ${formatMoney(minimumBid, currency)}`
          }
          error={problem}
        />
        <ChipGroup
          label="Quick amounts"
          options={quickAmounts(minimumBid).map((value) => ({ value, label: formatMoney(value, '').trim() }))}
          value={reading.amount}
          onChange={type}
        />
      </View>
      <SwitchRow
        label="Auto-bid"
        description="We bid just enough to keep you ahead, up to a maximum that nobody else sees."
        value={auto}
        onChange={setAuto}
      />
      {setback && <SetbackNotice setback={setback} auction={auction} disabled={closed} onBid={place} />}
      <Button
        label={reading.amount ? `${action} · ${formatMoney(reading.amount, currency)}` : action}
        onPress={submit}
        loading={sending}
        disabled={closed || beaten}
      />
      <Text variant="caption" tone="secondary" className="text-center">
        {online
          ? 'A bid is a promise to buy. You pay the seller at handover.'
          : 'Bidding needs a connection.'}
      </Text>
    </>
  );
}
