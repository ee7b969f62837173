import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Localizer } from '@/i18n/localizer';
import type { MetricDef } from '@/metrics/catalog';

import { TimeAxisLabels, ValueAxisLabels } from './AxisLabels';
import { ChartHeader } from './ChartHeader';
import { describeChart, formatChartPeriod, getChartTitle } from './chartText';
import type { ChartSeries } from './layout/ChartLayout';
import { createGridLayout } from './layout/createGridLayout';
import { createTimelineLayout } from './layout/createTimelineLayout';
import { formatAxisUnit } from './layout/valueAxis';
import { StageLegend } from './StageLegend';
import { CANVAS_HEIGHT, getPlotArea, TrendCanvas } from './TrendCanvas';
import { useScrubbing } from './useScrubbing';

interface TrendChartProps {
  metric: MetricDef;
  series: ChartSeries;
  localizer: Localizer;
  timeZone: string;
}

/** A chart with labeled axes and touch scrubbing that fills the width of a column. */
export function TrendChart({ metric, series, localizer, timeZone }: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => {
    const options = { metric, localizer, timeZone, plotArea: getPlotArea(width) };
    return series.kind === 'timeline'
      ? createTimelineLayout(series, options)
      : createGridLayout(series, options);
  }, [metric, series, localizer, timeZone, width]);
  const { gesture, selectedIndex } = useScrubbing(layout.targets);

  return (
    <View>
      <ChartHeader
        title={getChartTitle(metric, series, localizer)}
        period={formatChartPeriod(series, localizer)}
        axisUnit={series.kind === 'timeline' ? '' : formatAxisUnit(metric, series, localizer)}
        selectedTarget={selectedIndex === null ? undefined : layout.targets[selectedIndex]}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={describeChart(metric, series, localizer)}>
          <View style={styles.plotRow}>
            <View
              onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
              style={styles.plot}
            >
              {width > 0 && (
                <TrendCanvas
                  metric={metric}
                  layout={layout}
                  width={width}
                  selectedIndex={selectedIndex}
                />
              )}
            </View>
            <ValueAxisLabels labels={layout.valueLabels} />
          </View>
          <TimeAxisLabels labels={layout.timeLabels} axisWidth={width} />
        </View>
      </GestureDetector>
      {(series.kind === 'timeline' || series.kind === 'stackedBars') && (
        <StageLegend
          metric={metric}
          series={series}
          selectedIndex={selectedIndex}
          localizer={localizer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plotRow: { height: CANVAS_HEIGHT, flexDirection: 'row' },
  plot: { flex: 1, pointerEvents: 'none' },
});
