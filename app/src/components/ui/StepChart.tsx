import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { CHART_HEIGHT, ChartFrame } from './ChartFrame';

interface Props {
  /** Says in words what the line shows. */
  label: string;
  /** In order of `x`. Each value holds until the next. */
  points: readonly { x: number; y: number }[];
  formatX: (x: number) => string;
  formatY: (y: number) => string;
}

const MARGIN = 6;

export function StepChart({ label, points, formatX, formatY }: Props): ReactElement | null {
  const { colors } = useTheme();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const highest = Math.max(...points.map((point) => point.y));
  const toY = (y: number): number => MARGIN + (1 - y / (highest || 1)) * (CHART_HEIGHT - 2 * MARGIN);
  return (
    <ChartFrame label={label} top={formatY(highest)} start={formatX(first.x)} end={formatX(last.x)}>
      {(width) => {
        const toX = (x: number): number =>
          MARGIN + ((x - first.x) / (last.x - first.x || 1)) * (width - 2 * MARGIN);
        const steps = points.map((point) => `H${toX(point.x)}V${toY(point.y)}`).join('');
        return (
          <>
            <Path
              d={`M${MARGIN} ${toY(first.y)}${steps}`}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
            />
            <Circle cx={toX(last.x)} cy={toY(last.y)} r={4} fill={colors.accent} />
          </>
        );
      }}
    </ChartFrame>
  );
}
