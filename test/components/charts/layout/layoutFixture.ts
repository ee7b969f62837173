import { createGridLayout } from '@/components/charts/layout/gridLayout';
import { createTimelineLayout } from '@/components/charts/layout/timelineLayout';
import { querySeries } from '@/health/series';
import { createLocalizer } from '@/i18n/localizer';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import type { SeriesRange } from '@/metrics/Series';
import { DEFAULT_UNITS } from '@/metrics/units';

import type { HealthFixture } from '../../../support/createHealthFixture';

const LOCALE = { language: 'en', languageTag: 'en-US', uses24HourClock: true } as const;

/** A y coordinate of 0 is the axis maximum, and 100 is its minimum. */
const PLOT_AREA = { x: 0, y: 0, width: 300, height: 100 };

/** Queries a series from the fixture's health store and lays it out. */
export async function queryChart(
  { healthStore, clock }: HealthFixture,
  metricKey: MetricKey,
  range: SeriesRange,
  units = DEFAULT_UNITS.metric,
) {
  const metric = getMetric(metricKey);
  const series = await querySeries(healthStore, metric, range, clock);
  if (series.kind === 'empty') throw new Error(`${metricKey} has no data for range=${range}`);

  const timeZone = clock.getTimeZone();
  const localizer = createLocalizer(LOCALE, units, timeZone);
  const options = { metric, localizer, timeZone, plotArea: PLOT_AREA };
  const layout =
    series.kind === 'timeline'
      ? createTimelineLayout(series, options)
      : createGridLayout(series, options);
  return { series, ...layout };
}

export function getTexts(labels: readonly { text: string }[]) {
  return labels.map((label) => label.text);
}
