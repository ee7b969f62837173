import type { Localizer } from '@/i18n/localizer';
import type { MetricDef } from '@/metrics/catalog';

import type { ChartSeries } from './layout/ChartLayout';

/** Returns what one mark of the chart stands for: "Daily total", "Hourly average". */
export function getChartTitle(
  metric: MetricDef,
  series: ChartSeries,
  { translate }: Localizer,
): string {
  if (series.kind === 'timeline') return translate('metricDetail.chart.titles.timeline');
  if (metric.aggregation === 'sleep_session') return translate('metricDetail.chart.titles.night');
  return translate(`metricDetail.chart.titles.${metric.aggregation}.${series.bucketSize}`);
}

/** Returns "Jan 2 – Jan 8", or one date for a series within one day. */
export function formatChartPeriod(
  series: ChartSeries,
  { translate, formatTime }: Localizer,
): string {
  const start = formatTime(series.startTime, 'shortDate');
  // `endTime` is exclusive, and for days it is the next midnight.
  const end = formatTime(series.endTime - 1, 'shortDate');
  return start === end ? start : translate('metricDetail.chart.period', { start, end });
}

/** Returns the text that a screen reader speaks instead of the drawing. */
export function describeChart(
  metric: MetricDef,
  series: ChartSeries,
  localizer: Localizer,
): string {
  const { translate, formatTime, formatValueWithUnit } = localizer;
  const { min, max, average } = series.summary;
  const subject = {
    metric: translate(metric.labelKey),
    period: formatChartPeriod(series, localizer),
  };
  if (series.kind === 'timeline') {
    return translate('metricDetail.chart.timelineSummary', {
      ...subject,
      bedtime: formatTime(series.bedtime, 'time'),
      wakeTime: formatTime(series.wakeTime, 'time'),
      total: formatValueWithUnit(metric, average),
    });
  }
  return translate('metricDetail.chart.summary', {
    ...subject,
    min: formatValueWithUnit(metric, min),
    average: formatValueWithUnit(metric, average),
    max: formatValueWithUnit(metric, max),
  });
}
