import { Canvas, Circle, DashPathEffect, Group, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { MetricDef } from '@/metrics/catalog';
import { useTheme } from '@/theme/theme';
import { SIZES } from '@/theme/tokens';

import type { Point, Rectangle } from './chartGeometry';
import type { ChartLayout } from './layout/ChartLayout';
import { TrendMarks } from './TrendMarks';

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
