import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

interface Age {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

/** Returns the duration from `time` to `now` in its largest whole unit. */
export function getAge(time: number, now: number): Age {
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) return { unit: 'now', count: 0 };
  if (ageMs < HOUR_MS) return { unit: 'minutes', count: Math.floor(ageMs / MINUTE_MS) };
  if (ageMs < DAY_MS) return { unit: 'hours', count: Math.floor(ageMs / HOUR_MS) };
  return { unit: 'days', count: Math.floor(ageMs / DAY_MS) };
}
