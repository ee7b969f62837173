import type { Translate } from '@/i18n/translation';
import type { SensorKey } from '@/metrics/sensors';

/** Part of the automation's ID on the hub, so a key never changes. */
export type RecipeKey =
  'step_goal' | 'good_morning' | 'short_night' | 'workout_ended' | 'sync_stopped';

/** The name of a variable of the automation on the hub, so a name never changes. */
type SettingName =
  | 'goal'
  | 'earliest_hour'
  | 'latest_hour'
  | 'short_night_minutes'
  | 'reminder_hour'
  | 'min_workout_minutes'
  | 'max_delay_minutes'
  | 'timeout_minutes';

export interface RecipeSetting {
  name: SettingName;
  unit: 'steps' | 'minutes' | 'hourOfDay';
  defaultValue: number;
  min: number;
  max: number;
  step: number;
}

/** A setting that is absent has its default value. */
export type SettingValues = Partial<Record<SettingName, number>>;

/**
 * A hub restart, a resend and a second source all trigger an automation again, and a reading can
 * arrive days late. The conditions therefore compare the sample's own time with the automation's
 * last run. Expressions are Jinja. They can use the settings, `sensor`, `current_time`, `midnight`
 * and `last_run`. Times are Unix seconds, because the hub turns a datetime variable into text.
 */
export interface Recipe {
  key: RecipeKey;
  sensorKey: SensorKey;
  settings: RecipeSetting[];
  /** A `time_pattern` of minutes at which to check the conditions, besides each sensor update. */
  checkMinutes?: string;
  /** Expressions by variable name. Each has a value while the sensor is missing or unknown. */
  variables: Record<string, string>;
  conditions: string[];
  createMessage: (translate: Translate) => string;
}

const STEP_GOAL: Recipe = {
  key: 'step_goal',
  sensorKey: 'steps',
  settings: [
    { name: 'goal', unit: 'steps', defaultValue: 10_000, min: 500, max: 40_000, step: 500 },
  ],
  variables: {
    steps: 'states(sensor) | int(0)',
    // The phone's midnight, which differs from the hub's while the user travels.
    day_start: "as_timestamp(state_attr(sensor, 'last_reset'), 0)",
    day_end: 'as_timestamp(as_local(as_datetime(day_start)) + timedelta(days=1))',
  },
  conditions: ['steps >= goal', 'current_time < day_end', 'last_run < day_start'],
  createMessage: (translate) =>
    translate('automations.recipes.step_goal.message', { steps: '{{ steps }}' }),
};

const GOOD_MORNING: Recipe = {
  key: 'good_morning',
  sensorKey: 'sleep_end',
  settings: [
    { name: 'earliest_hour', unit: 'hourOfDay', defaultValue: 5, min: 1, max: 9, step: 1 },
    { name: 'latest_hour', unit: 'hourOfDay', defaultValue: 12, min: 10, max: 20, step: 1 },
  ],
  variables: { sleep_end: 'as_timestamp(states(sensor), 0)' },
  conditions: [
    'sleep_end >= as_timestamp(today_at() + timedelta(hours=earliest_hour))',
    'now().hour < latest_hour',
    'last_run < midnight',
  ],
  createMessage: (translate) =>
    translate('automations.recipes.good_morning.message', {
      time: "{{ sleep_end | timestamp_custom('%H:%M') }}",
    }),
};

// The reminder waits for its hour, because the first part of an interrupted night is short too.
const SHORT_NIGHT: Recipe = {
  key: 'short_night',
  sensorKey: 'sleep_duration',
  settings: [
    {
      name: 'short_night_minutes',
      unit: 'minutes',
      defaultValue: 360,
      min: 180,
      max: 540,
      step: 30,
    },
    { name: 'reminder_hour', unit: 'hourOfDay', defaultValue: 20, min: 8, max: 23, step: 1 },
  ],
  checkMinutes: '0',
  variables: {
    // A device sensor's unit can be changed on the hub.
    minutes_per_unit:
      "{'d': 1440, 'h': 60, 's': 1 / 60}.get(state_attr(sensor, 'unit_of_measurement'), 1)",
    sleep_minutes: '(states(sensor) | float(0) * minutes_per_unit) | round',
    sleep_end: "as_timestamp(state_attr(sensor, 'sleep_end'), 0)",
  },
  conditions: [
    '0 < sleep_minutes < short_night_minutes',
    'sleep_end >= midnight',
    'now().hour >= reminder_hour',
    'last_run < midnight',
  ],
  createMessage: (translate) =>
    translate('automations.recipes.short_night.message', {
      hours: '{{ sleep_minutes // 60 }}',
      minutes: '{{ sleep_minutes % 60 }}',
    }),
};

const WORKOUT_ENDED: Recipe = {
  key: 'workout_ended',
  sensorKey: 'last_workout',
  settings: [
    { name: 'min_workout_minutes', unit: 'minutes', defaultValue: 10, min: 5, max: 120, step: 5 },
    { name: 'max_delay_minutes', unit: 'minutes', defaultValue: 180, min: 30, max: 720, step: 30 },
  ],
  variables: {
    workout_minutes: "state_attr(sensor, 'duration') | float(0) | round",
    workout_end: 'as_timestamp(states(sensor), 0)',
    // A second source's record of one workout can end later, but its midpoint has passed.
    midpoint: 'workout_end - workout_minutes * 60 / 2',
    previous_state: "trigger.from_state.state if trigger.get('from_state') else none",
    previous_end: 'as_timestamp(previous_state, current_time)',
  },
  conditions: [
    'workout_minutes >= min_workout_minutes',
    'current_time <= workout_end + max_delay_minutes * 60',
    // The previous workout can arrive, and run the automation, while this one is in progress.
    'last_run < midpoint or previous_end < midpoint',
  ],
  createMessage: (translate) =>
    translate('automations.recipes.workout_ended.message', { minutes: '{{ workout_minutes }}' }),
};

const SYNC_STOPPED: Recipe = {
  key: 'sync_stopped',
  sensorKey: 'last_sync',
  settings: [
    {
      name: 'timeout_minutes',
      unit: 'minutes',
      defaultValue: 1440,
      min: 360,
      max: 4320,
      step: 360,
    },
  ],
  checkMinutes: '/15',
  variables: {
    // A restart removes a REST state. The timeout then counts from the start of the automation.
    last_sync: 'as_timestamp(states(sensor), as_timestamp(this.last_changed))',
  },
  conditions: ['current_time >= last_sync + timeout_minutes * 60', 'last_run < last_sync'],
  createMessage: (translate) =>
    translate('automations.recipes.sync_stopped.message', { hours: '{{ timeout_minutes // 60 }}' }),
};

export const RECIPES: Record<RecipeKey, Recipe> = {
  step_goal: STEP_GOAL,
  good_morning: GOOD_MORNING,
  short_night: SHORT_NIGHT,
  workout_ended: WORKOUT_ENDED,
  sync_stopped: SYNC_STOPPED,
};
