import { formatMoney } from '@social-commerce/domain/money/amount';
import { SALES_WEEKS, type StoreOverview } from '@social-commerce/domain/stores/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from '@/components/ui/BarChart';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/dates';
import { plural } from '@/lib/plural';

export function SalesChart({ overview: { weeks, takings } }: { overview: StoreOverview }): ReactElement {
  const total = weeks.reduce((sum, week) => sum + week.sales, 0);
  if (total === 0) {
    return (
      <Section title="Completed sales">
        <Text variant="small" tone="secondary">
          None in the last {SALES_WEEKS} weeks. A sale counts once the buyer has confirmed the handover.
        </Text>
      </Section>
    );
  }
  return (
    <Section
      title="Completed sales"
      description={`${plural(total, 'sale')} in the last ${SALES_WEEKS} weeks`}
    >
      {takings.length > 0 && (
        <View>
          {takings.map(({ currency, amount }) => (
            <Text key={currency} variant="heading" tabular>
              {formatMoney(amount, currency)}
            </Text>
          ))}
        </View>
      )}
      <BarChart
        label="Completed sales by week"
        bars={weeks.map(({ startsAt, sales }, index) => ({
          label: index === weeks.length - 1 ? 'This week' : formatDay(startsAt),
          value: sales,
        }))}
      />
    </Section>
  );
}
