import { formatMoney } from '@social-commerce/domain/money/amount';
import type { Promotion } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/plural';

import { TIER_LABELS } from './promotionWords';

export function PromotionBill({ promotion }: { promotion: Promotion }): ReactElement {
  const { status, tier, days, daysRun, currency } = promotion;
  const open = status === 'pending' || status === 'active';
  const lines = [
    [`${TIER_LABELS[tier]} budget`, `${formatMoney(promotion.pricePerDay, currency)} a day`],
    ['Days run', `${daysRun} of ${days}`],
    [open ? 'Cost so far' : 'Cost', formatMoney(promotion.amount, currency)],
    ...(open ? [[`If it runs ${plural(days, 'day')}`, formatMoney(promotion.total, currency)]] : []),
  ];
  return (
    <Section title="Bill" description="Billed outside the app, for each day that began." className="gap-3">
      {lines.map(([name, value]) => (
        <View key={name} className="flex-row flex-wrap justify-between gap-x-4">
          <Text tone="secondary">{name}</Text>
          <Text variant="strong" tabular>
            {value}
          </Text>
        </View>
      ))}
    </Section>
  );
}
