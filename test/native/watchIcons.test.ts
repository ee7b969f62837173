import { METRICS } from '@/metrics/catalog';

import { findCaptures, readSources } from './projectFiles';

const METRIC_KEYS = METRICS.map(({ key }) => key);

/** Returns "metric_key iconname" for each entry, so that HeartPulse equals heart_pulse. */
function listIconEntries(pathspec: string, entryPattern: RegExp) {
  return [...readSources(pathspec).matchAll(entryPattern)].map(
    ([, metricKey, iconName = '']) => `${metricKey} ${iconName.replaceAll('_', '').toLowerCase()}`,
  );
}

it('has an SF Symbol for every metric on the Apple Watch', () => {
  const metricKeys = findCaptures(readSources('*/MetricSymbols.swift'), /"(\w+)":/g);

  expect(new Set(metricKeys)).toEqual(new Set(METRIC_KEYS));
});

it('has the icon of the phone app for every metric on Wear OS', () => {
  const wearEntries = listIconEntries('*/MetricStyles.kt', /"(\w+)" -> R\.drawable\.lucide_(\w+)/g);

  expect(wearEntries).toHaveLength(METRIC_KEYS.length);
  expect(wearEntries).toEqual(listIconEntries('src/*/metricIcons.ts', /^ {2}(\w+): (\w+),$/gm));
});
