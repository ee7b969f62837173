import type { ReactElement } from 'react';

import type { MetricDef } from '@/metrics/catalog';
import { STAGE_BY_METRIC } from '@/metrics/sleepPeriods';
import type { Colors } from '@/theme/tokens';

import { BandedLineSeries } from './BandedLineSeries';
import { BarSeries } from './BarSeries';
import type { ChartMarks, StageBlock } from './layout/ChartLayout';
import { StageSeries } from './StageSeries';

interface TrendMarksProps {
  metric: MetricDef;
  marks: ChartMarks;
  selectedIndex: number | null;
  baselineY: number;
  /** A prop, because the theme's context does not reach into a Skia canvas. */
  colors: Colors;
}

/** Without a selection, it highlights the newest bar or the sleep stage that the metric measures. */
export function TrendMarks({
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
