import { greatest, sum } from 'd3-array';

import { MINUTE_MS } from '@/time/durations';

import type { FakeClock } from '../support/FakeClock';

/** A daily total, a metric that a binding also writes, and a Pro metric. */
export const SAMPLED_METRIC_KEYS = ['steps', 'weight', 'blood_oxygen'] as const;

export type SampledMetricKey = (typeof SAMPLED_METRIC_KEYS)[number];

/** Outside the plausible range of both weight and blood oxygen. */
export const IMPLAUSIBLE_VALUE = 708;

const MAX_FUTURE_OFFSET_MS = 5 * MINUTE_MS;

interface RecordedSample {
  metricKey: SampledMetricKey;
  value: number;
  time: number;
  deleteSample: () => void;
}

interface ClockState {
  time: number;
  timeZone: string;
}

const dateFormatsByTimeZone: Record<string, Intl.DateTimeFormat> = {};

function formatDate(time: number, timeZone: string) {
  dateFormatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en', { timeZone });
  return dateFormatsByTimeZone[timeZone].format(time);
}

/** Computes the expected readings from the recorded samples, with none of the app's code. */
export class ReadingModel {
  readonly samples: RecordedSample[] = [];
  private clockStatesSinceSync: ClockState[] = [];
  private wasClockSetSinceSync = false;

  constructor(private readonly clock: FakeClock) {}

  /** Returns the metric's state on a hub that is up to date, or undefined without a sample. */
  getCurrentState(metricKey: SampledMetricKey) {
    return this.computeState(metricKey, this.getClockState());
  }

  /**
   * Returns the states that the app may consider current. It is not notified when the clock is set
   * or when a sample's date arrives, so it has to notice those only in the next requested sync.
   */
  listAcceptedStates(metricKey: SampledMetricKey) {
    const isExact = metricKey === 'steps' && !this.wasClockSetSinceSync;
    const clockStates = [...(isExact ? [] : this.clockStatesSinceSync), this.getClockState()];
    return [...new Set(clockStates.map((clockState) => this.computeState(metricKey, clockState)))];
  }

  /** Kolkata is the easternmost time zone of a schedule. */
  isDateLaterInKolkata() {
    const { time, timeZone } = this.getClockState();
    return formatDate(time, 'Asia/Kolkata') !== formatDate(time, timeZone);
  }

  recordClockState() {
    this.clockStatesSinceSync.push(this.getClockState());
  }

  recordClockSetting() {
    this.wasClockSetSinceSync = true;
  }

  recordSync() {
    this.clockStatesSinceSync = [this.getClockState()];
    this.wasClockSetSinceSync = false;
  }

  private getClockState() {
    return { time: this.clock.getTime(), timeZone: this.clock.getTimeZone() };
  }

  private computeState(metricKey: SampledMetricKey, { time, timeZone }: ClockState) {
    const samples = this.samples.filter((sample) => sample.metricKey === metricKey);
    if (metricKey === 'steps') {
      const today = formatDate(time, timeZone);
      const todaySamples = samples.filter((sample) => formatDate(sample.time, timeZone) === today);
      return String(sum(todaySamples, (sample) => sample.value));
    }
    const pastSamples = samples.filter((sample) => sample.time <= time + MAX_FUTURE_OFFSET_MS);
    return greatest(pastSamples, (sample) => sample.time)?.value.toString();
  }
}
