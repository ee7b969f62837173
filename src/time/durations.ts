export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours. A local day can be shorter or longer; see `days.ts`. */
export const DAY_MS = 24 * HOUR_MS;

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

/** A time in the future counts as elapsed, because it was stored by a clock that was ahead. */
export function hasElapsed(
  since: number | null | undefined,
  durationMs: number,
  now: number,
): boolean {
  return since === null || since === undefined || since > now || now - since >= durationMs;
}
