import { rollup, sort } from 'd3-array';

import { createDemoHealthStore } from '@/demo/demoHealthStore';
import { queryReading } from '@/health/readings';
import { getMetric, isPlausible } from '@/metrics/catalog';
import type { SyncLogEntry } from '@/stores/logStore';

import { FakeClock } from '../support/FakeClock';
import { parseTime } from '../support/januaryTimes';
import { app, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

async function queryValueAtEntryTime({ metricKey, at }: SyncLogEntry) {
  const clock = new FakeClock(new Date(at).toISOString());
  const reading = await queryReading(createDemoHealthStore(clock), getMetric(metricKey), clock);
  return reading?.value;
}

describe.each(['8 12:00', '9 00:01'])('opened on January %s', (dayAndTime) => {
  beforeEach(async () => {
    await app.advanceTime(parseTime(dayAndTime) - app.clock.getTime());
    await app.startDemoMode();
  });

  it('cites only bindings that exist', () => {
    const bindingNames = app.context.bindingStore.getState().bindings.map(({ name }) => name);

    expect(new Set(app.getLogEntries().flatMap(({ bindingName }) => bindingName ?? []))).toEqual(
      new Set(bindingNames),
    );
  });

  it('has no implausible value', () => {
    const entries = app
      .getLogEntries()
      .filter(
        ({ metricKey, value }) => value !== null && !isPlausible(getMetric(metricKey), value),
      );

    expect(entries).toEqual([]);
  });

  it('has several entries for each of the 38 metrics', () => {
    const entryCounts = rollup(
      app.getLogEntries(),
      (entries) => entries.length,
      (entry) => entry.metricKey,
    );

    expect([...entryCounts.values()].filter((entryCount) => entryCount >= 2)).toHaveLength(38);
  });

  it('lists the newest entry first', () => {
    const times = app.getLogEntries().map((entry) => entry.at);

    expect(times).toEqual(sort(times).reverse());
  });

  it('dates no entry in the future', () => {
    expect(app.getLogEntries().filter((entry) => entry.at > app.clock.getTime())).toEqual([]);
  });

  it.each(['steps', 'water', 'heart_rate', 'weight'])(
    'logs the readings that the demo health store had for %s',
    async (metricKey) => {
      const entries = app
        .getLogEntries()
        .filter((entry) => entry.metricKey === metricKey && entry.result === 'ok');

      const expectedValues = await Promise.all(entries.map(queryValueAtEntryTime));

      expect(entries.map((entry) => entry.value)).toEqual(expectedValues);
    },
  );

  it('logs last night as the newest sleep entry', async () => {
    const reading = await queryReading(app.context.healthStore, getMetric('sleep_deep'), app.clock);

    expect(app.getLogEntries().find((entry) => entry.metricKey === 'sleep_deep')).toMatchObject({
      value: reading?.value,
    });
  });
});
