import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/core/AppText';
import type { Localizer } from '@/i18n/localizer';
import type { MetricDef } from '@/metrics/catalog';
import { SPACING } from '@/theme/tokens';

import { ChartHeader } from './ChartHeader';
import { describeChart, formatChartPeriod, getChartTitle } from './chartText';
import type { AxisLabel, ChartSeries } from './layout/ChartLayout';
import { createGridLayout } from './layout/gridLayout';
import { createTimelineLayout } from './layout/timelineLayout';
import { StageLegend } from './StageLegend';
import { CANVAS_HEIGHT, getPlotArea, TrendCanvas } from './TrendCanvas';
import { useScrubbing } from './useScrubbing';

/** Larger labels would overlap. The tooltip and the statistics show the same values at any size. */
const MAX_FONT_SCALE = 1.2;
const LABEL_HEIGHT = 20;

function AxisText(textProps: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="footnote"
      color="textTertiary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    />
  );
}

/** A column that is as wide as its widest label. */
function ValueAxisLabels({ labels }: { labels: readonly AxisLabel[] }): ReactElement {
  return (
    <View testID="value-axis" style={styles.valueAxis}>
      {labels.map(({ position, text }) => (
        <View key={text} style={[styles.valueLabel, { top: position - LABEL_HEIGHT / 2 }]}>
          <AxisText>{text}</AxisText>
        </View>
      ))}
    </View>
  );
}

interface TimeAxisLabelsProps {
  labels: readonly AxisLabel[];
  axisWidth: number;
}

function TimeAxisLabels({ labels, axisWidth }: TimeAxisLabelsProps): ReactElement {
  const width = axisWidth / labels.length;
  return (
    <View style={styles.timeAxis}>
      {labels.map(({ position, text }, index) => (
        <AxisText
          key={index}
          align="center"
          adjustsFontSizeToFit
          style={[styles.timeLabel, { left: position - width / 2, width }]}
        >
          {text}
        </AxisText>
      ))}
    </View>
  );
}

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
        axisUnit={layout.unitCaption}
        averageLabel={
          layout.averageY === null
            ? undefined
            : localizer.translate('metricDetail.chart.averageLine')
        }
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
  valueAxis: { alignItems: 'flex-end', paddingLeft: SPACING.small },
  // The negative margin starts every label at the top. Absolute labels would give the column no width.
  valueLabel: { height: LABEL_HEIGHT, marginBottom: -LABEL_HEIGHT, justifyContent: 'center' },
  timeAxis: { height: LABEL_HEIGHT },
  timeLabel: { position: 'absolute', bottom: 0 },
  plotRow: { height: CANVAS_HEIGHT, flexDirection: 'row' },
  plot: { flex: 1, pointerEvents: 'none' },
});
