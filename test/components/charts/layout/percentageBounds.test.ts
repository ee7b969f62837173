import { scaleLinear } from 'd3-scale';
import fc from 'fast-check';

import { createBandPath, createLinePath } from '@/components/charts/chartGeometry';
import { getAxisRange } from '@/components/charts/layout/valueAxis';
import { type MetricDef, METRICS } from '@/metrics/catalog';
import { SERIES_RANGES } from '@/metrics/Series';
import { roundToDecimals } from '@/metrics/units';
import { HOUR_MS } from '@/time/durations';

import { createHealthFixture } from '../../../support/createHealthFixture';
import { getTexts, queryChart } from './layoutFixture';

const PERCENTAGE_METRICS = METRICS.filter((metric) => metric.unit === '%');

const valueArbitrary = fc.oneof(
  fc.integer({ min: -200, max: 1500 }).map((tenths) => tenths / 10),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
);

const samplesArbitrary = fc.array(
  fc.record({
    value: fc.oneof(valueArbitrary, valueArbitrary, fc.constantFrom(NaN, Infinity)),
    ageHours: fc.oneof(fc.nat(23), fc.nat(30 * 24)),
  }),
  { maxLength: 60, size: 'max' },
);

/** A Bézier curve stays between its control points, so these bound the whole path. */
function getControlPointYs(path: string) {
  return [...path.matchAll(/[-\d.]+,([-\d.]+)/g)].map((match) => Number(match[1]));
}

/** Returns the value of every point, control point, grid line, tick label and axis end. */
function getDrawnValues(metric: MetricDef, chart: Awaited<ReturnType<typeof queryChart>>) {
  const { series, marks, gridLines, valueLabels } = chart;
  if (series.kind !== 'line' || marks.kind !== 'line') {
    throw new Error(`Expected a line, got kind=${series.kind}`);
  }

  const { min, max } = getAxisRange(metric, series);
  const getValueAtY = scaleLinear([100, 0], [min, max]);
  const yCoordinates = [
    ...getControlPointYs(createLinePath(marks.points)),
    ...getControlPointYs(createBandPath(marks.band)),
    ...gridLines.map(([start]) => start.y),
  ];
  return [
    min,
    max,
    ...series.buckets.flatMap((bucket) => [bucket.min, bucket.value, bucket.max]),
    ...getTexts(valueLabels).map(Number),
    ...yCoordinates.map((y) => roundToDecimals(getValueAtY(y), 9)),
  ];
}

it.each(PERCENTAGE_METRICS)('draws nothing outside 0–100 for any $key samples', async (metric) => {
  // Implausible samples are excluded, and a series without samples has no chart.
  const plausibleValueArbitrary = fc.double({ ...metric.plausibleRange, noNaN: true });
  const rangeArbitrary = fc.constantFrom(...SERIES_RANGES);

  await fc.assert(
    fc.asyncProperty(
      plausibleValueArbitrary,
      samplesArbitrary,
      rangeArbitrary,
      async (latestValue, samples, range) => {
        const fixture = createHealthFixture();
        for (const { value, ageHours } of [{ value: latestValue, ageHours: 0 }, ...samples]) {
          const time = fixture.clock.getTime() - ageHours * HOUR_MS;
          fixture.healthStore.addSample({
            metricKey: metric.key,
            value,
            startTime: time,
            endTime: time,
          });
        }

        const values = getDrawnValues(metric, await queryChart(fixture, metric.key, range));

        expect(values.filter((value) => !(value >= 0 && value <= 100))).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
