import { DEFAULT_CURRENCY } from '@social-commerce/domain/money/amount';
import { filtersSchema } from '@social-commerce/domain/search/filters';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormAmount } from '@/components/forms/FormAmount';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { MarketChoices } from '@/redux/marketSlice';

interface Props {
  choices: MarketChoices;
  onApply: (changes: MarketChoices) => void;
}

const NO_LIMITS = { minPrice: undefined, maxPrice: undefined, currency: undefined };

export function PriceForm({ choices, onApply }: Props): ReactElement {
  const { minPrice = '', maxPrice = '', currency = DEFAULT_CURRENCY } = choices;
  const zeroed = (typed: string | undefined): string | undefined =>
    typed && /^\$?0+([.,]0*)?$/.test(typed) ? '0.00' : typed;
  const form = useSchemaForm({
    schema: filtersSchema,
    initialValues: { minPrice, maxPrice, currency },
    amounts: ['minPrice', 'maxPrice'],
    currency,
    // A price can't be zero, but a limit can.
    toInput: (values) => ({
      ...values,
      minPrice: zeroed(values.minPrice),
      maxPrice: zeroed(values.maxPrice),
    }),
    onSubmit: (limits) => Promise.resolve(onApply({ ...NO_LIMITS, ...limits })),
  });
  const code = form.values.currency.trim().toUpperCase().slice(0, 3);
  return (
    <>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormAmount form={form} name="minPrice" label="From" currency={code} />
        </View>
        <View className="flex-1">
          <FormAmount form={form} name="maxPrice" label="To" placeholder="Any" currency={code} />
        </View>
      </View>
      <FormText
        form={form}
        name="currency"
        label="Currency"
        hint="Price limits and price sorts show only listings in this currency."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button label="Show listings" onPress={form.submit} />
      <Button label="Any price" variant="ghost" onPress={() => onApply(NO_LIMITS)} />
    </>
  );
}
