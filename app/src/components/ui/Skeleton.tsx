import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useReducedMotion } from '@/platform/reducedMotion';
import { useTheme } from '@/theme/useTheme';
import { ContentLoader, Rect } from './contentLoader';
import { skeletonShapes, type SkeletonShape } from './skeletonShapes';

export function Skeleton({ shape = 'rows' }: { shape?: SkeletonShape }): ReactElement {
  const { colors } = useTheme();
  const still = useReducedMotion();
  const width = useColumnWidth();
  const blocks = skeletonShapes[shape](width);
  const height = Math.max(...blocks.map(([, y, , blockHeight]) => y + blockHeight));
  return (
    <View accessible role="progressbar" aria-label="Loading" className="shrink overflow-hidden">
      <ContentLoader
        aria-hidden
        animate={!still}
        width={width}
        height={height}
        backgroundColor={colors.divider}
        foregroundColor={colors.field}
      >
        {blocks.map(([x, y, blockWidth, blockHeight, radius = 6]) => (
          <Rect
            key={`${x} ${y}`}
            x={x}
            y={y}
            width={blockWidth}
            height={blockHeight}
            rx={radius}
            ry={radius}
          />
        ))}
      </ContentLoader>
    </View>
  );
}
