import { Group, Line, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { type Colors, OPACITIES, SIZES } from '@/theme/tokens';

import type { LineSegment } from './chartGeometry';
import type { StageBlock } from './layout/ChartLayout';
import { STAGE_COLORS } from './sleepStages';

const MAX_CORNER_RADIUS = 5;
/** Separates stacked stages for people who cannot tell their colors apart. */
const BLOCK_GAP = 1.5;

interface StageSeriesProps {
  blocks: readonly StageBlock[];
  /** Connect the consecutive blocks of a timeline. */
  transitions: readonly LineSegment[];
  isHighlighted: (block: StageBlock) => boolean;
  colors: Colors;
}

/** Rounded blocks in the colors of their sleep stages, for a Skia canvas. */
export function StageSeries({
  blocks,
  transitions,
  isHighlighted,
  colors,
}: StageSeriesProps): ReactElement {
  return (
    <Group>
      {transitions.map(([start, end]) => (
        <Line
          key={start.x}
          p1={start}
          p2={end}
          color={colors.sleep}
          opacity={OPACITIES.chartFill}
          strokeWidth={SIZES.border}
        />
      ))}
      {blocks.map((block) => (
        <RoundedRect
          key={`${block.targetIndex} ${block.stage}`}
          x={block.x}
          y={block.y}
          width={block.width}
          height={Math.max(block.height - BLOCK_GAP, block.height / 2)}
          r={Math.min(block.width / 3, MAX_CORNER_RADIUS)}
          color={colors[STAGE_COLORS[block.stage]]}
          opacity={isHighlighted(block) ? 1 : OPACITIES.chartFill}
        />
      ))}
    </Group>
  );
}
