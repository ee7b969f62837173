import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TrendChart } from '@/components/charts/TrendChart';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Entrance } from '@/components/core/Entrance';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { useSeries } from '@/data/readings';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { SERIES_RANGES, type SeriesRange } from '@/metrics/Series';
import { SPACING } from '@/theme/tokens';

import { SeriesStatistics } from './SeriesStatistics';
import { TrendNotice } from './TrendNotice';
import { TrendSkeleton } from './TrendSkeleton';

/** The card's height with a chart, so that the sections below it do not move between states. */
const MIN_CARD_HEIGHT = 335;

/** Heart rate is sampled all day, and body measurements change over weeks. */
function getInitialRange({ key, category }: MetricDef): SeriesRange {
  if (key === 'heart_rate') return '24h';
  return category === 'body' ? '30d' : '7d';
}

function TrendContent({ metric, range }: { metric: MetricDef; range: SeriesRange }): ReactElement {
  const localizer = useLocalizer();
  const { clock } = useSyncContext();
  const { data: series, error } = useSeries(metric, range);
  if (error || series?.kind === 'empty') return <TrendNotice metric={metric} error={error} />;
  if (!series) return <TrendSkeleton />;
  return (
    // The key clears the chart's selection when the time axis changes.
    <Entrance key={series.startTime} style={styles.content}>
      <TrendChart
        metric={metric}
        series={series}
        localizer={localizer}
        timeZone={clock.getTimeZone()}
      />
      <Divider />
      <SeriesStatistics metric={metric} series={series} />
    </Entrance>
  );
}

/** The range selector and the chart of the selected range. */
export function TrendSection({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const [range, setRange] = useState(getInitialRange(metric));
  return (
    <>
      <SegmentedControl
        label={translate('metricDetail.ranges.label')}
        options={SERIES_RANGES.map((value) => ({
          value,
          label: translate(`metricDetail.ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <Card style={styles.card}>
        <TrendContent metric={metric} range={range} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MIN_CARD_HEIGHT },
  content: { gap: SPACING.medium },
});
