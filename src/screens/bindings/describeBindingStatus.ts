import type { Localizer } from '@/i18n/localizer';
import { getMetric } from '@/metrics/catalog';
import type { Binding } from '@/stores/bindingStore';
import { getDayStart } from '@/time/days';

export interface BindingStatus {
  kind: 'saved' | 'skipped' | 'failed' | 'waiting' | 'disabled';
  text: string;
}

interface LocalTime {
  now: number;
  timeZone: string;
}

function describeSavedTime(
  savedAt: number,
  { translate, formatTime, formatDay }: Localizer,
  { now, timeZone }: LocalTime,
): string {
  const time = formatTime(savedAt, 'time');
  if (savedAt >= getDayStart(now, timeZone)) {
    return translate('bindings.status.savedToday', { time });
  }
  if (savedAt >= getDayStart(now, timeZone, -1)) {
    return translate('bindings.status.savedYesterday', { time });
  }
  return translate('bindings.status.savedOnDay', { day: formatDay(savedAt, now), time });
}

/** Returns what happened to the binding's last reading, or why it saves none. */
export function describeBindingStatus(
  { enabled, error, lastResult, acceptedRange, metricKey }: Binding,
  localizer: Localizer,
  localTime: LocalTime,
): BindingStatus {
  const { translate, formatRange } = localizer;
  if (!enabled) return { kind: 'disabled', text: translate('bindings.status.disabled') };
  if (error) return { kind: 'failed', text: translate(`bindings.status.${error}`) };
  if (!lastResult) return { kind: 'waiting', text: translate('bindings.status.waiting') };

  const { outcome, at } = lastResult;
  if (outcome === 'saved') {
    return { kind: 'saved', text: describeSavedTime(at, localizer, localTime) };
  }

  const metric = getMetric(metricKey);
  const violatedRange = outcome === 'outsideAcceptedRange' ? acceptedRange : null;
  const range = formatRange(metric, violatedRange ?? metric.plausibleRange);
  return { kind: 'skipped', text: translate(`bindings.status.${outcome}`, { range }) };
}
