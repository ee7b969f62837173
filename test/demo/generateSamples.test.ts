import { generateSamples } from '@/demo/generateSamples';
import { getMetric, isInRange } from '@/metrics/catalog';
import type { Sample } from '@/metrics/Sample';

import { parseTime } from '../support/januaryTimes';

const NOW = parseTime('8 12:00');

describe('generateSamples', () => {
  const samples = generateSamples(NOW, 'Europe/Berlin');

  it('dates no sample in the future', () => {
    expect(samples.filter((sample) => sample.endTime > NOW)).toEqual([]);
  });

  it('keeps every value in its plausible range', () => {
    const implausibleSamples = samples.filter(
      ({ metricKey, value }) => !isInRange(value, getMetric(metricKey).plausibleRange),
    );

    expect(implausibleSamples).toEqual([]);
  });

  it('returns the same past samples days later', () => {
    const isRecent = ({ endTime }: Sample) => endTime > parseTime('7 12:00') && endTime <= NOW;

    const laterSamples = generateSamples(parseTime('11 03:00'), 'Europe/Berlin');

    expect(laterSamples.filter(isRecent)).toEqual(samples.filter(isRecent));
  });
});
