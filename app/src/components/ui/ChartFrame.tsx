import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from './Text';

export const CHART_HEIGHT = 120;

interface Props {
  /** Says in words what the chart shows. */
  label: string;
  top: string;
  start?: string;
  end?: string;
  /** The share of the width that the data takes, which the two labels span. */
  filled?: number;
  children: (width: number) => ReactNode;
}

export function ChartFrame({ label, top, start, end, filled = 1, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View accessible role="img" aria-label={label} className="gap-1">
      <Text variant="caption" tone="secondary" tabular>
        {top}
      </Text>
      <View
        className="border-y border-divider"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {width > 0 && children(width)}
        </Svg>
      </View>
      <View
        className="flex-row flex-wrap justify-between gap-x-4 self-start max-w-full"
        style={{ minWidth: `${filled * 100}%` }}
      >
        <Text variant="caption" tone="secondary">
          {start}
        </Text>
        <Text variant="caption" tone="secondary">
          {end}
        </Text>
      </View>
    </View>
  );
}
