import type { Translate } from '@/i18n/translation';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

/** The caption is refreshed at this interval, so a smaller age is "just now". */
export const LAST_SYNC_RESOLUTION_MS = 10 * SECOND_MS;

const AGE_UNITS = [
  { name: 'days', durationMs: DAY_MS },
  { name: 'hours', durationMs: HOUR_MS },
  { name: 'minutes', durationMs: MINUTE_MS },
  { name: 'seconds', durationMs: SECOND_MS },
] as const;

export function formatLastSync(
  lastSyncAt: number | null,
  now: number,
  translate: Translate,
): string {
  if (lastSyncAt === null) return translate('dashboard.status.lastSync.never');
  const ageMs = now - lastSyncAt;
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!unit || ageMs < LAST_SYNC_RESOLUTION_MS) {
    return translate('dashboard.status.lastSync.justNow');
  }
  return translate(`dashboard.status.lastSync.${unit.name}`, {
    count: Math.floor(ageMs / unit.durationMs),
  });
}
