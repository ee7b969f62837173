import { deriveUpdates } from '@/bindings/derivation';
import { type PulledReading, resolveUpdates } from '@/bindings/pulledReadings';
import type { RuleState } from '@/bindings/rules/rule';
import { createSourceState, detectReadings } from '@/bindings/sensorReadings';
import type { BindingSettings } from '@/bindings/settings';
import { listSources, parseSourceChanges, type SourceRole } from '@/bindings/sourceChanges';
import type { EntityState } from '@/hub/entityState';

export const SCALE: BindingSettings = {
  id: 'scale',
  name: 'Bathroom scale',
  entityId: 'sensor.scale_weight',
  diastolicEntityId: null,
  metricKey: 'weight',
  sourceUnit: 'kg',
  factor: 1,
  offset: 0,
  acceptedRange: null,
  enabled: true,
};

function createSettings(id: string, settings: Partial<BindingSettings>): BindingSettings {
  return { ...SCALE, id, name: id, entityId: `sensor.${id}`, ...settings };
}

export const CUFF = createSettings('cuff', {
  entityId: 'sensor.cuff_systolic',
  diastolicEntityId: 'sensor.cuff_diastolic',
  metricKey: 'blood_pressure_systolic',
  sourceUnit: 'mmHg',
});
export const GLUCOSE_MONITOR = createSettings('glucose', {
  metricKey: 'blood_glucose',
  sourceUnit: 'mg/dL',
});
export const PEDOMETER = createSettings('pedometer', { metricKey: 'steps', sourceUnit: 'steps' });
export const BOTTLE = createSettings('bottle', { metricKey: 'water', sourceUnit: 'mL' });
export const SLEEP_MAT = createSettings('mat', {
  metricKey: 'sleep_duration',
  sourceUnit: 'h',
  factor: 60,
});

/** A change of the primary entity, unless `details` names another role. */
export type StateRow = [
  time: string,
  state: string | number,
  details?: Partial<EntityState> & { role?: SourceRole },
];

/** Parses a time in Berlin in January 2027: "19:00:05" is on the 9th, and "10 07:00" on the 10th. */
export function parseClockTime(text: string) {
  const [clockTime, day = '9'] = text.split(' ').reverse();
  return Date.parse(`2027-01-${day.padStart(2, '0')}T${clockTime}+01:00`);
}

export function createEntityState(fields: Partial<EntityState>): EntityState {
  return {
    entityId: 'sensor.example',
    state: '1',
    friendlyName: null,
    unit: null,
    deviceClass: null,
    attributes: {},
    isPushed: false,
    lastChangedAt: 0,
    lastUpdatedAt: fields.lastChangedAt ?? 0,
    ...fields,
  };
}

/** Derives the entity ID from `name`, as the hub does. */
export function createNamedEntity(name: string, state: string, unit: string | null) {
  const entityId = `sensor.${name.toLowerCase().replaceAll(' ', '_')}`;
  return createEntityState({ entityId, friendlyName: name, state, unit });
}

/** Returns rows for `values` that start at 07:00 and are `gapSeconds` apart, within that date. */
export function createRows(values: (string | number)[], gapSeconds: number): StateRow[] {
  return values.map((value, index) => [
    new Date((7 * 3600 + index * gapSeconds) * 1000).toISOString().slice(11, 19),
    value,
  ]);
}

/** Returns the accepted and skipped readings of a whole history. */
export function deriveReadings(
  settings: BindingSettings,
  rows: StateRow[],
  { hubStarts = [] as string[], ruleState = {} as RuleState } = {},
) {
  const changes = rows.flatMap(([time, state, { role = 'primary', ...details } = {}]) =>
    parseSourceChanges(
      listSources(settings).find((source) => source.role === role)!,
      createEntityState({
        state: String(state),
        unit: settings.sourceUnit,
        lastChangedAt: parseClockTime(time),
        ...details,
      }),
    ),
  );
  const { readings } = detectReadings(settings, createSourceState(), changes, Infinity);
  const { updates } = deriveUpdates(ruleState, readings, {
    settings,
    timeZone: 'Europe/Berlin',
    hubStartTimes: hubStarts.map(parseClockTime),
    excludedIntervals: [],
  });
  return resolveUpdates(updates);
}

/** Returns, for example, "71.4", "131/84" or "58.2 outsideAcceptedRange" for each reading. */
export function formatReadings(readings: PulledReading[]) {
  return readings.map((reading) => {
    const value = [reading.value, reading.diastolicValue]
      .filter((half) => half !== undefined)
      .map(String)
      .join('/');
    return reading.status === 'skipped' ? `${value} ${reading.skipReason.code}` : value;
  });
}
