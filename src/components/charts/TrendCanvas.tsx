import { Canvas, Circle, DashPathEffect, Group, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { MetricDef } from '@/metrics/catalog';
import { STAGE_BY_METRIC } from '@/metrics/sleepPeriods';
import { useTheme } from '@/theme/theme';
import { type Colors, SIZES } from '@/theme/tokens';

import type { Point, Rectangle } from './chartGeometry';
import { BandedLineSeries, BarSeries, StageSeries } from './chartMarks';
import type { ChartLayout, ChartMarks, StageBlock } from './layout/ChartLayout';

interface TrendMarksProps {
  metric: MetricDef;
  marks: ChartMarks;
  selectedIndex: number | null;
  baselineY: number;
  /** A prop, because the theme's context does not reach into a Skia canvas. */
  colors: Colors;
}

/** Without a selection, it highlights the newest bar or the sleep stage that the metric measures. */
function TrendMarks({
  metric,
  marks,
  selectedIndex,
  baselineY,
  colors,
}: TrendMarksProps): ReactElement {
  const hexColor = colors[metric.category];

  function isBlockHighlighted({ targetIndex, stage }: StageBlock): boolean {
    if (selectedIndex !== null) return targetIndex === selectedIndex;
    const measuredStage = STAGE_BY_METRIC[metric.key];
    return measuredStage === undefined || stage === measuredStage;
  }

  switch (marks.kind) {
    case 'line':
      return <BandedLineSeries {...marks} baselineY={baselineY} hexColor={hexColor} />;
    case 'bars':
      return (
        <BarSeries
          bars={marks.bars}
          highlightedIndex={marks.bars.at(selectedIndex ?? -1)?.bucketIndex}
          hexColor={hexColor}
        />
      );
    case 'stages':
      return <StageSeries {...marks} isHighlighted={isBlockHighlighted} colors={colors} />;
  }
}

export const CANVAS_HEIGHT = 176;
const CURSOR_RADIUS = 5;
const CURSOR_OUTLINE_RADIUS = 7;
const DASH_INTERVALS = [3, 4];

/** Leaves room for the cursor on a point at the end of either axis. */
export function getPlotArea(canvasWidth: number): Rectangle {
  const insetX = CURSOR_RADIUS / 2;
  const insetY = CURSOR_OUTLINE_RADIUS;
  return {
    x: insetX,
    y: insetY,
    width: canvasWidth - 2 * insetX,
    height: CANVAS_HEIGHT - 2 * insetY,
  };
}

interface TrendCanvasProps {
  metric: MetricDef;
  layout: ChartLayout;
  width: number;
  selectedIndex: number | null;
}

function DashedLine(lineProps: { p1: Point; p2: Point; color: string }): ReactElement {
  return (
    <Line {...lineProps} style="stroke" strokeWidth={SIZES.border}>
      <DashPathEffect intervals={DASH_INTERVALS} />
    </Line>
  );
}

/** Draws a layout's grid lines, marks and average line, and the cursor on the selected target. */
export function TrendCanvas({
  metric,
  layout,
  width,
  selectedIndex,
}: TrendCanvasProps): ReactElement {
  const { colors } = useTheme();
  const { marks, gridLines, averageY, targets } = layout;
  const plotArea = getPlotArea(width);
  const baselineY = plotArea.y + plotArea.height;
  const target = selectedIndex === null ? undefined : targets[selectedIndex];
  return (
    <Canvas style={{ position: 'absolute', width, height: CANVAS_HEIGHT }}>
      {gridLines.map(([start, end], index) => (
        <Line key={index} p1={start} p2={end} color={colors.border} strokeWidth={SIZES.border} />
      ))}
      {target && (
        <DashedLine
          p1={{ x: target.x, y: 0 }}
          p2={{ x: target.x, y: baselineY }}
          color={colors.textTertiary}
        />
      )}
      <TrendMarks
        metric={metric}
        marks={marks}
        selectedIndex={selectedIndex}
        baselineY={baselineY}
        colors={colors}
      />
      {averageY !== null && (
        <DashedLine
          p1={{ x: 0, y: averageY }}
          p2={{ x: width, y: averageY }}
          color={colors.textSecondary}
        />
      )}
      {target && marks.kind === 'line' && (
        <Group>
          <Circle cx={target.x} cy={target.y} r={CURSOR_OUTLINE_RADIUS} color={colors.surface} />
          <Circle cx={target.x} cy={target.y} r={CURSOR_RADIUS} color={colors[metric.category]} />
        </Group>
      )}
    </Canvas>
  );
}
