import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { CHART_HEIGHT, ChartFrame } from './ChartFrame';

interface Props {
  label: string;
  bars: readonly { label: string; value: number }[];
}

const WIDEST_BAR = 32;
/** A few bars keep a week's spacing, so that the first stands over its label. */
const FEWEST_SLOTS = 7;

export function BarChart({ label, bars }: Props): ReactElement {
  const { colors } = useTheme();
  const highest = Math.max(1, ...bars.map((bar) => bar.value));
  const slots = Math.max(bars.length, FEWEST_SLOTS);
  return (
    <ChartFrame
      label={`${label}. ${bars.map((bar) => `${bar.label}: ${bar.value}`).join(', ')}`}
      top={highest.toLocaleString('en')}
      start={bars[0]?.label}
      filled={bars.length / slots}
      end={bars.length > 1 ? bars.at(-1)?.label : undefined}
    >
      {(width) => {
        const slot = width / slots;
        const barWidth = Math.min(slot * 0.7, WIDEST_BAR);
        return bars.map((bar, index) => {
          const height = (bar.value / highest) * CHART_HEIGHT;
          const x = slot * (index + 0.5) - barWidth / 2;
          return (
            <Rect
              key={index}
              x={x}
              y={CHART_HEIGHT - height}
              width={barWidth}
              height={height}
              rx={3}
              fill={colors.accent}
            />
          );
        });
      }}
    </ChartFrame>
  );
}
