import type { Binding } from '@/bindings/binding';
import type { PulledReading } from '@/bindings/pulledReadings';
import { hasUnpairedValue } from '@/bindings/sensorReadings';
import type { BindingSettings } from '@/bindings/settings';
import type { SourceRole } from '@/bindings/sourceChanges';
import type { Localizer } from '@/i18n/localizer';
import { preventLineBreaks } from '@/i18n/text';
import type { Translate } from '@/i18n/translation';
import type { MetricKey } from '@/metrics/catalog';
import { getCachedDayStart } from '@/time/days';

import { describeSkipReason } from './bindingText';

export interface BindingStatus {
  kind: 'saved' | 'skipped' | 'failed' | 'waiting' | 'unavailable' | 'disabled';
  text: string;
}

interface LocalTime {
  now: number;
  timeZone: string;
}

/** Returns the key under which the text about the sources with `roles` is translated. */
export function getSourceTextKey(
  { diastolicEntityId }: BindingSettings,
  roles: SourceRole[],
): 'sensor' | 'systolic' | 'diastolic' | 'bothHalves' | 'time' {
  if (!roles.includes('primary')) return roles.includes('diastolic') ? 'diastolic' : 'time';
  if (diastolicEntityId === null) return 'sensor';
  return roles.includes('diastolic') ? 'bothHalves' : 'systolic';
}

/** Returns why the binding saves no readings or has not saved all of them. Null when it has. */
export function describeCondition(
  binding: Binding,
  isPaused: boolean,
  translate: Translate,
): BindingStatus | null {
  const { error, missingRoles, unavailableRoles, cursor } = binding;
  if (!binding.enabled) return { kind: 'disabled', text: translate('bindings.status.disabled') };
  if (isPaused) return { kind: 'disabled', text: translate('bindings.status.paused') };
  if (error === 'entityMissing') {
    return {
      kind: 'failed',
      text: translate(`bindings.missing.${getSourceTextKey(binding, missingRoles)}`),
    };
  }
  if (error) {
    return {
      kind: error === 'deferred' ? 'waiting' : 'failed',
      text: translate(`bindings.status.${error}`),
    };
  }
  if (binding.hasUnreadChanges) {
    const isPairing = cursor !== null && hasUnpairedValue(cursor.sourceState);
    return {
      kind: 'waiting',
      text: translate(isPairing ? 'bindings.status.pairing' : 'bindings.status.reading'),
    };
  }
  if (unavailableRoles.length === 0) return null;
  return {
    kind: 'unavailable',
    text: translate(`bindings.unavailable.${getSourceTextKey(binding, unavailableRoles)}`),
  };
}

/** Returns whether `reading` was saved and its time, or why it was skipped. */
export function describeReading(
  metricKey: MetricKey,
  reading: PulledReading,
  localizer: Localizer,
  localTime: LocalTime,
): BindingStatus {
  if (reading.status === 'accepted') {
    return { kind: 'saved', text: describeSavedTime(reading.endTime, localizer, localTime) };
  }
  const reason = describeSkipReason(metricKey, reading.skipReason, localizer);
  return { kind: 'skipped', text: localizer.translate('bindings.status.skipped', { reason }) };
}

function describeSavedTime(
  savedAt: number,
  { translate, formatTime, formatDay }: Localizer,
  { now, timeZone }: LocalTime,
): string {
  const time = preventLineBreaks(formatTime(savedAt, 'time'));
  if (savedAt >= getCachedDayStart(now, timeZone, 0)) {
    return translate('bindings.status.savedToday', { time });
  }
  if (savedAt >= getCachedDayStart(now, timeZone, -1)) {
    return translate('bindings.status.savedYesterday', { time });
  }
  return translate('bindings.status.savedOnDay', { day: formatDay(savedAt, now), time });
}
