import { formatMoney } from '@social-commerce/domain/money/amount';
import { readTypedAmount } from '@social-commerce/domain/money/typed-amount';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';

interface Props {
  amount: string;
  minimum: string;
  currency: string;
  disabled: boolean;
  onConfirmed: () => void;
  onBack: () => void;
}

export function SlipCheck({ amount, minimum, currency, disabled, onConfirmed, onBack }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function confirm(): void {
    const reading = readTypedAmount(typed, currency);
    if (reading.amount === amount) onConfirmed();
    else
      setProblem(
        reading.problem ?? `That isn't ${formatMoney(amount, currency)}. Type it again, or change your bid.`,
      );
  }

  return (
    <>
      <Notice
        tone="warning"
        title={`Did you mean ${formatMoney(amount, currency)}?`}
        message={`That is over 5 times the minimum of ${formatMoney(minimum, currency)}.`}
      />
      <TextField
        label="Type the amount again"
        prefix={currency}
        inputMode="decimal"
        autoComplete="off"
        autoFocus
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        error={problem}
      />
      <Button label="Confirm bid" onPress={confirm} disabled={disabled} />
      <Button label="Change my bid" variant="ghost" onPress={onBack} />
    </>
  );
}
