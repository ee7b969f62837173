/** The source of time. Every time in the app is milliseconds since the Unix epoch. */
export interface Clock {
  getTime(): number;
  /** Returns the phone's current IANA time zone, such as "Europe/Berlin". */
  getTimeZone(): string;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
