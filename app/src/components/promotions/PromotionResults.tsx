import type { Figures } from '@social-commerce/domain/promotions/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePromotionResultsQuery } from '@/api/promotions';
import { Loaded } from '@/components/lists/Loaded';
import { BarChart } from '@/components/ui/BarChart';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';
import { formatDay } from '@/lib/dates';
import { shortCount } from '@/lib/plural';
import { Tappable } from '@/platform/Tappable';

const FIGURES: Record<keyof Figures, { label: string; meaning: string }> = {
  views: { label: 'Views', meaning: 'Times that half the card was on a screen for a second.' },
  reach: { label: 'Reached', meaning: 'Different people, each counted on their first day.' },
  taps: { label: 'Taps', meaning: 'Times that someone opened it from the card.' },
  bids: { label: 'Bids', meaning: 'Bids that came within a day of a tap.' },
  orders: { label: 'Orders', meaning: 'Orders that came within a day of a tap.' },
  follows: { label: 'Follows', meaning: 'Follows that came within a day of a tap.' },
};

const NAMES = Object.keys(FIGURES) as (keyof Figures)[];

export function PromotionResults({ id }: { id: string }): ReactElement {
  const [charted, setCharted] = useState<keyof Figures>('views');
  const { label, meaning } = FIGURES[charted];
  return (
    <Section title="Results" description="Totals only, never who. Your own views and taps don't count.">
      <Loaded banner={false} query={usePromotionResultsQuery({ params: { id } })}>
        {({ totals, days }) => (
          <>
            <View role="radiogroup" aria-label="Figure to chart" className="flex-row flex-wrap gap-2">
              {NAMES.map((name) => (
                <Tappable
                  key={name}
                  role="radio"
                  aria-checked={name === charted}
                  aria-label={`${FIGURES[name].label}: ${totals[name]}`}
                  onPress={() => setCharted(name)}
                  className={classes(
                    'min-w-[30%] grow rounded-xl border px-2.5 py-2 active:opacity-70',
                    name === charted ? 'border-accent bg-accent-soft' : 'border-divider bg-field',
                  )}
                >
                  <Text variant="heading" tabular>
                    {shortCount(totals[name])}
                  </Text>
                  <Text variant="caption" tone="secondary">
                    {FIGURES[name].label}
                  </Text>
                </Tappable>
              ))}
            </View>
            <View className="gap-0.5">
              <Text variant="strong" tabular>
                {label} by day · {totals[charted].toLocaleString('en')} in all
              </Text>
              <Text variant="small" tone="secondary">
                {meaning}
              </Text>
            </View>
            <BarChart
              label={`${label} by day`}
              bars={days.map((day) => ({ label: formatDay(day.date), value: day[charted] }))}
            />
          </>
        )}
      </Loaded>
    </Section>
  );
}
