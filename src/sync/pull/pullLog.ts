import { sort } from 'd3-array';

import type { ReadingSummary } from '@/bindings/binding';
import type { PulledReading } from '@/bindings/pulledReadings';
import type { BindingSettings } from '@/bindings/settings';
import type { LogEvent } from '@/stores/logStore';

import type { SyncDependencies } from '../dependencies';

type LogDependencies = Pick<SyncDependencies, 'log' | 'clock'>;

function createEvent(
  { id, name, metricKey }: BindingSettings,
  at: number,
): Pick<LogEvent, 'at' | 'direction' | 'metricKey' | 'bindingId' | 'bindingName'> {
  return { at, direction: 'pull', metricKey, bindingId: id, bindingName: name };
}

export function createReadingEvent(
  binding: BindingSettings,
  reading: PulledReading,
  at: number,
): LogEvent {
  const event = {
    ...createEvent(binding, at),
    value: reading.value,
    diastolicValue: reading.diastolicValue,
  };
  if (reading.status === 'accepted') return { ...event, result: 'ok', code: 'saved' };
  const { code, range, unit } = reading.skipReason;
  return { ...event, result: 'skipped', code, range, sourceUnit: unit };
}

/** Adds a row for each reading. Those that the summary only counts share the newest one's row. */
export function logReadings(
  { log, clock }: LogDependencies,
  binding: BindingSettings,
  summary: ReadingSummary,
): void {
  const rows = Object.values(summary).flatMap(({ count, readings }) => {
    const isMerged = count > readings.length;
    return readings
      .slice(isMerged ? -1 : 0)
      .map((reading) => ({ reading, count: isMerged ? count : undefined }));
  });
  for (const { reading, count } of sort(rows, (row) => row.reading.endTime)) {
    log.addEntry({ ...createReadingEvent(binding, reading, clock.getTime()), count });
  }
}

export function logPullFailure(
  { log, clock }: LogDependencies,
  binding: BindingSettings,
  code: LogEvent['code'],
  httpStatus?: number | null,
): void {
  const result = code === 'accessDenied' ? 'skipped' : 'failed';
  log.addEntry({ ...createEvent(binding, clock.getTime()), value: null, result, code, httpStatus });
}
