import { shallow } from 'zustand/vanilla/shallow';

import type { SensorUpdate } from '@/hub/transport';
import { getMetric, type MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import { getSensor, type SensorDef } from '@/metrics/sensors';
import { createQuantity, type UnitPreferences } from '@/metrics/units';
import type { Workout } from '@/metrics/workouts';
import type { SensorState } from '@/stores/pushStores';
import { getLocalDate, getTrailingDays } from '@/time/days';

import type { SyncDependencies } from '../dependencies';
import type { QueuedPush } from './pushQueue';

export type LocalDay = NonNullable<SensorState['day']>;

function formatIsoTime(time: number): string {
  return new Date(time).toISOString();
}

export function getLocalDay(time: number, timeZone: string): LocalDay {
  return {
    date: getLocalDate(time, timeZone),
    startTime: getTrailingDays(time, 1, timeZone).startTime,
  };
}

export function createTimestampState(
  time: number,
  attributes: SensorState['attributes'] = {},
): SensorState {
  return { value: formatIsoTime(time), unit: null, attributes };
}

/** `today` is the day of the reading when `metric` is a total. */
export function createReadingState(
  metric: MetricDef,
  { value, sampleEnd, period }: Pick<Reading, 'value' | 'sampleEnd' | 'period'>,
  units: UnitPreferences,
  today: LocalDay,
): SensorState {
  const attributes: SensorState['attributes'] = { sample_end: formatIsoTime(sampleEnd) };
  if (period && metric.key === 'sleep_duration') {
    attributes.sleep_start = formatIsoTime(period.startTime);
    attributes.sleep_end = formatIsoTime(period.endTime);
  }
  const day = metric.aggregation === 'daily_sum' ? today : undefined;
  return { ...createQuantity(metric, value, units), attributes, catalogValue: value, day };
}

export function createWorkoutState(workout: Workout, units: UnitPreferences): SensorState {
  const attributes: SensorState['attributes'] = {
    workout_type: workout.type,
    workout_start: formatIsoTime(workout.startTime),
    duration: Math.round(workout.durationMinutes),
  };
  if (workout.distanceKm !== null) {
    const { value, unit } = createQuantity(getMetric('distance'), workout.distanceKm, units);
    attributes.distance = value;
    attributes.distance_unit = unit;
  }
  if (workout.energyKcal !== null) attributes.energy = Math.round(workout.energyKcal);
  return createTimestampState(workout.endTime, attributes);
}

/** Returns the state `unknown`. It keeps the unit and the day, which the hub's statistics continue. */
export function createClearedState({ unit, day }: SensorState): SensorState {
  return { value: null, unit, attributes: {}, day };
}

/** A total's `sample_end` can advance with the clock, so its date is compared instead. */
export function isSameState(state: SensorState, other: SensorState): boolean {
  if (state.value !== other.value || state.unit !== other.unit) return false;
  if (state.isOneOff !== other.isOneOff) return false;
  return state.day
    ? state.day.date === other.day?.date
    : shallow(state.attributes, other.attributes);
}

/**
 * The hub starts a new statistics cycle whenever `last_reset` changes, so after a time zone change
 * it would count a day twice. Returns null for a total dated before `previous`, and gives a total
 * of the same date the day start that was already sent.
 */
export function alignTotal(
  state: SensorState,
  previous: SensorState | undefined,
  now: number,
): SensorState | null {
  // A day that has not begun yet was dated by a wrong clock.
  if (!state.day || !previous?.day || previous.day.startTime > now) return state;
  if (state.day.date < previous.day.date) return null;
  return state.day.date === previous.day.date ? { ...state, day: previous.day } : state;
}

/** Returns the name under which the hub shows a sensor: "Steps", or "Steps (Anna)". */
export function getFriendlyName(
  { getLocalizer, metricStore }: Pick<SyncDependencies, 'getLocalizer' | 'metricStore'>,
  { labelKey }: Pick<SensorDef, 'labelKey'>,
): string {
  const { translate } = getLocalizer();
  const { personName } = metricStore.getState();
  if (personName === null) return translate(labelKey);
  return translate('hubEntity.personalName', { metric: translate(labelKey), personName });
}

export function createSensorUpdate(
  dependencies: Pick<SyncDependencies, 'getLocalizer' | 'metricStore' | 'pushQueue'>,
  { id, sensorKey, state, requiresRegistration }: QueuedPush,
): SensorUpdate {
  const sensor = getSensor(sensorKey);
  const attributes: SensorUpdate['attributes'] = {
    ...state.attributes,
    sensor_key: sensorKey,
    push_id: dependencies.pushQueue.getHubPushId(id),
  };
  if (state.day) attributes.last_reset = formatIsoTime(state.day.startTime);
  return {
    sensor,
    entityId: dependencies.metricStore.getState().entityIds[sensorKey],
    friendlyName: getFriendlyName(dependencies, sensor),
    value: state.value,
    unit: state.unit,
    attributes,
    requiresRegistration,
  };
}
