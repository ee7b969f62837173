import { least } from 'd3-array';

import type { Clock } from '@/time/clock';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock that moves only when a test advances it. It starts on a Friday at noon in Berlin. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private time: number;
  private timeZone: string;

  constructor(isoTime = '2027-01-08T12:00:00+01:00', timeZone = 'Europe/Berlin') {
    this.time = Date.parse(isoTime);
    this.timeZone = timeZone;
  }

  getTime() {
    return this.time;
  }

  getTimeZone() {
    return this.timeZone;
  }

  setTimeZone(timeZone: string) {
    this.timeZone = timeZone;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { dueAt: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  cancelTimers() {
    this.timers.clear();
  }

  /** Moves forward by `durationMs` and fires the timers that become due, in order. */
  advanceTime(durationMs: number) {
    const endTime = this.time + durationMs;
    let timer = this.findNextTimer();
    while (timer && timer.dueAt <= endTime) {
      this.timers.delete(timer);
      this.time = Math.max(this.time, timer.dueAt);
      timer.callback();
      timer = this.findNextTimer();
    }
    this.time = endTime;
  }

  private findNextTimer() {
    return least(this.timers, (timer) => timer.dueAt);
  }
}
